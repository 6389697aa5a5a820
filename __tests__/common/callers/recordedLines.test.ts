import { CALLER_IDS, type CallerId, FAJR_CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { type Cue, CUES } from "@wakeline/common/callers/cues";
import { RECORDED_LINES } from "@wakeline/common/callers/recordedLines";

function listLines(callerIds: readonly CallerId[], cues: readonly Cue[] = CUES) {
  return callerIds.flatMap((callerId) => cues.flatMap((cue) => RECORDED_LINES[callerId][cue]));
}

describe("recorded lines", () => {
  it.each(CALLER_IDS)("give %s an alternative line for every cue", (callerId) => {
    expect(CUES.filter((cue) => RECORDED_LINES[callerId][cue].length < 2)).toEqual([]);
  });

  it("are all different", () => {
    const lines = listLines(CALLER_IDS);

    expect(lines.filter((line, index) => lines.indexOf(line) !== index)).toEqual([]);
  });

  it("have at most 20 words", () => {
    expect(listLines(CALLER_IDS).filter((line) => line.split(" ").length > 20)).toEqual([]);
  });

  it("contain no variable, digit or symbol", () => {
    expect(listLines(CALLER_IDS).filter((line) => /[^a-z ,.!?']/i.test(line))).toEqual([]);
  });

  it.each([
    ["correctAnswer", /\b(right|correct)\b/i],
    ["incorrectAnswer", /\b(wrong|incorrect|not (the )?(right|correct))\b/i],
  ] as const)("state the grade for %s", (cue, pattern) => {
    expect(listLines(CALLER_IDS, [cue]).filter((line) => !pattern.test(line))).toEqual([]);
  });
});

describe("recorded lines of the Fajr callers", () => {
  it.each([
    ["scripture", /\b(qur'?an|surah?|ayah?|verse|hadith|prophet|messenger)\b/i],
    [
      "a religious formula",
      /allah|illah|akbar|salaa?m|\b(god|lord|amee?n|bless\w*)\b|peace be|better than sleep/i,
    ],
    ["mockery", /\b(lazy|sleepyhead|pathetic|useless|weak|silly|stupid|fool\w*|loser|joke)\b/i],
    [
      "guilt or a threat",
      /\b(sin|sinner|shame\w*|ashamed|hell|punish\w*|devil|satan|hypocrite)\b/i,
    ],
    ["a word that is wrong at suhoor time", /\b(fajr|dawn|sunrise|adhan|pray\w*)\b/i],
  ])("never contain %s", (_, pattern) => {
    expect(listLines(FAJR_CALLER_IDS).filter((line) => pattern.test(line))).toEqual([]);
  });
});
