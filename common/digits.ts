const DIGIT = /\p{Nd}/u;

/** Rewrites any script's digits (٤٢, ४२, ４２) as 0 to 9. */
export function normaliseDigits(text: string) {
  return [...text]
    .map(character => (DIGIT.test(character) ? getDigitValue(character) : character))
    .join('');
}

/** Unicode keeps each script's digits in unbroken runs from zero to nine. */
function getDigitValue(digit: string) {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}
