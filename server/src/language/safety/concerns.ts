import type { Language } from '../../../../common/languages';
import { findConcerns as findAll } from './findConcerns';

export function findConcerns(text: string, language: Language) {
  const found = findAll(text, language);
  return { atRisk: found.includes('danger'), unsafe: found.includes('unsafe'), buying: found.includes('buying'), personal: found.includes('personal') };
}
