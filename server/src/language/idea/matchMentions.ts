import { memoize } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { createPhraseMatcher } from '../words/phraseMatcher';
import { markAs, type IdeaMention } from './mentions';
import { listIdeaWords, listPartWords } from './vocabulary';

const getMatchers = memoize((language: Language) => ({
  matchIdea: createPhraseMatcher(language, listIdeaWords(language)),
  matchParts: createPhraseMatcher(language, listPartWords(language)),
}));

/**
 * Every phrase of an idea, with all the meanings that it can have. Parts are matched on their own,
 * so that a part's longer spelling of "umbrella" cannot hide the subject's stem.
 */
export function matchMentions(text: string, language: Language): IdeaMention[] {
  const { matchIdea, matchParts } = getMatchers(language);
  let mentions = matchIdea(text);
  for (const part of locate(matchParts(text))) {
    if (part.mention.meanings.length > 0) mentions = addPart(part, mentions);
  }
  return mentions;
}

/** `start` and `end` count words. */
type Located = { mention: IdeaMention; start: number; end: number };

function locate(mentions: IdeaMention[]) {
  const located: Located[] = [];
  for (const mention of mentions) {
    const start = located.at(-1)?.end ?? 0;
    located.push({ mention, start, end: start + mention.words.length });
  }
  return located;
}

function addPart(part: Located, mentions: IdeaMention[]) {
  const located = locate(mentions);
  const first = located.findIndex(({ start }) => start === part.start);
  const last = located.findIndex(({ end }) => end === part.end);
  if (first < 0 || last < 0) return mentions;

  const covered = mentions.slice(first, last + 1);
  const meanings = covered.flatMap(mention => mention.meanings);
  if (covered.length === 1)
    return mentions.with(first, markAs(covered[0], ...meanings, ...part.mention.meanings));
  const meansNothingElse = meanings.every(({ kind }) => kind === 'fillers');
  return meansNothingElse ? mentions.toSpliced(first, covered.length, part.mention) : mentions;
}
