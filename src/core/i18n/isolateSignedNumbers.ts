const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\u0590-\u06ff]/;
const SIGNED_NUMBER_PATTERN = /[+−][0-9٠-٩۰-۹]+/g;

/** Wraps each signed number of right-to-left `text` in a left-to-right isolate. */
export function isolateSignedNumbers(text: string): string {
  if (!RIGHT_TO_LEFT_SCRIPT_PATTERN.test(text)) return text;
  return text.replace(SIGNED_NUMBER_PATTERN, "\u2066$&\u2069");
}
