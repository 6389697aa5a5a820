import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";
import { getLexicon } from "@wakeline/common/challenge/parsing/getLexicon";
import fc from "fast-check";

describe("from 85 in sevens", () => {
  const gradeReply = (...utterances: string[]) =>
    gradeAnswer({ type: "countback", start: 85, step: 7 }, utterances, "en");

  it.each([
    "78 71 64 57 50",
    "85, 78, 71, 64, 57, 50.",
    "seventy-eight, seventy-one, sixty-four, fifty-seven, fifty",
    "78 seventy one 64 fifty 7 50",
    "seventy ate 71 sixty for 57 50",
    "78 uh 71 and then 64 hmm 57 and 50",
  ])("accepts %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

  it.each([
    "7871645750",
    "857871645750",
    "787-164-5750",
    "(787) 164-5750",
    "78,71,64,57,50",
    "7,871 64:57 50",
    "78.71 64.57 50",
    "70 8 70 1 60 4 50 7 50",
    "7 8 7 1 6 4 5 7 5 0",
  ])("accepts the joined or split numbers %j", (reply) =>
    expect(gradeReply(reply)).toBe("correct"),
  );

  it.each([
    "78 78 71 64 57 50",
    "78 seventy, seventy one 64 57 50",
    "78 71, 85 78 71 64 57 50",
    "78 72 no 71 64 57 50",
    "78 71 sixty five, sorry, sixty four 57 50",
  ])("accepts the repetition or correction in %j", (reply) =>
    expect(gradeReply(reply)).toBe("correct"),
  );

  it.each([
    "85 minus 7 is 78, minus seven 71, 64, 57, 50",
    "78 71 the next one is 64 57 50",
    "78 one sec 71 64 57 50",
    "78 71 next one sixty four 57 50",
  ])("ignores the thinking aloud in %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

  it.each(["78 71 64 57 50 43 36", "787164575043"])("accepts the further steps in %j", (reply) => {
    expect(gradeReply(reply)).toBe("correct");
  });

  it.each([
    [["78", "71", "64", "57", "50"]],
    [["78 71 sixty", "four", "57 50"]],
    [["78 71", "where was I", "71 64 57 50"]],
  ])("continues across the turns %j", (utterances) =>
    expect(gradeReply(...utterances)).toBe("correct"),
  );

  it.each(["", "okay", "85", "78", "78 71 sixty", "78 71 64 57", "five more minutes"])(
    "waits after %j",
    (reply) => expect(gradeReply(reply)).toBe("incomplete"),
  );

  it.each([
    "79",
    "50",
    "78 64 57 50 43",
    "78 71 65 57 50",
    "50 57 64 71 78",
    "82 79 76 73 70",
    "78 71 64 57 fifty one",
    "78 71 64 57 500",
    "78 77 76 75 74 73 72 71 64 57 50",
  ])("rejects %j", (reply) => expect(gradeReply(reply)).toBe("incorrect"));
});

it.each([
  ["en", 100, "one hundred ninety seven ninety four ninety one eighty eight eighty five"],
  ["zh-Hans", 53, "五十四十七四十四四十一三十八"],
  ["id", 53, "lima puluh empat puluh tujuh empat puluh empat empat puluh satu tiga puluh delapan"],
  ["fr", 83, "quatre-vingts soixante-dix-sept soixante-quatorze soixante et onze soixante-huit"],
  ["ar", 53, "٥٠، ٤٧، ٤٤، ٤١، ٣٨"],
  ["ar", 53, "خمسون سبعة وأربعون أربعة وأربعون واحد وأربعون ثمانية وثلاثون"],
])("finds the boundaries between numbers in %s", (locale, start, reply) => {
  expect(gradeAnswer({ type: "countback", start, step: 3 }, [reply], locale)).toBe("correct");
});

describe.each(["en", "fr", "id", "ar", "zh-Hans"])("number words in %s", (locale) => {
  const spell = (value: number) => getLexicon(locale).listNumberForms(value)[0];

  it("pass only when no step is wrong", () => {
    const counts = fc.record({
      start: fc.integer({ min: 50, max: 100 }),
      step: fc.constantFrom(3 as const, 7 as const),
      errorIndex: fc.nat(4),
      error: fc.integer({ min: -1, max: 1 }),
    });

    fc.assert(
      fc.property(counts, ({ start, step, errorIndex, error }) => {
        const reply = [0, 1, 2, 3, 4]
          .map((index) => spell(start - (index + 1) * step + (index === errorIndex ? error : 0)))
          .join(" ");

        expect(gradeAnswer({ type: "countback", start, step }, [reply], locale) === "correct").toBe(
          error === 0,
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});
