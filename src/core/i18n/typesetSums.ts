const OPERATOR_PATTERN = /(\S) ([+−×]) /g;
const ARABIC_INDIC_NUMBER_PATTERN = /[٠-٩]+(?=\u00a0[+−×])/g;
const NO_BREAK_SPACE = "\u00a0";
const LEFT_TO_RIGHT_MARK = "\u200e";

/**
 * Keeps each sum in `text` on one line, with its operands in order. Without a mark between them,
 * Arabic-Indic numbers run right to left even inside left-to-right text.
 */
export function typesetSums(text: string): string {
  return text
    .replace(OPERATOR_PATTERN, `$1${NO_BREAK_SPACE}$2${NO_BREAK_SPACE}`)
    .replace(ARABIC_INDIC_NUMBER_PATTERN, `$&${LEFT_TO_RIGHT_MARK}`);
}
