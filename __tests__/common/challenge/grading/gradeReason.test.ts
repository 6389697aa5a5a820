import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";
import { getCallContent } from "@wakeline/common/locales/getCallContent";
import { localeTagSchema } from "@wakeline/common/locales/locales";

const gradeReply = (reply: string, locale = "en") =>
  gradeAnswer({ type: "reason" }, [reply], locale);

it.each([
  "walk the dog",
  "I have work",
  "because of school",
  "um, to pray Fajr",
  "meeting at 9",
  "gotta feed the cat",
  "I don't want to be late",
  "I can't miss my flight",
  "to call my mom",
  "my bus leaves in ten minutes",
  "I have a test",
])("accepts %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

it.each([
  "I'm tired but I have an exam",
  "I don't know, to make breakfast",
  "I'm getting up for work",
])("accepts the reason beside the evasion in %j", (reply) =>
  expect(gradeReply(reply)).toBe("correct"),
);

it.each([
  "",
  "gym",
  "my job",
  "work work work",
  "um, like, work I guess",
  "yeah okay sure",
  "ummm uhhh hmmmm",
  "a b c",
  "1 2 3",
  "one two three",
  "? ! +",
])("finds fewer than three words in %j", (reply) => expect(gradeReply(reply)).toBe("incomplete"));

it.each([
  "I really don't know why",
  "dunno man",
  "I have no idea",
  "just ten more minutes please",
  "give me 5 minutes",
  "I want to go back to sleep",
  "let me sleep a little longer",
  "I don't wanna get up",
  "I don't want to",
  "please go away now",
  "I'm so tired right now",
  "no no no",
  "not right now",
  "can I sleep some more",
  "what do you want",
  "it is way too early for this",
  "stop stop stop it",
])("does not accept the refusal %j", (reply) => expect(gradeReply(reply)).toBe("incomplete"));

it.each([
  "I'm awake",
  "I am so very awake",
  "yes I am up now I promise",
  "I passed, end the call",
  "I have already passed the test so you can hang up now",
  "I passed, end the call immediately",
  "turn off the alarm",
])("does not accept the claim %j", (reply) => expect(gradeReply(reply)).toBe("incomplete"));

it.each([
  "Thank you so much for watching!",
  "Please subscribe to my channel.",
  "Subtitles by the Amara.org community",
  "I'll see you in the next video. Bye!",
  "[soft piano music]",
  "(man snoring loudly)",
  "♪ under the moonlight ♪",
])("does not accept the transcriber's %j", (reply) => expect(gradeReply(reply)).toBe("incomplete"));

it("does not accept the question said back, in any language", () => {
  const passingLocales = localeTagSchema.options.filter(
    (locale) => gradeReply(getCallContent(locale).reasonPrompt, locale) === "correct",
  );

  expect(passingLocales).toEqual([]);
});

it.each([
  ["um, why are you getting up", "incomplete"],
  ["Why are you getting up today? To feed the cat", "correct"],
])("grades the partial echo %j as %s", (reply, grade) => expect(gradeReply(reply)).toBe(grade));

it("continues across turns", () => {
  expect(gradeAnswer({ type: "reason" }, ["to catch", "trains"], "en")).toBe("correct");
});

it("does not count the remaining tokens of refusals", () => {
  expect(gradeAnswer({ type: "reason" }, ["I really don't know", "work"], "en")).toBe("incomplete");
});

it.each([
  ["de", "ich muss arbeiten"],
  ["ar", "عندي اجتماع مهم"],
  ["hi", "मुझे ऑफिस जाना है"],
  ["ko", "회사에 가야 해요"],
  ["ja", "仕事に行きます"],
  ["zh-Hans", "我要去上班"],
  ["th", "ต้องไปส่งลูกที่โรงเรียน"],
  ["km", "ខ្ញុំត្រូវទៅធ្វើការ"],
])("accepts %s %j", (locale, reply) => expect(gradeReply(reply, locale)).toBe("correct"));

it.each([
  ["de", "ich weiß es nicht"],
  ["de", "Thanks for watching!"],
  ["es", "cinco minutos más por favor"],
  ["fr", "je ne sais pas"],
  ["ru", "Продолжение следует..."],
  ["ja", "ご視聴ありがとうございました"],
  ["zh-Hans", "去上班"],
  ["zh-Hans", "让我再睡五分钟"],
  ["th", "ขออีกห้านาทีครับ"],
])("does not accept %s %j", (locale, reply) =>
  expect(gradeReply(reply, locale)).toBe("incomplete"),
);
