import { getRecordingName } from "@wakeline/common/callers/getRecordingName";

describe("getRecordingName", () => {
  it("joins the caller, the cue and the index in lowercase snake case", () => {
    expect(getRecordingName("fajrGentle", "noInput", 2)).toBe("fajr_gentle_no_input_2");
  });
});
