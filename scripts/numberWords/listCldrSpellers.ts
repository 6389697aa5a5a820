import type { LocaleTag } from "@wakeline/common/locales/locales";
// patches/ corrects this package's divisors. Unpatched, it spells 30 as "thirty zero" in many
// languages, and ignores the radix of those that count in twenties.
import cldr from "cldr";

import type { Speller } from "./Speller";

/** The CLDR locales of each tag that is not its own only CLDR locale. */
const CLDR_LOCALE_IDS: Partial<Record<LocaleTag, string[]>> = {
  fa: ["fa", "fa_AF"],
  fr: ["fr", "fr_BE", "fr_CH"],
  nb: ["no", "nn"],
  pt: ["pt", "pt_PT"],
  yue: ["yue", "yue_Hans", "zh_Hant"],
  "zh-Hans": ["zh"],
  "zh-Hant": ["zh_Hant"],
};

const CARDINAL_RENDERER_PATTERN = /^renderSpellout(?:Numbering(?!Year|Days)|Cardinal|Construct)/;

/** CLDR's private rule sets, which spell only a fragment of a number. */
const FRAGMENT_RENDERER_PATTERN = /(?:And|Initial|Large|Ones|Prefixpart|StemFew|Tens|WithE)$/;

function listLocaleSpellers(localeId: string): Speller[] {
  const renderers = cldr.extractRbnfFunctionByType(localeId);
  return Object.entries(renderers)
    .filter(
      ([name]) => CARDINAL_RENDERER_PATTERN.test(name) && !FRAGMENT_RENDERER_PATTERN.test(name),
    )
    .map(([, render]) => (value) => {
      // A rule that lacks the plural category of `value` renders as the text "undefined".
      const form = String(render.call(renderers, value));
      return form.includes("undefined") ? [] : [form];
    });
}

/** Returns one speller for each gender, case and style that CLDR defines for `tag`. */
export function listCldrSpellers(tag: LocaleTag): Speller[] {
  return (CLDR_LOCALE_IDS[tag] ?? [tag]).flatMap(listLocaleSpellers);
}
