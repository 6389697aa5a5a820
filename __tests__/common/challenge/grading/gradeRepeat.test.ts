import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";

const PHRASE = "I will not stay in bed when the sun is up";

const gradeReply = (...utterances: string[]) =>
  gradeAnswer({ type: "repeat", phrase: PHRASE }, utterances, "en");

it.each([
  "I WILL NOT STAY IN BED WHEN THE SUN IS UP",
  "  i will not stay in bed,  when the sun is up!! ",
  "I won't stay in bed when the sun's up",
  "I’ll not stay in bed when the sun is up",
  "i wont stay in bed when the sun is up",
])("accepts the spelling %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

it.each([
  "okay fine I will not uh stay in bed when the ummm sun is up",
  "I will not stay in in bed when the sun is up",
  "I will not say, I will not stay in bed when the sun is up",
])("accepts the hesitation in %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

it("continues across turns", () => {
  expect(gradeReply("I will not stay in bed", "when the sun is up")).toBe("correct");
});

it.each(["", "hmm", "I will not stay", "let me sleep", "what did you say"])(
  "waits after %j",
  (reply) => {
    expect(gradeReply(reply)).toBe("incomplete");
  },
);

it.each([
  "I will stay in bed when the sun is up",
  "I will not stay in my bed when the sun is up",
  "when the sun is up I will not stay in bed today",
  "I will not stay in bed when the sun is upset",
  "I will not stay in bed when the moon is up",
])("rejects the changed words in %j", (reply) => expect(gradeReply(reply)).toBe("incorrect"));

it.each([
  ["en", "I like my tea so hot", "um I like my tea so hot"],
  ["en", "I have two feet", "I have 2 feet"],
  ["en", "I leave in ten minutes", "I leave in 10 minutes"],
  ["tr", "Işık içeri giriyor", "IŞIK İÇERİ GİRİYOR"],
  ["ar", "أفتح النافذة", "افتح النافذه"],
  ["sr", "Птице певају у башти", "ptice pevaju u basti"],
  ["ko", "작은 걸음이 큰 변화를 만듭니다", "작은걸음이 큰변화를 만듭니다"],
  ["zh-Hans", "小鸟在花园里唱歌", "嗯，小鸟 在花园里 唱歌。"],
])("accepts the %s phrase %j as %j", (locale, phrase, reply) => {
  expect(gradeAnswer({ type: "repeat", phrase }, [reply], locale)).toBe("correct");
});

it("requires a filler word that is part of the phrase", () => {
  expect(gradeAnswer({ type: "repeat", phrase: "I like my tea" }, ["I my tea"], "en")).toBe(
    "incorrect",
  );
});
