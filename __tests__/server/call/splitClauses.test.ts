import { Readable } from "node:stream";

import { splitClauses } from "../../../server/src/call/splitClauses";
import { collectItems } from "../../../test/server/collectItems";

it.each([
  ["Up now! Is it day? Yes.", ["Up now!", "Is it day?", "Yes."]],
  ["You slept 7.5 hours.", ["You slept 7.5 hours."]],
  [
    "Well, that took a rather long time, recruit.",
    ["Well, that took a rather long time,", "recruit."],
  ],
  ['He said "go." So go...', ['He said "go."', "So go..."]],
  ["起床了！快点。", ["起床了！", "快点。"]],
  ["هل استيقظت؟ هيا.", ["هل استيقظت؟", "هيا."]],
  ["उठो। सुबह हो गई।", ["उठो।", "सुबह हो गई।"]],
  ["**Rise** and shine! ☀️\n\n", ["Rise and shine!"]],
  ["<think>The sum is 47. Hide it.</think> Try again.", ["Try again."]],
  ["<think>The sum is 47. Hide", []],
  ["ก".repeat(200), ["ก".repeat(160), "ก".repeat(40)]],
])("splits %j, streamed by character", async (reply, expectedClauses) => {
  expect(await collectItems(splitClauses(Readable.from([...reply])))).toEqual(expectedClauses);
});

it("yields a sentence before the reply has ended", async () => {
  async function* streamUnfinishedReply() {
    yield "Good. Now";
    await new Promise(() => {});
  }

  expect((await splitClauses(streamUnfinishedReply()).next()).value).toBe("Good.");
});
