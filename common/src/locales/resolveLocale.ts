import { DEFAULT_LOCALE_TAG, LOCALE_TAGS, type LocaleTag } from "./locales";

/** Legacy, macrolanguage and sibling codes, with the supported language that serves them. */
const LANGUAGE_ALIASES = new Map([
  ["cmn", "zh"],
  ["in", "id"],
  ["iw", "he"],
  ["jw", "jv"],
  ["kmr", "ku"],
  ["mo", "ro"],
  ["nn", "nb"],
  ["no", "nb"],
  ["prs", "fa"],
  ["sh", "sr"],
  ["tl", "fil"],
]);

const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "hk", "mo", "tw"];

function listCandidateTags(languageTag: string): string[] {
  const [code = "", ...subtags] = languageTag
    .trim()
    .toLowerCase()
    .split(/[-_#.@]/);
  const language = LANGUAGE_ALIASES.get(code) ?? code;

  if (language === "yue" || (language === "zh" && subtags.includes("yue"))) {
    return ["yue", subtags.includes("hans") ? "zh-Hans" : "zh-Hant"];
  }
  if (language === "zh") {
    const isTraditional =
      !subtags.includes("hans") &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return [isTraditional ? "zh-Hant" : "zh-Hans"];
  }
  // "ku" is in Latin script and "pa" in Gurmukhi, which readers of the Arabic script cannot read.
  if (language === "ku" && subtags.includes("arab")) return ["ckb"];
  if (language === "pa" && (subtags.includes("arab") || subtags.includes("pk"))) return ["ur"];
  return [language];
}

/** Returns the member of `supportedTags` that serves the earliest of `languageTags`, or English. */
export function resolveLocale<Tag extends string>(
  languageTags: readonly string[],
  supportedTags: readonly Tag[],
): Tag | typeof DEFAULT_LOCALE_TAG {
  for (const candidate of languageTags.flatMap(listCandidateTags)) {
    const tag = supportedTags.find((supportedTag) => supportedTag === candidate);
    if (tag !== undefined) return tag;
  }
  return DEFAULT_LOCALE_TAG;
}

/** Returns the call language that serves `languageTag`, or English. */
export function resolveCallLocale(languageTag: string): LocaleTag {
  return resolveLocale([languageTag], LOCALE_TAGS);
}
