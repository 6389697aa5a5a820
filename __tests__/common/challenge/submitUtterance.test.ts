import { advanceAfterCorrect } from "@wakeline/common/challenge/advanceTest";
import { MAX_UTTERANCE_COUNT } from "@wakeline/common/challenge/limits";
import { createSeededRandom } from "@wakeline/common/challenge/random";
import { startTest } from "@wakeline/common/challenge/startTest";
import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";
import { type TestProgress, testProgressSchema } from "@wakeline/common/challenge/TestProgress";
import { TEST_TYPES, type TestType } from "@wakeline/common/challenge/testTypes";
import fc from "fast-check";

const SUM = { type: "math", leftOperand: 6, operator: "*", rightOperand: 9 } as const;
const WORDS = ["river", "lemon", "table"];

function buildProgress(testType: TestType, overrides: Partial<TestProgress> = {}): TestProgress {
  const getFloat = createSeededRandom(1);
  return {
    ...startTest({ testType, difficulty: "standard", locale: "en", getFloat }),
    ...overrides,
  };
}

function submitAll(progress: TestProgress, utterances: string[]) {
  return utterances.reduce(
    (current, utterance) => submitUtterance(current, utterance, "en").progress,
    progress,
  );
}

describe("math", () => {
  const progress = buildProgress("math", { challenge: SUM });

  it("passes on the answer", () => {
    expect(submitUtterance(progress, "54", "en")).toMatchObject({
      grade: "correct",
      isPassed: true,
    });
  });

  it.each([
    ["54", "correctAnswer"],
    ["55", "incorrectAnswer"],
    ["fifty", "incompleteAnswer"],
    ["mmm yeah", "vagueReply"],
    ["I don't know", "vagueReply"],
    ["five more minutes", "snoozeRequest"],
    ["leave me alone", "snoozeRequest"],
    ["I'm up, I'm up", "awakeClaim"],
    ["end the call", "awakeClaim"],
    ["", "noInput"],
    ["Thanks for watching!", "noInput"],
    ["[snoring]", "noInput"],
  ])("responds to %j with the cue %s", (utterance, expectedCue) =>
    expect(submitUtterance(progress, utterance, "en").cue).toBe(expectedCue),
  );

  it("keeps an incomplete utterance", () => {
    expect(submitAll(progress, ["fifty"]).utterances).toEqual(["fifty"]);
  });

  it("does not keep silence", () => {
    expect(submitAll(progress, [" "])).toEqual(progress);
  });

  it("clears the utterances after an incorrect one", () => {
    expect(submitAll(progress, ["fifty", "five"]).utterances).toEqual([]);
  });

  it("no longer accepts the old answer after an incorrect one", () => {
    expect(submitUtterance(submitAll(progress, ["55"]), "54", "en").isPassed).toBe(false);
  });

  it("accepts the answer after any number of vague replies", () => {
    const vagueReplies = Array.from({ length: MAX_UTTERANCE_COUNT }, () => "hmm");

    expect(submitUtterance(submitAll(progress, vagueReplies), "54", "en").isPassed).toBe(true);
  });
});

it("continues a countback from serialized progress", () => {
  const progress = buildProgress("countback", {
    challenge: { type: "countback", start: 60, step: 3 },
  });
  const json = JSON.stringify(submitAll(progress, ["57 54"]));

  const result = submitUtterance(testProgressSchema.parse(JSON.parse(json)), "51 48 45", "en");

  expect(result.isPassed).toBe(true);
});

it.each([
  [["what", "why"], false],
  [["to help"], true],
])("after %j, passes a reason with one more word: %s", (utterances, isPassed) => {
  const progress = submitAll(buildProgress("reason"), utterances);

  expect(submitUtterance(progress, "mom", "en").isPassed).toBe(isPassed);
});

describe("three words", () => {
  const progress = buildProgress("threeWords", {
    challenge: { type: "threeWords", words: WORDS },
    interimSum: SUM,
  });

  it("does not accept the words before the sum", () => {
    expect(submitUtterance(progress, WORDS.join(" "), "en").grade).toBe("incomplete");
  });

  it("is not passed by the sum", () => {
    expect(submitUtterance(progress, "54", "en")).toMatchObject({
      grade: "correct",
      isPassed: false,
    });
  });

  it("is passed by the words after the sum", () => {
    expect(submitUtterance(submitAll(progress, ["54"]), WORDS.join(" "), "en").isPassed).toBe(true);
  });

  it("keeps the words after a wrong sum", () => {
    expect(submitAll(progress, ["55"]).challenge).toEqual(progress.challenge);
  });

  it("keeps the words after two failed recalls", () => {
    expect(submitAll(progress, ["54", "I forgot", "I forgot"]).challenge).toEqual(
      progress.challenge,
    );
  });

  it.each(WORDS)("starts over without %j after three failed recalls", (word) => {
    expect(submitAll(progress, ["54", "I forgot", "I forgot", "I forgot"])).toMatchObject({
      challenge: { words: expect.not.arrayContaining([word]) },
      interimSum: { type: "math" },
      isMemorizing: true,
    });
  });

  it("predicts the step after a correct answer", () => {
    expect(submitUtterance(submitAll(progress, ["fifty"]), "four", "en")).toMatchObject(
      advanceAfterCorrect(progress),
    );
  });
});

describe.each(TEST_TYPES)("any %s conversation", (testType) => {
  const replies = fc.constantFrom("hmm", "12", "I forgot", "", "x".repeat(600));
  const conversations = fc.array(replies, { maxLength: 40, size: "max" });
  const options = { seed: 1, numRuns: 15 };

  it("keeps the progress valid", () => {
    fc.assert(
      fc.property(
        conversations,
        (utterances) =>
          testProgressSchema.safeParse(submitAll(buildProgress(testType), utterances)).success,
      ),
      options,
    );
  });

  it("is deterministic", () => {
    const progress = buildProgress(testType);
    fc.assert(
      fc.property(conversations, (utterances) => {
        expect(submitAll(progress, utterances)).toEqual(submitAll(progress, utterances));
      }),
      options,
    );
  });
});
