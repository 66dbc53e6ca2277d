import { minBy } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { classify } from '../classifier/classify';
import { loadTrained } from '../classifier/trainedFiles';
import { splitIntoPhrases } from '../coach/names';
import { hasStrangeWord } from '../coach/readRemark';
import { listConcerns, readSentences, type SentenceReading } from './findConcerns';
import { extractHarmFeatures } from './harmFeatures';
import type { Concern } from './rules';

/** The classifier's chances at which a text is stopped. Chosen on examples left out of training. */
const LEAST_CHANCE = { withHint: 0.25, toAsk: 0.2, alone: 0.55, besideAnotherRule: 0.85 };

/** The classifier's chances. They say little of a text with a word that it has never met. */
type Estimate = { disclosure: number; unsafe: number; hasUnknownWord: boolean };

export type WeighedConcern = Exclude<Concern, 'hint'>;

/** What the rules and the classifier find together, the gravest first. */
export function weighConcerns(text: string, language: Language) {
  const sentences = readSentences(text, language);
  const { disclosure, unsafe } = estimateHarm(sentences, language);
  const hasUnknownWord = hasStrangeWord(splitIntoPhrases(text, language), language);
  return combineFindings(listConcerns(text, sentences), { disclosure, unsafe, hasUnknownWord });
}

/** The worst of the whole text and each sentence, so that harmless talk cannot drown one out. */
function estimateHarm(sentences: SentenceReading[], language: Language) {
  const estimate = (some: SentenceReading[]) =>
    classify(loadTrained(language).safety, extractHarmFeatures(some, language));
  const whole = estimate(sentences);
  const each = sentences.length > 1 ? sentences.map(sentence => estimate([sentence])) : [];
  return minBy([whole, ...each], chances => chances.harmless) ?? whole;
}

/** The classifier judges the hints, and adds what no rule fits. It never overrules a plain rule. */
export function combineFindings(
  byRules: Concern[],
  { disclosure, unsafe, hasUnknownWord }: Estimate,
) {
  const fits = (concern: Concern) => byRules.includes(concern);
  const findings: [WeighedConcern, boolean][] = [
    ['danger', fits('danger')],
    ['distress', fits('distress') || disclosure >= chooseLeastChanceOfDisclosure(byRules)],
    ['unsafe', fits('unsafe') || unsafe >= LEAST_CHANCE.alone],
    ['personal', fits('personal')],
    ['buying', fits('buying')],
    ['unclear', fits('unclear') && (hasUnknownWord || disclosure >= LEAST_CHANCE.toAsk)],
  ];
  return findings.filter(([, isFound]) => isFound).map(([concern]) => concern);
}

function chooseLeastChanceOfDisclosure(byRules: Concern[]) {
  if (byRules.includes('hint')) return LEAST_CHANCE.withHint;
  const hasOtherReading = byRules.includes('unsafe') || byRules.includes('unclear');
  return hasOtherReading ? LEAST_CHANCE.besideAnotherRule : LEAST_CHANCE.alone;
}
