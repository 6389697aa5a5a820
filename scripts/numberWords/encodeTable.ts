import type { NumberWordTable } from "@wakeline/common/locales/NumberWordTable";

/** Encodes `valueByForm`, storing the regular forms of 101 to 199 as their prefixes alone. */
export function encodeTable(valueByForm: Map<string, number>): NumberWordTable {
  const entries = [...valueByForm];
  const formsByValue = new Map<number, string[]>();
  for (const [form, value] of entries) {
    formsByValue.set(value, [...(formsByValue.get(value) ?? []), form]);
  }

  function joinForms(length: number, getValue: (index: number) => number): string {
    return Array.from({ length }, (_item, index) => formsByValue.get(getValue(index))?.join(","))
      .join("|")
      .replace(/\|+$/, "");
  }

  const hundredPrefixes = new Set<string>();
  const irregularForms: Record<string, number> = {};
  for (const [form, value] of entries.filter(([, value]) => value > 100 && value < 200)) {
    const suffixLengths = (formsByValue.get(value - 100) ?? [])
      .filter((suffix) => form.endsWith(suffix))
      .map((suffix) => suffix.length);
    if (suffixLengths.length > 0) hundredPrefixes.add(form.slice(0, -Math.max(...suffixLengths)));
    else irregularForms[form] = value;
  }

  return {
    belowHundred: joinForms(100, (index) => index),
    hundreds: joinForms(10, (index) => (index + 1) * 100),
    hundredPrefixes: [...hundredPrefixes],
    irregularForms,
  };
}
