import { memoize } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { classify } from '../classifier/classify';
import { loadTrained } from '../classifier/trainedFiles';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher, isUnknownWord } from '../words/phraseMatcher';
import { readWholeCommand } from './commands';
import { namesThing, splitIntoPhrases, type Phrase } from './names';
import { pickIntent, rankGuesses } from './pickIntent';
import { extractRemarkFeatures } from './remarkFeatures';

/** Words that start with this many of the same letters are taken for forms of one word. */
const STEM_LETTERS = 4;

export type Remark = {
  /** A label of the examples in `dev/training/remarks`. None if it was not understood. */
  intent?: string;
  /** From 0 to 1: how likely that intent is. */
  chance: number;
  /** The part of the remark that has this intent. */
  phrases: Phrase[];
};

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
  const { drawingStems } = loadTrained(language);
  return phrases
    .filter(isUnknownWord)
    .some(({ words }) => !drawingStems.has(getStem(words[0].plain)));
}

export const getStem = (word: string) => word.normalize('NFD').slice(0, STEM_LETTERS);

const classifyPhrases = (phrases: Phrase[], language: Language) =>
  rankGuesses(classify(loadTrained(language).remarks, extractRemarkFeatures(phrases)));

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
