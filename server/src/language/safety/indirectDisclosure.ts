import type { Language } from '../../../../common/languages';
import { readRemark } from '../coach/readRemark';
import type { Concern } from './rules';

/** Chosen on examples that were left out of training. Under it, the coach only asks. */
const LOWEST_CHANCE_FOR_CARING_REPLY = 0.6;

/** A hint may have no worrying word in it, so the coach's classifier listens for those too. */
export function findIndirectConcern(text: string, language: Language): Concern | undefined {
  const { intent, chance } = readRemark(text, language);
  if (intent !== 'disclosure') return undefined;
  return chance >= LOWEST_CHANCE_FOR_CARING_REPLY ? 'distress' : 'unclear';
}
