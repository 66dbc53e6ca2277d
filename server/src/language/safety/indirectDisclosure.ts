import type { Language } from '../../../../common/languages';
import { readRemark } from '../coach/readRemark';

/** Chosen on examples that were left out of training. Lower, it stops more everyday chat. */
const LOWEST_CHANCE = 0.6;

/** A hint may have no worrying word in it, so the coach's classifier listens for those too. */
export function isIndirectDisclosure(text: string, language: Language) {
  const { intent, chance } = readRemark(text, language);
  return intent === 'disclosure' && chance >= LOWEST_CHANCE;
}
