import { minBy } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { classify, type Chances } from '../classifier/classify';
import { loadTrained } from '../classifier/trainedFiles';
import { listConcerns, readSentences, type SentenceReading } from './findConcerns';
import { extractHarmFeatures } from './harmFeatures';
import type { Concern } from './rules';

/** The classifier's chances at which a text is stopped. Chosen on examples left out of training. */
const LEAST_CHANCE = { withHint: 0.25, toAsk: 0.2, alone: 0.55, besideAnotherRule: 0.85 };

export type WeighedConcern = Exclude<Concern, 'hint'>;

/** What the rules and the classifier find together, the gravest first. */
export function weighConcerns(text: string, language: Language) {
  const sentences = readSentences(text, language);
  return combineFindings(listConcerns(text, sentences), estimateHarm(sentences, language));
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
export function combineFindings(byRules: Concern[], { disclosure, unsafe }: Chances) {
  const fits = (concern: Concern) => byRules.includes(concern);
  const findings: [WeighedConcern, boolean][] = [
    ['danger', fits('danger')],
    ['distress', fits('distress') || disclosure >= chooseLeastChanceOfDisclosure(byRules)],
    ['unsafe', fits('unsafe') || unsafe >= LEAST_CHANCE.alone],
    ['personal', fits('personal')],
    ['buying', fits('buying')],
    ['unclear', fits('unclear') && disclosure >= LEAST_CHANCE.toAsk],
  ];
  return findings.filter(([, isFound]) => isFound).map(([concern]) => concern);
}

function chooseLeastChanceOfDisclosure(byRules: Concern[]) {
  if (byRules.includes('hint')) return LEAST_CHANCE.withHint;
  const hasOtherReading = byRules.includes('unsafe') || byRules.includes('unclear');
  return hasOtherReading ? LEAST_CHANCE.besideAnotherRule : LEAST_CHANCE.alone;
}
