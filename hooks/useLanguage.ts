import type { Language } from '../common/languages';
import { requiredContext } from './requiredContext';

export const [LanguageContext, useLanguage] = requiredContext<Language>('language');
