const DIGIT_PATTERN = /\p{Nd}/u;
const NON_ASCII_DIGIT_PATTERN = /(?![0-9])\p{Nd}/gu;

// Unicode encodes each set of decimal digits as ten consecutive code points from zero, and some
// sets are adjacent, so a digit's value is its offset in the run of digits, modulo 10.
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Replaces the decimal digits of every script in `text` with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(getDigitValue(digit)));
}
