import { computeAccess } from "../../../../src/core/premium/access";
import { rebaseTrial } from "../../../../src/core/premium/rebaseTrial";
import { DAY_MS } from "../../../../src/core/time/units";
import type { ClockReading } from "../../../../src/models/ClockReading";

const INSTALLATION = { installId: "install-1", trialStartedAt: Date.parse("2027-01-11") };

function buildReading(wallDayCount: number, uptimeDayCount: number, bootId = "boot-1") {
  const epochMs = INSTALLATION.trialStartedAt + wallDayCount * DAY_MS;
  return { epochMs, bootId, monotonicMs: uptimeDayCount * DAY_MS };
}

function countTrialDaysLeft(readings: ClockReading[]) {
  let installation = INSTALLATION;
  let checkpoint = buildReading(0, 0);
  for (const reading of readings) {
    installation = rebaseTrial(installation, checkpoint, reading);
    checkpoint = reading;
  }
  return computeAccess(installation, null, checkpoint.epochMs).trialDaysLeft;
}

it.each([
  ["is set back", [buildReading(-30, 2)]],
  ["is set back across a reboot", [buildReading(1, 1), buildReading(-30, 1, "boot-2")]],
  ["is set forward and corrected", [buildReading(30, 1), buildReading(2, 2)]],
  [
    "restarts in 2000 and is corrected",
    [buildReading(-9_800, 0, "boot-2"), buildReading(2, 2, "boot-2")],
  ],
  ["runs while the phone is off", [buildReading(2, 0, "boot-2")]],
])("leaves 5 days after 2 days in which the clock %s", (_change, readings) => {
  expect(countTrialDaysLeft(readings)).toBe(5);
});

it("moves a start in the future to the present", () => {
  const now = buildReading(-30, 0);

  expect(rebaseTrial(INSTALLATION, now, now).trialStartedAt).toBe(now.epochMs);
});
