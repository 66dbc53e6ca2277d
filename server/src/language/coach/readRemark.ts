import { maxBy, memoize } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher } from '../words/phraseMatcher';
import { splitList, tokenise } from '../words/words';
import { trainClassifier } from './classifier';
import { readWholeCommand } from './commands';
import { canName, splitIntoPhrases, type NameKind, type Phrase } from './names';

/** Under this score from the classifier, a guess is more often wrong than right. */
const LOWEST_SCORE = 0.2;
/** A clause's score is scaled by its share of the remark to this power, so "look, …" does not win. */
const CLAUSE_SHARE_POWER = 0.4;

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
  /** The part of the remark that has this intent. */
  phrases: Phrase[];
};

const getClassifier = memoize((language: Language) => {
  const { commands, questions, talk } = loadTexts(language, 'remarks');
  return trainClassifier(
    Object.entries({ ...commands, ...questions, ...talk }).map(([label, { words }]) => ({
      label,
      sentences: splitList(words).map(example => parseExample(example, language)),
    })),
  );
});

const getClauseStartMatcher = memoize((language: Language) =>
  createPhraseMatcher(language, [[loadTexts(language, 'coach').words.clauseStarts, 'start']]),
);

export function readRemark(text: string, language: Language): Remark {
  const command = readWholeCommand(text, language);
  if (command) return { intent: command, phrases: [] };

  const classify = getClassifier(language);
  const whole = splitIntoPhrases(text, language);
  // People ramble, so one clause may say all that they want.
  const guesses = [whole, ...splitIntoClauses(whole, text, language)].flatMap(phrases => {
    const weight = (phrases.length / whole.length) ** CLAUSE_SHARE_POWER;
    // A name may be meant as an ordinary word, as in "my hand hurts", so both are tried.
    return [phrases.flatMap(replaceName), phrases.flatMap(spellOut)]
      .flatMap(words => classify(words) ?? [])
      .map(({ label, score }) => ({ intent: label, phrases, score: score * weight }));
  });
  const best = maxBy(guesses, guess => guess.score);
  return best && best.score >= LOWEST_SCORE ? best : { phrases: whole };
}

const parseExample = (example: string, language: Language) =>
  example
    .split(/({{\w+}})/)
    .flatMap(piece =>
      piece.startsWith('{{') ? piece : tokenise(piece, language).map(word => word.plain),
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
