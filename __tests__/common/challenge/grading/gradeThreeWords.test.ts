import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";

const gradeReply = (...utterances: string[]) =>
  gradeAnswer({ type: "threeWords", words: ["rocket", "lemon", "butterfly"] }, utterances, "en");

it.each([
  "rocket lemon butterfly",
  "BUTTERFLY,ROCKET,LEMON",
  "rockets, lemons and butterflies",
  "rocket's lemon butter fly",
  "I think the words were a lemon, a rocket and, um, butterfly",
  "rocket, melon, no, lemon, butterfly",
  "not sure, rocket lemon butterfly?",
])("accepts %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

it("continues across turns", () => {
  expect(gradeReply("lemon", "hold on", "butterfly", "rocket")).toBe("correct");
});

it.each([
  "",
  "lemon",
  "lemon lemon lemon",
  "rocket, lemon and what was the last one",
  "rocket, lemon and, gosh, hang on",
  "let me sleep",
])("waits after %j", (reply) => expect(gradeReply(reply)).toBe("incomplete"));

it.each(["pocket lemon butterfly", "rocket lemonade butterfly", "cat dog fish"])(
  "rejects the wrong word in %j",
  (reply) => {
    expect(gradeReply(reply)).toBe("incorrect");
  },
);

it.each(["I forgot", "rocket and I can't remember"])("counts %j as a failed recall", (reply) => {
  expect(gradeReply(reply)).toBe("incorrect");
});

it("rejects a recital of the word pool", () => {
  expect(gradeReply("river rocket candle lemon tiger butterfly")).toBe("incorrect");
});

it.each([
  ["it", ["fiume", "mela", "ombrello"], "mele, fiumi e l'ombrello"],
  ["ar", ["نهر", "قلم", "شمعة"], "القلم ونهر وشمعه"],
  ["ko", ["바다", "연필", "우산"], "바다랑 연필하고 우산이요"],
  ["ja", ["りんご", "時計", "パンダ"], "リンゴとパンダと時計です"],
])("accepts inflected words in %s", (locale, words, reply) => {
  expect(gradeAnswer({ type: "threeWords", words }, [reply], locale)).toBe("correct");
});
