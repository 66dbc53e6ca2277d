import type { Language } from '../../../../common/languages';
import { listWordForms } from './grammar';
import { splitList, tokenise, type Word } from './words';

/** A listed word that ends in `*` is a stem, and takes an ending of up to this many letters. */
const LONGEST_ENDING = 4;
/** In shorter words an accent tells words apart: Vietnamese "cho" is not "chó". */
const SHORTEST_WITH_LOOSE_ACCENTS = 5;
/** Shorter Japanese words turn up by chance inside longer ones. */
const SHORTEST_INSIDE_A_WORD = 3;

type ListedWord = Word & { isStem: boolean };
type Phrase<Meaning> = { words: ListedWord[]; letters: number; meaning: Meaning };

/** A stretch of what was said. A word that is in no list has no meanings. */
export type Mention<Meaning> = { words: Word[]; meanings: Meaning[]; hasAffix: boolean };

/** Finds listed phrases in a text, on whole words, longest first, whatever the case or accents. */
export function createPhraseMatcher<Meaning>(
  language: Language,
  lists: [list: string | undefined, meaning: Meaning][],
) {
  const byFirstLetter = new Map<string, Phrase<Meaning>[]>();
  for (const [list, meaning] of lists) {
    for (const entry of splitList(list)) {
      const words = parseEntry(entry, language);
      const letters = words.reduce((sum, word) => sum + word.plain.length, 0);
      const phrases = byFirstLetter.get(words[0].plain[0]) ?? [];
      phrases.push({ words, letters, meaning });
      byFirstLetter.set(words[0].plain[0], phrases);
    }
  }

  function matchFirstMention(said: Word[][], usesAccents: boolean): Mention<Meaning> {
    const matches = [...new Set(said[0].map(form => form.plain[0]))]
      .flatMap(letter => byFirstLetter.get(letter) ?? [])
      .flatMap(phrase => match(phrase, said, usesAccents) ?? [])
      .sort((a, b) => b.rank - a.rank);
    const best = matches.at(0);
    return {
      words: said.slice(0, best?.length ?? 1).map(([word]) => word),
      meanings: [
        ...new Set(matches.filter(({ rank }) => rank === best?.rank).map(({ meaning }) => meaning)),
      ],
      hasAffix: best?.hasAffix ?? false,
    };
  }

  return (text: string): Mention<Meaning>[] => {
    const words = tokenise(text, language);
    const usesAccents = words.some(word => /[a-z]\p{M}/u.test(word.exact.normalize('NFD')));
    const said = words.map(word => listWordForms(word, language));
    const mentions: Mention<Meaning>[] = [];
    for (let at = 0; at < said.length; at += mentions[mentions.length - 1].words.length) {
      mentions.push(matchFirstMention(said.slice(at), usesAccents));
    }
    return mentions;
  };
}

const parseEntry = (entry: string, language: Language): ListedWord[] =>
  entry.split(/(?<=\*)/).flatMap(piece =>
    tokenise(piece, language).map((word, index, words) => ({
      ...word,
      isStem: piece.endsWith('*') && index === words.length - 1,
    })),
  );

/** `said` holds the forms of each word, as `formsOf` gives them. */
function match<Meaning>(
  { words, letters, meaning }: Phrase<Meaning>,
  said: Word[][],
  usesAccents: boolean,
) {
  const fitsBy = (spelling: 'plain' | 'exact') =>
    words.every((listed, i) => said[i]?.some(form => isSameWord(listed, form, spelling)));
  if (!fitsBy('plain')) return undefined;

  const isExact = fitsBy('exact');
  const longestWord = Math.max(...words.map(word => word.plain.length));
  if (usesAccents && !isExact && longestWord < SHORTEST_WITH_LOOSE_ACCENTS) return undefined;
  const isWhole = said[0][0].startsWord && (said[words.length]?.[0].startsWord ?? true);
  if (!isWhole && letters < SHORTEST_INSIDE_A_WORD) return undefined;

  // In Japanese, a comma between two characters means that they are not one word.
  if (
    said.slice(1, words.length).some(([word]) => word.afterPunctuation && word.plain.length === 1)
  )
    return undefined;

  const hasAffix = !words.every((listed, i) => isSameWord(listed, said[i][0], 'plain'));
  return { meaning, hasAffix, length: words.length, rank: letters * 2 + Number(isExact) };
}

function isSameWord(listed: ListedWord, said: Word, spelling: 'plain' | 'exact') {
  const ending = said[spelling].length - listed[spelling].length;
  return (
    said[spelling].startsWith(listed[spelling]) && ending <= (listed.isStem ? LONGEST_ENDING : 0)
  );
}

/** An unlisted word that probably carries meaning, unlike "a", "de" or "の". */
export const isUnknownWord = ({ meanings, words }: Mention<unknown>) =>
  meanings.length === 0 &&
  /^\D{3}|\p{sc=Han}|\p{sc=Katakana}|\p{sc=Hangul}{2}/u.test(words[0].exact);
