import { INTERFACE_LOCALE_TAGS, LOCALE_TAGS } from "@wakeline/common/locales/locales";
import { resolveLocale } from "@wakeline/common/locales/resolveLocale";

it.each([
  ["pt-BR", "pt"],
  ["EN_us", "en"],
  ["sr-Latn-RS", "sr"],
  ["zh", "zh-Hans"],
  ["zh-CN", "zh-Hans"],
  ["zh-HK", "zh-Hant"],
  ["zh-TW", "zh-Hant"],
  ["zh-Hans-HK", "zh-Hans"],
  ["yue-HK", "yue"],
  ["no", "nb"],
  ["nn-NO", "nb"],
  ["iw-IL", "he"],
  ["in", "id"],
  ["tl", "fil"],
  ["ku-Arab", "ckb"],
  ["xx", "en"],
  ["", "en"],
])("resolves %j to %s", (languageTag, expectedTag) =>
  expect(resolveLocale([languageTag], LOCALE_TAGS)).toBe(expectedTag),
);

it("resolves each supported tag to itself", () => {
  expect(LOCALE_TAGS.map((tag) => resolveLocale([tag], LOCALE_TAGS))).toEqual(LOCALE_TAGS);
});

it("takes the first preference that is supported", () => {
  expect(resolveLocale(["eu-ES", "es-ES", "fr"], INTERFACE_LOCALE_TAGS)).toBe("es");
});

it("gives Cantonese the Traditional Chinese interface", () => {
  expect(resolveLocale(["yue-HK"], INTERFACE_LOCALE_TAGS)).toBe("zh-Hant");
});
