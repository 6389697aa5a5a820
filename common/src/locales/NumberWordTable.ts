/** The number words of one language, folded and without spaces. */
export interface NumberWordTable {
  /** The values 0 to 99, separated by "|". Commas separate the forms of one value. */
  belowHundred: string;
  /** The values 100, 200 and so on to 1000, in the same format. */
  hundreds: string;
  /** Each of these, followed by a form of 1 to 99, is a form of 101 to 199. */
  hundredPrefixes: string[];
  /** The forms of 101 to 199 that no prefix produces. */
  irregularForms: Record<string, number>;
}
