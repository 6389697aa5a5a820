import { computeAnswer } from "@wakeline/common/challenge/arithmetic";
import { type Challenge, challengeSchema } from "@wakeline/common/challenge/Challenge";
import { generateChallenge } from "@wakeline/common/challenge/generateChallenge";
import { generateMathChallenge } from "@wakeline/common/challenge/generateMathChallenge";
import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";
import { createSeededRandom } from "@wakeline/common/challenge/random";
import { DIFFICULTIES, TEST_TYPES } from "@wakeline/common/challenge/testTypes";
import { splitList } from "@wakeline/common/locales/CallContent";
import { getCallContent } from "@wakeline/common/locales/getCallContent";
import { LOCALE_TAGS, type LocaleTag } from "@wakeline/common/locales/locales";

function getCorrectReply(challenge: Challenge, locale: LocaleTag) {
  switch (challenge.type) {
    case "math":
      return String(computeAnswer(challenge));
    case "repeat":
      return challenge.phrase;
    case "countback":
      return [1, 2, 3, 4, 5].map((count) => challenge.start - count * challenge.step).join(" ");
    case "reason":
      return splitList(getCallContent(locale).phrases)[0] ?? "";
    case "threeWords":
      return challenge.words.join(" ");
  }
}

describe.each(LOCALE_TAGS)("in %s", (locale) => {
  const getFloat = createSeededRandom(LOCALE_TAGS.indexOf(locale));
  const challenges = TEST_TYPES.map((testType) =>
    generateChallenge({ testType, difficulty: "standard", locale, getFloat }),
  );

  it("generates challenges that the server accepts", () => {
    expect(challenges.map((challenge) => challengeSchema.parse(challenge))).toEqual(challenges);
  });

  it("passes each challenge on its own answer", () => {
    const failedChallenges = challenges.filter(
      (challenge) =>
        gradeAnswer(challenge, [getCorrectReply(challenge, locale)], locale) !== "correct",
    );

    expect(failedChallenges).toEqual([]);
  });

  it("passes no challenge on filler, refusals, claims or stock phrases", () => {
    const { fillers, refusals, snoozeRequests, awakeClaims, stockPhrases } = getCallContent(locale);
    const replies = [fillers, refusals, snoozeRequests, awakeClaims, stockPhrases]
      .map(splitList)
      .flatMap((phrases) => [...phrases, phrases.slice(0, 10).join(", ")]);

    const passingReplies = replies.filter((reply) =>
      challenges.some((challenge) => gradeAnswer(challenge, [reply], locale) === "correct"),
    );

    expect(passingReplies).toEqual([]);
  });
});

it.each(DIFFICULTIES)("keeps every %s answer from 11 to 99", (difficulty) => {
  const getFloat = createSeededRandom(1);

  const answers = Array.from({ length: 5000 }, () =>
    computeAnswer(generateMathChallenge(difficulty, getFloat)),
  );

  expect(answers.filter((answer) => answer < 11 || answer > 99)).toEqual([]);
});

it("picks three different words from a constant random source", () => {
  const challenge = generateChallenge({
    testType: "threeWords",
    difficulty: "gentle",
    locale: "en",
    getFloat: () => 0,
  });

  expect(challenge).toEqual({ type: "threeWords", words: ["river", "candle", "tiger"] });
});
