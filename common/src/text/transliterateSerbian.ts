const CYRILLIC_LETTERS = "абвгдђежзијклљмнњопрстћуфхцчџш";
const LATIN_LETTERS = "a b v g d d e z z i j k l lj m n nj o p r s t c u f h c c dz s".split(" ");

/** Rewrites Serbian Cyrillic in `foldedText` as folded Latin. Serbian is written in both scripts. */
export function transliterateSerbian(foldedText: string): string {
  return [...foldedText]
    .map((letter) => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter)
    .join("");
}
