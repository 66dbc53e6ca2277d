import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import type { Language } from '../../../common/languages';

const i18n = createInstance();
await i18n.init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });

/** One file of `server/text/<language>/`, read on first use. Its English twin gives the type. */
export function textsOf<Texts>(language: Language, file: string): Texts {
  if (!i18n.hasResourceBundle(language, file)) {
    const url = new URL(`../../text/${language}/${file}.json`, import.meta.url);
    i18n.addResourceBundle(language, file, JSON.parse(readFileSync(url, 'utf8')));
  }
  return i18n.getResourceBundle(language, file);
}

/** The sentence at `file:key`, with its `{{slots}}` filled. */
export function say(
  language: Language,
  key: `${string}:${string}`,
  slots: Record<string, string | number> = {},
): string {
  textsOf(language, key.split(':')[0]);
  return i18n.t(key, key, { replace: slots, lng: language });
}

/** Builds something once for each language, such as an index of its word lists. */
export function perLanguage<Built>(build: (language: Language) => Built) {
  const built = new Map<Language, Built>();
  return (language: Language) => {
    const value = built.get(language) ?? build(language);
    built.set(language, value);
    return value;
  };
}
