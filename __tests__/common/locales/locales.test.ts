import {
  DIGITS_ONLY_LOCALE_TAGS,
  NUMBER_WORD_LOADERS,
} from "@wakeline/common/locales/generated/numberWords";
import { getGreeting } from "@wakeline/common/locales/getGreeting";
import { getLocale, INTERFACE_LOCALE_TAGS, LOCALE_TAGS } from "@wakeline/common/locales/locales";

it("has 76 interface languages among 97 call languages", () => {
  expect([INTERFACE_LOCALE_TAGS.length, LOCALE_TAGS.length]).toEqual([76, 97]);
});

it("has eight right-to-left languages", () => {
  expect(LOCALE_TAGS.filter((tag) => getLocale(tag).isRtl)).toHaveLength(8);
});

it("has a word for each of 0 to 99, except in the digits-only languages", () => {
  const incompleteTags = LOCALE_TAGS.filter(
    (tag) => NUMBER_WORD_LOADERS[tag]().belowHundred.split("|").filter(Boolean).length < 100,
  );

  expect(incompleteTags).toEqual(DIGITS_ONLY_LOCALE_TAGS);
});

it.each(["Amina", "$& {name}"])("greets %j with the name as typed", (name) => {
  expect(getGreeting(name, "es-MX")).toBe(`Hola, ${name}.`);
});
