import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { isRightToLeft, type Language } from '../../common/languages';
import { LanguageContext } from '../../hooks/useLanguage';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { createI18n } from '../../i18n/createI18n';

/** Sets the words and the direction. A view's direction, unlike `I18nManager`'s, needs no restart. */
export function LanguageProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}) {
  const { bundled } = useServices();
  const i18n = useMemo(
    () => createI18n(language, bundled.translations(language)),
    [bundled, language],
  );
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>
        <View testID="app" style={{ flex: 1, direction: isRightToLeft(language) ? 'rtl' : 'ltr' }}>
          {children}
        </View>
      </I18nextProvider>
    </LanguageContext>
  );
}

export function ProfileLanguageProvider({ children }: { children: ReactNode }) {
  return <LanguageProvider language={useProfile().language}>{children}</LanguageProvider>;
}
