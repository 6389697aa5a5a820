import type { LocaleTag } from "@wakeline/common/locales/locales";
import { getPhraseKey } from "@wakeline/common/text/tokenizeText";

import { listCldrSpellers } from "./listCldrSpellers";
import { listSpokenVariants } from "./listSpokenVariants";
import { loadN2wordsSpellers } from "./loadN2wordsSpellers";
import { NUMBER_SYSTEMS } from "./numberSystems";
import type { Speller } from "./Speller";
import { spellWithSystem } from "./spellWithSystem";

// The larger hundreds are there so that "two hundred forty-three" is not read as 43.
const VALUES = [
  ...Array.from({ length: 200 }, (_item, index) => index),
  ...Array.from({ length: 9 }, (_item, index) => (index + 2) * 100),
];

async function loadSpellers(tag: LocaleTag): Promise<Speller[]> {
  const system = NUMBER_SYSTEMS[tag];
  const spellers = [...listCldrSpellers(tag), ...(await loadN2wordsSpellers(tag))];
  return system ? [...spellers, (value) => spellWithSystem(system, value)] : spellers;
}

/** Speakers drop the "one" of "one hundred" and "one thousand". */
function listShortenedForms(valueByForm: Map<string, number>): [form: string, value: number][] {
  const entries = [...valueByForm];
  const formsOfOne = entries.filter(([, value]) => value === 1).map(([form]) => form);
  return entries
    .filter(([, value]) => (value >= 100 && value < 200) || value === 1000)
    .flatMap(([form, value]): [string, number][] => {
      const lengths = formsOfOne.filter((one) => form.startsWith(one)).map((one) => one.length);
      return lengths.length > 0 ? [[form.slice(Math.max(...lengths)), value]] : [];
    });
}

/** Returns the value of each folded form. If two values share a form, the earlier source wins. */
export async function collectNumberForms(tag: LocaleTag): Promise<Map<string, number>> {
  const valueByForm = new Map<string, number>();
  function addForm(form: string, value: number): void {
    const key = getPhraseKey(form, tag);
    if (/^\D+$/.test(key) && !valueByForm.has(key)) valueByForm.set(key, value);
  }

  const spellings = (await loadSpellers(tag)).flatMap((spell) =>
    VALUES.flatMap((value) => spell(value).map((form) => ({ form, value }))),
  );
  for (const { form, value } of spellings) addForm(form, value);
  for (const { form, value } of spellings) {
    for (const variant of listSpokenVariants(form, tag)) addForm(variant, value);
  }
  for (const [form, value] of listShortenedForms(valueByForm)) addForm(form, value);
  return valueByForm;
}
