import { Text as NativeText, type TextProps } from 'react-native';
import { isRightToLeft, type Language } from '../common/languages';
import { getFontStyle, TEXT_STYLES, type TextVariant } from '../constants/typography';
import { useLanguage } from '../hooks/useLanguage';
import { useTheme } from '../hooks/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  colour?: string;
  hint?: boolean;
  centred?: boolean;
  /** For words that are not in the app's language, such as a saved guide's. */
  language?: Language;
};

export function Text({
  variant = 'body',
  colour,
  hint,
  centred,
  language,
  style,
  ...props
}: Props) {
  const theme = useTheme();
  const appLanguage = useLanguage();
  const written = language ?? appLanguage;
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_STYLES[variant].grows}
      {...props}
      style={[
        getFontStyle(variant, written),
        {
          color: colour ?? (hint ? theme.hint : theme.text),
          writingDirection: isRightToLeft(written) ? 'rtl' : 'ltr',
          maxWidth: '100%',
        },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
