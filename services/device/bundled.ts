import { guideFiles, thumbnailFiles } from '../../assets/lessons/files';
import type { Language } from '../../common/languages';
import type { Bundled } from '../Services';

const TRANSLATIONS: Record<Language, () => object> = {
  en: () => require('../../i18n/en/app.json'),
  es: () => require('../../i18n/es/app.json'),
  fr: () => require('../../i18n/fr/app.json'),
  de: () => require('../../i18n/de/app.json'),
  it: () => require('../../i18n/it/app.json'),
  pt: () => require('../../i18n/pt/app.json'),
  nl: () => require('../../i18n/nl/app.json'),
  pl: () => require('../../i18n/pl/app.json'),
  sv: () => require('../../i18n/sv/app.json'),
  cs: () => require('../../i18n/cs/app.json'),
  ro: () => require('../../i18n/ro/app.json'),
  tr: () => require('../../i18n/tr/app.json'),
  ru: () => require('../../i18n/ru/app.json'),
  uk: () => require('../../i18n/uk/app.json'),
  ar: () => require('../../i18n/ar/app.json'),
  hi: () => require('../../i18n/hi/app.json'),
  id: () => require('../../i18n/id/app.json'),
  vi: () => require('../../i18n/vi/app.json'),
  ja: () => require('../../i18n/ja/app.json'),
  ko: () => require('../../i18n/ko/app.json'),
};

export const bundled: Bundled = {
  translations: language => TRANSLATIONS[language](),
  lessonGuide: file => guideFiles[file](),
  lessonThumbnail: file => thumbnailFiles[file],
};
