import { CALLER_IDS, FAJR_CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { CALLERS } from "@wakeline/common/callers/callers";

describe("CALLERS", () => {
  it("lists each caller under its own id", () => {
    expect(CALLER_IDS.map((callerId) => CALLERS[callerId].id)).toEqual(CALLER_IDS);
  });

  it("marks exactly the Fajr callers", () => {
    expect(CALLER_IDS.filter((callerId) => CALLERS[callerId].fajr)).toEqual(FAJR_CALLER_IDS);
  });
});
