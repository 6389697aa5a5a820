import type { NumberWordTable } from "../../locales/NumberWordTable";
import { createPhraseMatcher, type PhraseMatch, type PhraseMatcher } from "./createPhraseMatcher";

/** Longer than any form of 101 to 199. */
const MAX_FORM_LENGTH = 64;

function decodeTable(table: NumberWordTable): Map<string, number> {
  const valueByForm = new Map(Object.entries(table.irregularForms));
  function addForms(forms: string, value: number): void {
    for (const form of forms.split(",").filter(Boolean)) valueByForm.set(form, value);
  }
  table.hundreds.split("|").forEach((forms, index) => addForms(forms, (index + 1) * 100));
  table.belowHundred.split("|").forEach((forms, index) => addForms(forms, index));
  return valueByForm;
}

/** Matches the number words of `table`. */
export function createNumberMatcher(table: NumberWordTable): PhraseMatcher<number> {
  const valueByForm = decodeTable(table);
  const matchListedForms = createPhraseMatcher(valueByForm);
  const prefixInitials = new Set(table.hundredPrefixes.map((prefix) => prefix.charAt(0)));

  function matchPrefixedForms(tokens: string[], startIndex: number): PhraseMatch<number>[] {
    const matches: PhraseMatch<number>[] = [];
    let prefixes = table.hundredPrefixes;
    let form = "";
    for (let index = startIndex; index < tokens.length; index++) {
      form += tokens[index];
      prefixes = prefixes.filter((prefix) => form.startsWith(prefix) || prefix.startsWith(form));
      if (prefixes.length === 0 || form.length > MAX_FORM_LENGTH) break;
      if (valueByForm.has(form)) continue;
      for (const prefix of prefixes) {
        const remainder = valueByForm.get(form.slice(prefix.length)) ?? 0;
        if (remainder > 0 && remainder < 100) {
          matches.push({ value: 100 + remainder, endIndex: index + 1 });
        }
      }
    }
    return matches;
  }

  return (tokens, startIndex) => {
    const matches = matchListedForms(tokens, startIndex);
    if (!prefixInitials.has(tokens[startIndex]?.charAt(0) ?? "")) return matches;
    return [...matches, ...matchPrefixedForms(tokens, startIndex)].sort(
      (left, right) => left.endIndex - right.endIndex,
    );
  };
}
