import { FAJR_CALLER_IDS, STANDARD_CALLER_IDS } from "@wakeline/common/callers/callerIds";
import { TEST_TYPES } from "@wakeline/common/challenge/testTypes";

import type { Alarm } from "../../../../src/models/Alarm";
import type { Morning } from "../../../../src/models/Morning";
import { startRing } from "../../../../test/wake/createReducerDriver";

function collectChoices(alarm: Partial<Alarm>, lastMorning: Morning | null = null) {
  const tests = Array.from(
    { length: 100 },
    (_, seed) => startRing(alarm, { seed, lastMorning }).state.session!.test!,
  );
  return {
    callerIds: new Set(tests.map(({ callerId }) => callerId)),
    testTypes: new Set(tests.map(({ progress }) => progress.challenge.type)),
  };
}

function finishMorning(alarm: Partial<Alarm>) {
  const driver = startRing(alarm);
  driver.passSession();
  return driver.state.result!.morning;
}

it("picks a random caller from the six standard callers", () => {
  expect(collectChoices({ callerId: "random" }).callerIds).toEqual(new Set(STANDARD_CALLER_IDS));
});

it.each(["random", "sergeant"] as const)(
  "uses only Fajr callers for a Fajr alarm set to %s",
  (callerId) => {
    expect(collectChoices({ callerId, isFajr: true }).callerIds).toEqual(new Set(FAJR_CALLER_IDS));
  },
);

it("keeps the chosen Fajr caller", () => {
  expect(collectChoices({ callerId: "fajrFirm", isFajr: true }).callerIds).toEqual(
    new Set(["fajrFirm"]),
  );
});

it("does not repeat the previous Morning's caller at random", () => {
  const { callerIds } = collectChoices({ callerId: "random" }, finishMorning({ callerId: "boss" }));

  expect(callerIds).not.toContain("boss");
});

it("picks the caller's choice from every test but the previous Morning's", () => {
  const { testTypes } = collectChoices(
    { testType: "callerChoice" },
    finishMorning({ testType: "reason" }),
  );

  expect(testTypes).toEqual(new Set(TEST_TYPES.filter((testType) => testType !== "reason")));
});
