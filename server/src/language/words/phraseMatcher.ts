import { maxBy, range, sumBy, uniq } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { listWordForms } from './grammar';
import { splitList, tokenise, type Word } from './words';

/** A listed word that ends in `*` is a stem, and takes an ending of up to this many letters. */
const LONGEST_ENDING = 4;
/** In letters. In shorter words an accent tells words apart: Vietnamese "cho" is not "chó". */
const SHORTEST_WITH_LOOSE_ACCENTS = 5;
/** In letters. Shorter Japanese words turn up by chance inside longer ones. */
const SHORTEST_INSIDE_A_WORD = 3;
/** In letters. Under one, so that the right accents only decide between phrases of equal length. */
const EXACT_SPELLING_BONUS = 0.5;

type ListedWord = Pick<Word, 'exact' | 'plain'> & { isStem: boolean };
type Phrase<Meaning> = { entry: string; words: ListedWord[]; letters: number; meaning: Meaning };
/** A word as it was said, followed by its forms without a prefix or a suffix. */
type WordForms = Word[];

/** A stretch of what was said. A word that is in no list has no meanings. */
export type Mention<Meaning> = {
  words: Word[];
  meanings: Meaning[];
  hasAffix: boolean;
  /** The phrase as our list spells it. Unlike the user's own words, it is safe to say back. */
  entry?: string;
};

/** Finds listed phrases in a text, on whole words, longest first, whatever the case or accents. */
export function createPhraseMatcher<Meaning>(
  language: Language,
  lists: [list: string | undefined, meaning: Meaning][],
) {
  const phrases = lists.flatMap(([list, meaning]) =>
    splitList(list).map(entry => parsePhrase(entry, meaning, language)),
  );
  const positionsByFirstWord = new Map<string, number[]>();
  for (const [at, { words }] of phrases.entries()) {
    const firstWord = words[0].plain;
    positionsByFirstWord.set(firstWord, [...(positionsByFirstWord.get(firstWord) ?? []), at]);
  }

  /** In the order of the lists, which decides between two meanings of one phrase. */
  function listPhrasesOpening(said: WordForms[]) {
    return uniq(said[0].flatMap(listPossibleStems))
      .map(stem => positionsByFirstWord.get(stem) ?? [])
      .flatMap(positions =>
        positions.filter(at => startsWithWords(said, phrases[at].words, 'plain')),
      )
      .sort((a, b) => a - b)
      .map(at => phrases[at]);
  }

  function matchFirstMention(said: WordForms[], usesAccents: boolean): Mention<Meaning> {
    const matches = listPhrasesOpening(said).flatMap(
      phrase => matchPhrase(phrase, said, usesAccents) ?? [],
    );
    const best = maxBy(matches, match => match.rank);
    return {
      words: said.slice(0, best?.length ?? 1).map(([word]) => word),
      meanings: uniq(matches.filter(({ rank }) => rank === best?.rank).map(match => match.meaning)),
      hasAffix: best?.hasAffix ?? false,
      entry: best?.entry,
    };
  }

  return (text: string): Mention<Meaning>[] => {
    const words = tokenise(text, language);
    const usesAccents = words.some(word => /[a-z]\p{M}/u.test(word.exact.normalize('NFD')));
    let unread = words.map(word => listWordForms(word, language));
    const mentions: Mention<Meaning>[] = [];
    while (unread.length > 0) {
      const mention = matchFirstMention(unread, usesAccents);
      mentions.push(mention);
      unread = unread.slice(mention.words.length);
    }
    return mentions;
  };
}

function parsePhrase<Meaning>(entry: string, meaning: Meaning, language: Language) {
  const words = entry.split(/(?<=\*)/).flatMap(piece =>
    tokenise(piece, language).map(({ exact, plain }, at, all) => ({
      exact,
      plain,
      isStem: piece.endsWith('*') && at === all.length - 1,
    })),
  );
  return { entry, words, letters: sumBy(words, word => word.plain.length), meaning };
}

/** The whole word, then the word without each ending that a stem may take. */
const listPossibleStems = ({ plain }: Word) =>
  range(Math.min(LONGEST_ENDING + 1, plain.length)).map(cut => plain.slice(0, plain.length - cut));

function matchPhrase<Meaning>(
  { entry, words, letters, meaning }: Phrase<Meaning>,
  said: WordForms[],
  usesAccents: boolean,
) {
  const isExact = startsWithWords(said, words, 'exact');
  const longestWord = Math.max(...words.map(word => word.plain.length));
  if (usesAccents && !isExact && longestWord < SHORTEST_WITH_LOOSE_ACCENTS) return undefined;
  const isWhole = said[0][0].startsWord && (said[words.length]?.[0].startsWord ?? true);
  if (!isWhole && letters < SHORTEST_INSIDE_A_WORD) return undefined;

  // In Japanese, a comma between two characters means that they are not one word.
  const isSplitByComma = said
    .slice(1, words.length)
    .some(([word]) => word.afterPunctuation && word.plain.length === 1);
  if (isSplitByComma) return undefined;

  const hasAffix = !words.every((listed, at) => isSameWord(listed, said[at][0], 'plain'));
  const rank = letters + (isExact ? EXACT_SPELLING_BONUS : 0);
  return { entry, meaning, hasAffix, length: words.length, rank };
}

const startsWithWords = (said: WordForms[], words: ListedWord[], spelling: 'plain' | 'exact') =>
  words.every((listed, at) => said[at]?.some(form => isSameWord(listed, form, spelling)));

function isSameWord(listed: ListedWord, said: Word, spelling: 'plain' | 'exact') {
  const ending = said[spelling].length - listed[spelling].length;
  return (
    said[spelling].startsWith(listed[spelling]) && ending <= (listed.isStem ? LONGEST_ENDING : 0)
  );
}

/** Three letters, one emoji, Han or katakana character, or two Hangul syllables. */
const LONG_ENOUGH_TO_MEAN_SOMETHING =
  /^\D{3}|\p{Extended_Pictographic}|\p{sc=Han}|\p{sc=Katakana}|\p{sc=Hangul}{2}/u;

/** An unlisted word that probably carries meaning, unlike "a", "de" or "の". */
export const isUnknownWord = ({ meanings, words }: Mention<unknown>) =>
  meanings.length === 0 && LONG_ENOUGH_TO_MEAN_SOMETHING.test(words[0].exact);
