import { loadCallerLines } from "@wakeline/common/callers/loadCallerLines";
import { RECORDED_LINES } from "@wakeline/common/callers/recordedLines";

describe("loadCallerLines", () => {
  it("loads the recorded lines for English", async () => {
    expect(await loadCallerLines("en")).toEqual(RECORDED_LINES);
  });

  it("resolves with null for a locale without lines", async () => {
    expect(await loadCallerLines("tlh")).toBeNull();
  });
});
