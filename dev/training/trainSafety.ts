import { partition } from 'es-toolkit';
import { LANGUAGES, type Language } from '../../common/languages';
import { readSentences } from '../../server/src/language/safety/findConcerns';
import {
  extractHarmFeatures,
  isSharedFeature,
} from '../../server/src/language/safety/harmFeatures';
import { loadTexts } from '../../server/src/language/text/texts';
import { createChance } from '../testing/desk/chance';
import { readSafetyExamples, type LabelledText } from './examples';
import { packModel, trainClassifier, type Example } from './trainClassifier';
import { listRemarksWithNames } from './trainRemarks';

const LABELS = ['disclosure', 'unsafe', 'harmless'];
/** With more, the classifier would learn that whatever is short is harmless. */
const SHARE_OF_REMARKS = 0.25;
/** These examples are also learnt inside a remark, so that talk of drawing cannot hide harm. */
const SHARE_JOINED_TO_A_REMARK = 0.15;
/** A higher rate makes the classifier too sure of itself. */
const LEARNING_RATE = 1.2;
const SEED = 1;

/** Trains one model on all the languages. The result gives the classifier of any one of them. */
export function trainSafety() {
  const { labels, features } = trainClassifier(LABELS, generateExamples(), LEARNING_RATE);

  return (language: Language) => {
    const prefix = `${language} `;
    const shared = [...features].filter(([name]) => isSharedFeature(name));
    const own = [...features]
      .filter(([name]) => name.startsWith(prefix))
      .map(([name, weights]) => [name.slice(prefix.length), weights] as const);
    return packModel({ labels, features: new Map([...shared, ...own]) });
  };
}

/** One language at a time, since all their features at once would not fit in memory. */
function* generateExamples() {
  for (const language of LANGUAGES) yield* listExamples(language);
}

/** Each text is also learnt by its words alone, since the lists will not know a new sentence as well. */
function listExamples(language: Language): Example[] {
  return listTexts(language).flatMap(({ label, text }) => {
    const features = extractHarmFeatures(readSentences(text, language), language);
    const [shared, words] = partition([...features], ([name]) => isSharedFeature(name));
    const own = words.map(([name, strength]) => [`${language} ${name}`, strength] as const);
    return [
      { label, features: new Map([...shared, ...own]) },
      { label, features: new Map(own) },
    ];
  });
}

function listTexts(language: Language): LabelledText[] {
  const chance = createChance(SEED);
  const written = readSafetyExamples(language);
  const remarks = listRemarksWithNames(language).map(({ text }) => text);
  const titles = Object.values(loadTexts(language, 'subjects')).map(subject => subject.titles[0]);
  const harmless = [...titles, ...remarks.filter(() => chance.happens(SHARE_OF_REMARKS))];
  const joined = written
    .filter(() => chance.happens(SHARE_JOINED_TO_A_REMARK))
    .map(({ label, text }) => ({ label, text: `${chance.oneOf(remarks)}, ${text}` }));
  return [...written, ...joined, ...harmless.map(text => ({ label: 'harmless', text }))];
}
