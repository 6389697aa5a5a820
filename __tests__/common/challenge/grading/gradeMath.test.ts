import type { MathChallenge } from "@wakeline/common/challenge/Challenge";
import { gradeAnswer } from "@wakeline/common/challenge/gradeAnswer";

function buildSum(
  leftOperand: number,
  operator: MathChallenge["operator"],
  rightOperand: number,
): MathChallenge {
  return { type: "math", leftOperand, operator, rightOperand };
}

describe("28 + 29", () => {
  const gradeReply = (...utterances: string[]) =>
    gradeAnswer(buildSum(28, "+", 29), utterances, "en");

  it.each([
    "57",
    " 57! ",
    "- 57.",
    "57?",
    "057",
    "57.0",
    "$57",
    "57th",
    "=57",
    "５７",
    "٥٧",
    "Fifty-Seven",
    "FIFTY SEVEN",
    "fiftyseven",
    "fifty 7",
    "50 7",
    "fifty, seven",
    "fifty... um... seven",
  ])("reads %j as the answer", (reply) => expect(gradeReply(reply)).toBe("correct"));

  it.each([
    "ummmm 57",
    "it's 57 I guess",
    "is it 57",
    "57, now leave me alone",
    "ugh okay fine fifty seven",
    "I don't know, 57?",
    "not sure but 57",
    "57 isn't it",
    "one second, 57",
    "57, that's an easy one",
    "57 and give me five more minutes",
    "57 57 57",
    "57. Thanks for watching!",
  ])("finds the answer in %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

  it.each([
    "47 no 57",
    "56, sorry, I mean 57",
    "fifty six no wait fifty seven",
    "57 not 47",
    "not 55, not 56, 57",
  ])("accepts the correction %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

  it.each([
    "28 plus 29 is 57",
    "28+29=57",
    "57 is 28 and 29",
    "29 and 28, 57",
    "twenty eight, twenty nine, fifty seven",
  ])("ignores the operands in %j", (reply) => expect(gradeReply(reply)).toBe("correct"));

  it.each([
    "58",
    "75",
    "seven",
    "157",
    "570",
    "5.7",
    "57.5",
    "-57",
    "1,057",
    "a hundred and fifty seven",
    "one fifty seven",
    "two hundred fifty seven",
    "three hundred and fifty seven",
    "one thousand fifty seven",
    "fifty seven hundred",
    "57 no 58",
    "fifty seven no wait eight",
  ])("rejects the other number in %j", (reply) => expect(gradeReply(reply)).toBe("incorrect"));

  it.each(["55 56 57", "47 or 67 or 57", "55 no 56 no 57", "55,56,57"])(
    "rejects the three guesses %j",
    (reply) => expect(gradeReply(reply)).toBe("incorrect"),
  );

  it.each([
    "",
    "...",
    "hmm let me think",
    "28 plus 29",
    "28",
    "it isn't 57",
    "can't be 57",
    "minus 57",
    "fifty seven point five",
    "57 minutes",
    "ten more minutes",
    "just one sec",
    "oh that's a hard one",
    "constructor",
  ])("finds no guess in %j", (reply) => expect(gradeReply(reply)).toBe("incomplete"));

  it("waits after the tens of the answer", () => {
    expect(gradeReply("fifty")).toBe("incomplete");
  });

  it.each([
    ["fifty", "seven"],
    ["50", "7"],
    ["fifty", "fifty seven"],
    ["28 plus", "29 is 57"],
    ["five more minutes", "57"],
    ["I would rather not", "57"],
    ["57", "more or less"],
  ])("accepts %j followed by %j", (first, second) =>
    expect(gradeReply(first, second)).toBe("correct"),
  );
});

it("rejects a longer number that starts with the answer", () => {
  expect(gradeAnswer(buildSum(5, "*", 8), ["forty five"], "en")).toBe("incorrect");
});

it.each([
  ["12 minus 6", "incomplete"],
  ["12-6", "incomplete"],
  ["12 minus 6 is 6", "correct"],
  ["six", "correct"],
])("grades %j as %s when an operand equals the answer", (reply, expectedGrade) =>
  expect(gradeAnswer(buildSum(12, "-", 6), [reply], "en")).toBe(expectedGrade),
);

it.each(["30+6", "thirty plus six", "30 and 6"])(
  "does not read the restated sum %j as 36",
  (reply) => {
    expect(gradeAnswer(buildSum(30, "+", 6), [reply], "en")).toBe("incomplete");
  },
);

it.each([
  ["won", 1],
  ["Too.", 2],
  ["um ate", 8],
  ["IX", 9],
  ["XXIV", 24],
  ["twenty for", 24],
  ["sixty to", 62],
])("reads the whole reply %j as %i", (reply, answer) =>
  expect(gradeAnswer(buildSum(answer + 11, "-", 11), [reply], "en")).toBe("correct"),
);

it.each([
  ["I want to sleep", 2],
  ["I ate already", 8],
  ["I am up", 1],
  ["what for", 4],
])("does not read the sentence %j as %i", (reply, answer) =>
  expect(gradeAnswer(buildSum(answer + 11, "-", 11), [reply], "en")).toBe("incomplete"),
);

describe("28 + 29 in other languages", () => {
  it.each([
    ["ar", "سبعه وخمسين"],
    ["ar", "سَبْعَة وَخَمْسُون"],
    ["fa", "ميشه پنجاه و هفت"],
    ["ur", "ستاون"],
    ["hi", "मुझे लगता है सत्तावन"],
    ["hi", "fifty seven"],
    ["bn", "৫৭"],
    ["tr", "ELLİ YEDİ"],
    ["tr", "bir dakika elli yedi"],
    ["tr", "57'dir"],
    ["de", "sieben und fünfzig"],
    ["de", "siebenundfuenfzig"],
    ["fr", "euh, ça fait cinquante-sept"],
    ["es", "cincuenta y seis no cincuenta y siete"],
    ["pt-BR", "cinquenta e sete"],
    ["ru", "ну пятьдесят семь"],
    ["sr", "pedeset sedam"],
    ["sl", "sedeminpetdeset"],
    ["uz", "ellik yetti"],
    ["eu", "berrogeita hamazazpi"],
    ["ml", "അമ്പത്തിയേഴ്"],
    ["zh-Hans", "等一下，应该是五十七吧"],
    ["zh-Hans", "五十七，一定是"],
    ["ja", "えっと、57です"],
    ["ja", "ごじゅうなな"],
    ["ko", "오십칠입니다"],
    ["ko", "57이요"],
    ["th", "ห้าสิบเจ็ดครับ"],
    ["my", "၅၇"],
    ["ps", "۵۷"],
  ])("accepts %s %j", (locale, reply) => {
    expect(gradeAnswer(buildSum(28, "+", 29), [reply], locale)).toBe("correct");
  });

  it.each([
    ["es", "cincuenta", "y siete"],
    ["zh-Hans", "五十", "五十七"],
    ["id", "lima puluh", "tujuh"],
    ["ar", "سبعة", "وخمسون"],
  ])("accepts %s %j followed by %j", (locale, first, second) =>
    expect(gradeAnswer(buildSum(28, "+", 29), [first, second], locale)).toBe("correct"),
  );

  it.each([
    ["tr", "57 değil"],
    ["ja", "57じゃない"],
    ["zh-Hans", "不是五十七"],
    ["de", "nicht 57"],
    ["zh-Hans", "再睡五分钟"],
    ["sw", "dakika tano"],
    ["fr", "c'est un cauchemar"],
  ])("finds no guess in %s %j", (locale, reply) =>
    expect(gradeAnswer(buildSum(28, "+", 29), [reply], locale)).toBe("incomplete"),
  );
});
