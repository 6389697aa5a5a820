import { readFileSync } from "node:fs";

import { CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { CUES } from "@wakeline/common/callers/cues";
import { loadCallerLines } from "@wakeline/common/callers/loadCallerLines";
import { INTERFACE_LOCALE_TAGS } from "@wakeline/common/locales/locales";
import PluralRules from "intl-pluralrules/plural-rules";

import { loadTranslation } from "../../../../src/core/i18n/loadTranslation";
import { listForeignLetters } from "../../../../test/listForeignLetters";

const PLACEHOLDER_PATTERN = /{{\w+}}/g;
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

type Strings = Record<string, string>;

function flattenStrings(node: object, prefix = ""): Strings {
  const parts = Object.entries(node).map(([key, value]) =>
    typeof value === "string"
      ? { [prefix + key]: value }
      : flattenStrings(value, `${prefix}${key}.`),
  );
  return Object.assign({}, ...parts);
}

function computeSharedRatio(strings: Strings, otherStrings: Strings) {
  const keys = Object.keys(strings);
  return keys.filter((key) => strings[key] === otherStrings[key]).length / keys.length;
}

const iosCatalog = JSON.parse(readFileSync("ios/Wakeline/InfoPlist.xcstrings", "utf8")).strings;
const interfaceStrings: Record<string, Strings> = {};
const callerLines: Record<string, Strings> = {};

beforeAll(async () => {
  for (const locale of INTERFACE_LOCALE_TAGS) {
    interfaceStrings[locale] = flattenStrings(await loadTranslation(locale));
    callerLines[locale] = flattenStrings((await loadCallerLines(locale)) ?? {});
  }
});

describe.each(INTERFACE_LOCALE_TAGS.filter((locale) => locale !== "en"))("%s", (locale) => {
  it("has exactly the English keys, with its own plural forms", () => {
    // Hermes selects plural forms with this polyfill.
    const { pluralCategories } = new PluralRules(locale).resolvedOptions();
    const expectedKeys = Object.keys(interfaceStrings.en).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(Object.keys(interfaceStrings[locale]).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it("keeps every placeholder", () => {
    const listPlaceholders = (text: string) => text.match(PLACEHOLDER_PATTERN)?.sort().join();

    const changedEntries = Object.entries(interfaceStrings[locale]).filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(interfaceStrings.en[key.replace(PLURAL_SUFFIX_PATTERN, "_other")]),
    );

    expect(changedEntries).toEqual([]);
  });

  it("has its usage descriptions in the iOS string catalog", () => {
    const staleKeys = Object.keys(iosCatalog).filter(
      (key) =>
        iosCatalog[key].localizations[locale]?.stringUnit.value !==
        interfaceStrings[locale][`iosUsage.${key}`],
    );

    expect(staleKeys).toEqual([]);
  });

  it("has a line for every caller and cue", () => {
    const keys = CALLER_IDS.flatMap((callerId) => CUES.map((cue) => `${callerId}.${cue}.0`));

    expect(keys.filter((key) => !callerLines[locale][key])).toEqual([]);
  });

  describe.each([
    ["interface strings", interfaceStrings],
    ["caller lines", callerLines],
  ])("%s", (_, stringsByLocale) => {
    it("are in the locale's script", () => {
      const text = Object.values(stringsByLocale[locale])
        .join("")
        .replace(/{{\w+}}|Wakeline|Premium|XP/g, "");

      expect(listForeignLetters(text, locale).length / text.length).toBeLessThan(0.02);
    });

    it("are not mostly English", () => {
      expect(computeSharedRatio(stringsByLocale[locale], stringsByLocale.en)).toBeLessThan(0.2);
    });

    it("are no copy of another locale", () => {
      const similarLocales = INTERFACE_LOCALE_TAGS.filter(
        (other) => computeSharedRatio(stringsByLocale[locale], stringsByLocale[other]) > 0.75,
      );

      expect(similarLocales).toEqual([locale]);
    });
  });
});
