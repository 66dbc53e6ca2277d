import { mapValues, uniq } from 'es-toolkit';
import type { Language } from '../../common/languages';
import { splitIntoPhrases } from '../../server/src/language/coach/names';
import { getStem } from '../../server/src/language/coach/readRemark';
import { extractRemarkFeatures } from '../../server/src/language/coach/remarkFeatures';
import { fillSlots, loadTexts } from '../../server/src/language/text/texts';
import { splitList, tokenise } from '../../server/src/language/words/words';
import { createChance } from '../testing/desk/chance';
import { readRemarkExamples, type LabelledText } from './examples';
import { packModel, trainClassifier } from './trainClassifier';

const LEARNING_RATE = 4;
const SEED = 1;

export function trainRemarks(language: Language) {
  const examples = listRemarksWithNames(language).map(({ label, text }) => ({
    label,
    features: extractRemarkFeatures(splitIntoPhrases(text, language)),
  }));
  const labels = uniq(examples.map(({ label }) => label));
  return packModel(trainClassifier(labels, examples, LEARNING_RATE));
}

/** The examples, with a real name in each slot such as `{{thing}}`. */
export function listRemarksWithNames(language: Language): LabelledText[] {
  const { colours, shapes } = loadTexts(language, 'coach');
  const names = {
    thing: listFirstWords(loadTexts(language, 'parts')),
    colour: listFirstWords(colours),
    shape: listFirstWords(shapes),
    term: listFirstWords(loadTexts(language, 'remarks').terms),
  };
  const chance = createChance(SEED);
  return readRemarkExamples(language).map(({ label, text }) => ({
    label,
    text: fillSlots(text, mapValues(names, chance.oneOf)),
  }));
}

const listFirstWords = (table: Record<string, { words: string }>) =>
  Object.values(table).map(({ words }) => splitList(words)[0].replaceAll('*', ''));

export function listDrawingStems(language: Language) {
  const words = readRemarkExamples(language)
    .filter(({ label }) => label !== 'offTopic')
    .flatMap(({ text }) => tokenise(text, language));
  return uniq(words.map(word => getStem(word.plain))).sort();
}
