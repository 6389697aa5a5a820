import {
  createScheduleSync,
  type SchedulePlan,
} from "../../../../src/core/scheduling/createScheduleSync";
import { planAlarms } from "../../../../src/core/scheduling/planAlarms";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { buildPlanContext } from "../../../../test/builders/buildPlanContext";
import { createFakePhone } from "../../../../test/createFakePhone";

function createFixture() {
  const { clock, notifier } = createFakePhone();
  const alarms = planAlarms(
    [buildAlarm({ id: "a" }), buildAlarm({ id: "b" })],
    null,
    buildPlanContext(clock),
  );
  const plan: SchedulePlan = { alarms, incompleteSourceNames: [] };
  return { notifier, plan, syncSchedule: createScheduleSync(notifier, () => plan) };
}

it("does not schedule an unchanged alarm again", async () => {
  const { notifier, syncSchedule } = createFixture();

  await syncSchedule();
  await syncSchedule();

  expect(notifier.calls.map(({ id }) => id)).toEqual(["alarm:a", "alarm:b"]);
});

it("schedules an alarm again that the system lost", async () => {
  const { notifier, syncSchedule } = createFixture();
  await syncSchedule();
  await notifier.cancel("alarm:a");

  await syncSchedule();

  expect(await notifier.listScheduledIds()).toContain("alarm:a");
});

it("schedules the other alarms when one fails", async () => {
  const { notifier, syncSchedule } = createFixture();
  jest.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("refused"));

  await expect(syncSchedule()).rejects.toThrow("refused");

  expect(await notifier.listScheduledIds()).toEqual(["alarm:b"]);
});

it("keeps an unknown alarm of a source that failed to load", async () => {
  const { notifier, syncSchedule } = createFixture();
  await syncSchedule();

  await createScheduleSync(notifier, () => ({ alarms: [], incompleteSourceNames: ["alarm"] }))();

  expect(await notifier.listScheduledIds()).toEqual(["alarm:a", "alarm:b"]);
});

it("cancels a deleted alarm of a source that has damaged records", async () => {
  const { notifier, plan, syncSchedule } = createFixture();
  plan.incompleteSourceNames = ["alarm"];
  await syncSchedule();

  plan.alarms.pop();
  await syncSchedule();

  expect(await notifier.listScheduledIds()).toEqual(["alarm:a"]);
});
