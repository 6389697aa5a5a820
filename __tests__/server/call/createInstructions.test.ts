import { CALLER_IDS, FAJR_CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { CALLERS } from "@wakeline/common/callers/callers";

import { createInstructions } from "../../../server/src/call/createInstructions";

it.each(CALLER_IDS)("describes the character of %s", (callerId) => {
  expect(createInstructions(callerId, "en")).toContain(CALLERS[callerId].style);
});

it.each(FAJR_CALLER_IDS)("tells %s never to mock or recite", (callerId) => {
  expect(createInstructions(callerId, "en")).toMatch(/never mock.*Never recite/s);
});

it("names the language of the call", () => {
  expect(createInstructions("coach", "de")).toContain("German (Deutsch)");
});
