import { memoize } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher, isUnknownWord } from '../words/phraseMatcher';
import { splitList, tokenise } from '../words/words';
import { trainClassifier, classify } from './classifier';
import { readWholeCommand } from './commands';
import { extractFeatures, isPlaceholder } from './features';
import { canName, namesThing, splitIntoPhrases, type NameKind, type Phrase } from './names';
import { pickIntent } from './pickIntent';

/** Words that start with this many of the same letters are taken for forms of one word. */
const STEM_LETTERS = 4;

/** What the examples write in place of a name. The first that fits is used: "orange" is a colour. */
const PLACEHOLDERS: [NameKind, string][] = [
  ['colour', '{{colour}}'],
  ['shape', '{{shape}}'],
  ['part', '{{thing}}'],
  ['subject', '{{thing}}'],
  ['term', '{{term}}'],
];

export type Remark = {
  /** A key of `commands`, `questions` or `talk` in remarks.json. None if it was not understood. */
  intent?: string;
  /** From 0 to 1: how likely that intent is. */
  chance: number;
  /** The part of the remark that has this intent. */
  phrases: Phrase[];
};

const learnLanguage = memoize((language: Language) => {
  const { commands, questions, talk } = loadTexts(language, 'remarks');
  const intents = Object.entries({ ...commands, ...questions, ...talk }).map(([id, { words }]) => ({
    id,
    examples: splitList(words).map(example => parseExample(example, language)),
  }));
  return {
    classifier: trainClassifier(
      intents.map(({ id, examples }) => ({ label: id, sentences: examples.map(extractFeatures) })),
    ),
    drawingStems: new Set(
      intents
        .filter(({ id }) => id !== 'offTopic')
        .flatMap(({ examples }) => examples.flat().map(getStem)),
    ),
  };
});

const getClauseStartMatcher = memoize((language: Language) =>
  createPhraseMatcher(language, [[loadTexts(language, 'coach').words.clauseStarts, 'start']]),
);

export function readRemark(text: string, language: Language): Remark {
  const command = readWholeCommand(text, language);
  if (command) return { intent: command, chance: 1, phrases: [] };

  const phrases = splitIntoPhrases(text, language);
  const guesses = classifyPhrases(phrases, language);
  const intent = pickIntent(guesses);
  const { chance } = guesses[0];
  if (!intent) return { chance, phrases };

  // "I've done the head, so where does the body go?" does not ask about the head.
  const mainClause = splitIntoClauses(phrases, text, language).findLast(
    clause => clause.some(namesThing) && classifyPhrases(clause, language)[0].label === intent,
  );
  return { intent, chance, phrases: mainClause ?? phrases };
}

/** True of "where is Portugal", which has a word that no talk of drawing has. */
export function hasStrangeWord(phrases: Phrase[], language: Language) {
  const { drawingStems } = learnLanguage(language);
  return phrases
    .filter(isUnknownWord)
    .some(({ words }) => !drawingStems.has(getStem(words[0].plain)));
}

const getStem = (word: string) => word.normalize('NFD').slice(0, STEM_LETTERS);

/** A name may be meant as an ordinary word, as in "my hand hurts", so it counts both ways. */
function classifyPhrases(phrases: Phrase[], language: Language) {
  const asSaid = extractFeatures(phrases.flatMap(spellOut));
  const withPlaceholders = extractFeatures(phrases.flatMap(replaceName));
  return classify(learnLanguage(language).classifier, withPlaceholders, asSaid);
}

const parseExample = (example: string, language: Language) =>
  example
    .split(/({{\w+}})/)
    .flatMap(piece =>
      isPlaceholder(piece) ? piece : tokenise(piece, language).map(word => word.plain),
    );

const spellOut = (phrase: Phrase) => phrase.words.map(word => word.plain);

function replaceName(phrase: Phrase) {
  const placeholder = PLACEHOLDERS.find(([kind]) => canName(kind, phrase))?.[1];
  return placeholder && !canName('everyday', phrase) ? [placeholder] : spellOut(phrase);
}

/** None for a remark of one clause. */
function splitIntoClauses(phrases: Phrase[], text: string, language: Language) {
  const startsClause = getClauseStartMatcher(language)(text).flatMap(({ words, meanings }) =>
    words.map((word, at) => word.afterPunctuation || (at === 0 && meanings.length > 0)),
  );
  const clauses: Phrase[][] = [];
  let wordsRead = 0;
  for (const phrase of phrases) {
    if (wordsRead === 0 || startsClause[wordsRead]) clauses.push([]);
    clauses[clauses.length - 1].push(phrase);
    wordsRead += phrase.words.length;
  }
  return clauses.length > 1 ? clauses : [];
}
