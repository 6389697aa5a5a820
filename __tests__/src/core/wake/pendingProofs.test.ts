import { DAY_MS, MINUTE_MS } from "../../../../src/core/time/units";
import { startRing } from "../../../../test/wake/createReducerDriver";

function scheduleProof() {
  const driver = startRing({ proofDelayMin: 5 });
  driver.passSession();
  return driver;
}

it.each([DAY_MS, -DAY_MS])(
  "keeps the delay through a clock change of %i ms and a reboot",
  (changeMs) => {
    const driver = scheduleProof();

    driver.context.nowMs += changeMs;
    driver.listOccurrences();
    driver.context.bootId = "boot-2";
    driver.listOccurrences();

    expect(driver.state.pendingProofs[0]?.dueAtMs).toBe(driver.context.nowMs + 5 * MINUTE_MS);
  },
);

it("keeps the delay when a rollback of the clock is first seen after a reboot", () => {
  const driver = scheduleProof();

  Object.assign(driver.context, { bootId: "boot-2", nowMs: driver.context.nowMs - DAY_MS });
  driver.listOccurrences();

  expect(driver.state.pendingProofs[0]?.dueAtMs).toBe(driver.context.nowMs + 5 * MINUTE_MS);
});
