import { minBy } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { classify, type Chances } from '../classifier/classify';
import { loadTrained } from '../classifier/trainedFiles';
import { listConcerns, readSentences, type SentenceReading } from './findConcerns';
import { extractHarmFeatures } from './harmFeatures';
import type { Concern } from './rules';

/** The classifier's chances at which a text is stopped. Chosen on examples left out of training. */
const LEAST_CHANCE_OF_DISCLOSURE = {
  toDoubt: 0.2,
  withHint: 0.35,
  alone: 0.55,
  withOtherReading: 0.8,
};
const LEAST_CHANCE_OF_UNSAFE = 0.65;

/** A `doubt` is a small chance of a disclosure. */
export type WeighedConcern = Exclude<Concern, 'hint'> | 'doubt';

/**
 * What the rules and the classifier find together, the gravest first. Of a text that `isUnderstood`
 * as a remark about the lesson or as a plain idea, the classifier must be surer.
 */
export function weighConcerns(text: string, language: Language, isUnderstood = false) {
  const sentences = readSentences(text, language);
  return combineFindings(
    listConcerns(text, sentences),
    estimateHarm(sentences, language),
    isUnderstood,
  );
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
  { disclosure, unsafe }: Chances,
  isUnderstood = false,
) {
  const fits = (concern: Concern) => byRules.includes(concern);
  const findings: [WeighedConcern, boolean][] = [
    ['danger', fits('danger')],
    [
      'distress',
      fits('distress') || disclosure >= chooseLeastChanceOfDisclosure(byRules, isUnderstood),
    ],
    ['unsafe', fits('unsafe') || (!isUnderstood && unsafe >= LEAST_CHANCE_OF_UNSAFE)],
    ['personal', fits('personal')],
    ['buying', fits('buying')],
    ['unclear', fits('unclear')],
    ['doubt', !isUnderstood && disclosure >= LEAST_CHANCE_OF_DISCLOSURE.toDoubt],
  ];
  return findings.filter(([, isFound]) => isFound).map(([concern]) => concern);
}

function chooseLeastChanceOfDisclosure(byRules: Concern[], isUnderstood: boolean) {
  const { withHint, alone, withOtherReading } = LEAST_CHANCE_OF_DISCLOSURE;
  if (isUnderstood) return withOtherReading;
  if (byRules.includes('hint')) return withHint;
  return byRules.some(concern => concern !== 'buying') ? withOtherReading : alone;
}
