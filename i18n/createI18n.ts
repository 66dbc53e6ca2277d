// Hermes has no plural rules, and i18next would silently use English ones.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from '../common/languages';

/** An instance that holds one language, ready at once. */
export function createI18n(language: Language, translation: object) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
