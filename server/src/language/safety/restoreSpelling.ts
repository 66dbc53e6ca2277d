const LETTERS_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };
const DIGIT_INSIDE_A_WORD = /(?<=[a-z]\d?)[013457](?=\d?[a-z])/gi;
/** Not at the start of a word, where a run of one letter may be the whole word. */
const STRETCHED_LETTER = /(?<=[a-z])([a-z])\1{2,}/gi;

/** Reads "n00dle" as "noodle", and "heeelp" as "help". */
export const restoreSpelling = (text: string) =>
  text
    .replace(DIGIT_INSIDE_A_WORD, digit => LETTERS_BY_DIGIT[digit])
    .replace(STRETCHED_LETTER, '$1');
