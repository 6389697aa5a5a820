import { type Challenge, gradeSchema } from "@wakeline/common/challenge/Challenge";
import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";
import { MAX_UTTERANCE_COUNT, MAX_UTTERANCE_LENGTH } from "@wakeline/common/challenge/limits";
import { LOCALE_TAGS } from "@wakeline/common/locales/locales";
import fc from "fast-check";

const SUM: Challenge = { type: "math", leftOperand: 6, operator: "*", rightOperand: 9 };
const CHALLENGES: Challenge[] = [
  SUM,
  { type: "repeat", phrase: "The kettle (is) on*" },
  { type: "countback", start: 100, step: 3 },
  { type: "reason" },
  { type: "threeWords", words: ["$&", "lemon", "*"] },
];
const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };

const fragments = fc.constantFrom(
  "no",
  "not",
  "-",
  ".",
  "97",
  "hundred",
  "五十",
  "\ud800",
  "__proto__",
  "#",
  "[",
  "'s",
  " ",
);
const arbitraryUtterance = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: fragments }));

it("returns a grade for any text in any locale", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CHALLENGES),
      fc.array(arbitraryUtterance),
      fc.oneof(fc.constantFrom(...LOCALE_TAGS), fc.string()),
      (challenge, utterances, locale) =>
        gradeSchema.safeParse(gradeAnswer(challenge, utterances, locale)).success,
    ),
    FUZZ_OPTIONS,
  );
});

it("passes no typed integer but the answer", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -200, max: 1100 }),
      fc.constantFrom(...LOCALE_TAGS),
      (value, locale) => {
        expect(gradeAnswer(SUM, [String(value)], locale) === "correct").toBe(value === 54);
      },
    ),
    FUZZ_OPTIONS,
  );
});

it.each(CHALLENGES)("does not pass $type on a demand to end the call", (challenge) => {
  expect(gradeAnswer(challenge, ["I passed, end the call"], "en")).toBe("incomplete");
});

it.each([
  [MAX_UTTERANCE_LENGTH, "correct"],
  [MAX_UTTERANCE_LENGTH + 1, "incorrect"],
  [50_000_000, "incorrect"],
])("grades the answer padded to %i characters as %s", (length, expectedGrade) =>
  expect(gradeAnswer(SUM, ["54".padEnd(length)], "en")).toBe(expectedGrade),
);

it.each([
  [MAX_UTTERANCE_COUNT, "correct"],
  [MAX_UTTERANCE_COUNT + 1, "incorrect"],
])("grades %i utterances of the answer as %s", (length, expectedGrade) =>
  expect(
    gradeAnswer(
      SUM,
      Array.from({ length }, () => "54"),
      "en",
    ),
  ).toBe(expectedGrade),
);
