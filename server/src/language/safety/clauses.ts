import { memoize } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { splitList } from '../words/words';
import { buildListPattern, normaliseText } from './listPattern';

const CLAUSE_PUNCTUATION = /[,;、،]/;

const getClauseStartPattern = memoize((language: Language) =>
  buildListPattern(splitList(loadTexts(language, 'coach').words.clauseStarts), language),
);

/** Splits at commas, and at words such as "because". None for a sentence of one clause. */
export function splitClauses(sentence: string, language: Language) {
  const clauses = sentence
    .split(CLAUSE_PUNCTUATION)
    .flatMap(piece => normaliseText(piece, language).split(getClauseStartPattern(language)));
  return clauses.length > 1 ? clauses : [];
}
