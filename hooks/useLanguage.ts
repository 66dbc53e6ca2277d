import type { Language } from '../common/languages';
import { createRequiredContext } from './createRequiredContext';

export const [LanguageContext, useLanguage] = createRequiredContext<Language>('language');
