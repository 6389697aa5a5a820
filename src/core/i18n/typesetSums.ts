const ARABIC_INDIC_OPERAND_PATTERN = /[٠-٩](?=\s[+−×])/g;
const LEFT_TO_RIGHT_MARK = "\u200e";

/**
 * Keeps the operands of each sum in `text` in order. Without a mark between them, Arabic-Indic
 * numbers run right to left even inside left-to-right text.
 */
export function typesetSums(text: string): string {
  return text.replace(ARABIC_INDIC_OPERAND_PATTERN, `$&${LEFT_TO_RIGHT_MARK}`);
}
