import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";
import { findRecalledWords } from "@wakeline/common/challenge/parsing/findRecalledWords";
import { getLexicon } from "@wakeline/common/challenge/parsing/getLexicon";
import { parseReply } from "@wakeline/common/challenge/parsing/parseReply";
import { splitList } from "@wakeline/common/locales/CallContent";
import { getCallContent } from "@wakeline/common/locales/getCallContent";
import { LOCALE_TAGS, type LocaleTag } from "@wakeline/common/locales/locales";

import { listForeignLetters } from "../../../test/listForeignLetters";

function listTexts(locale: LocaleTag) {
  const { homophones, ...texts } = getCallContent(locale);
  return Object.entries(texts);
}

function listPlaceholders(locale: LocaleTag) {
  return listTexts(locale)
    .filter(([, text]) => text !== "")
    .map(([key, text]) => [key, text.match(/\{\w+\}/g)?.sort()]);
}

describe.each(LOCALE_TAGS)("%s", (locale) => {
  const content = getCallContent(locale);
  const phrases = splitList(content.phrases);
  const words = splitList(content.words);

  it("has the keys and placeholders of English", () => {
    expect(listPlaceholders(locale)).toEqual(listPlaceholders("en"));
  });

  it("has enough entries for every test", () => {
    expect(splitList(content.operators)).toHaveLength(3);
    expect(phrases.length).toBeGreaterThanOrEqual(6);
    expect(words.length).toBeGreaterThanOrEqual(14);
  });

  it("speaks in its own script", () => {
    const spokenText = listTexts(locale)
      .filter(([key]) => /Prompt$|^(greeting|operators|phrases|words)$/.test(key))
      .map(([, text]) => text.replace(/\{\w+\}/g, ""))
      .join("");

    expect(listForeignLetters(spokenText, locale)).toEqual([]);
  });

  it("shares no phrase with another language", () => {
    const otherPhrases = LOCALE_TAGS.filter((tag) => tag !== locale).flatMap((tag) =>
      splitList(getCallContent(tag).phrases),
    );

    expect(phrases.filter((phrase) => otherPhrases.includes(phrase))).toEqual([]);
  });

  it("has no number in a phrase or pool word", () => {
    const terms = parseReply([...phrases, ...words], getLexicon(locale));

    expect(terms.filter((term) => term.kind === "number")).toEqual([]);
  });

  it("passes each phrase when it is repeated", () => {
    expect(
      phrases.filter(
        (phrase) => gradeAnswer({ type: "repeat", phrase }, [phrase], locale) !== "correct",
      ),
    ).toEqual([]);
  });

  it("recognizes each pool word as itself only", () => {
    const lexicon = getLexicon(locale);

    const recalls = words.map((word) => [
      ...findRecalledWords(words, parseReply([word], lexicon), lexicon).recalledWords,
    ]);

    expect(recalls).toEqual([...new Set(words)].map((word) => [word]));
  });
});
