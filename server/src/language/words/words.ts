import { memoize } from 'es-toolkit';
import { normaliseDigits } from '../../../../common/digits';
import { type Language } from '../../../../common/languages';

export type Word = {
  /** In lower case, with its accents. */
  exact: string;
  /** Without its accents, letter for letter as long as `exact`. */
  plain: string;
  afterPunctuation: boolean;
  /** False inside a Japanese word, whose characters each count as a word here. */
  startsWord: boolean;
};

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`;
const WORD = new RegExp(
  String.raw`[${UNSPACED}\p{Extended_Pictographic}]|\d+|(?:(?![${UNSPACED}])[\p{L}\p{M}])+`,
  'gu',
);
/** Arabic vowel signs, the Hindi nukta, the dot left by a lower-cased İ, and invisible joiners. */
const OPTIONAL_MARKS = /[\u064B-\u0652]|\u0640|\u093C|\u0307|\p{Cf}/gu;
/** The marks that give an emoji its colours or its gender. */
const EMOJI_MARKS = /\uFE0F|[♀♂]/gu;
/** Letters that people swap or simplify, and that Unicode does not decompose. */
const LOOKALIKES: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ة: 'ه',
  ى: 'ي',
  '\u0901': '\u0902',
};
/** The segmenter would take 木の下, "under a tree", for one word. */
const JAPANESE_OF = /(?<=\p{sc=Han})の(?=\p{sc=Han})/gu;
const KATAKANA_TO_HIRAGANA = -0x60;

const getSegmenter = memoize(
  (language: Language) => new Intl.Segmenter(language, { granularity: 'word' }),
);

export function tokenise(text: string, language: Language): Word[] {
  const tidy = normaliseDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(EMOJI_MARKS, '')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .replaceAll('ʼ', "'")
    .replace(JAPANESE_OF, ' の ');
  const segments = language === 'ja' ? getSegmenter(language).segment(tidy) : undefined;

  return [...tidy.matchAll(WORD)].map(({ 0: exact, index }) => ({
    exact,
    plain: exact.replace(/[^a-z]/g, simplifyLetter),
    afterPunctuation: /[,.;!?、。،]\s*$/.test(tidy.slice(0, index)),
    startsWord: (segments?.containing(index)?.index ?? index) === index,
  }));
}

function simplifyLetter(letter: string) {
  if (/[ァ-ヶ]/.test(letter))
    return String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA);
  const takesAccents = /[\p{sc=Latin}\p{sc=Arabic}ё]/u.test(letter);
  return LOOKALIKES[letter] ?? (takesAccents ? letter.normalize('NFD')[0] : letter);
}

export const isEmoji = (word: Word) => /\p{Extended_Pictographic}/u.test(word.exact);

export const countWords = (text: string, language: Language) =>
  [...getSegmenter(language).segment(text)].filter(segment => segment.isWordLike).length;

/** The entries of a word list, which is written with commas. */
export const splitList = (list = '') =>
  list
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean);
