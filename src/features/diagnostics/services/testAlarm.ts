import { syncScheduleOrThrow } from "../../../atoms/schedule";
import type { Services } from "../../../atoms/Services";
import { testAlarmDueAtAtom } from "../../../atoms/testAlarm";
import { createScheduledAlarmId } from "../../../core/scheduling/scheduleIds";
import { createLoudStage } from "../../../core/scheduling/soundStages";
import type { ScheduleSource } from "../../Feature";

const TEST_ALARM_DELAY_MS = 10_000;

export async function scheduleTestAlarm(services: Services): Promise<void> {
  await testAlarmDueAtAtom.update(services, () => services.clock.getNowMs() + TEST_ALARM_DELAY_MS);
  try {
    await syncScheduleOrThrow(services);
  } catch (error) {
    await testAlarmDueAtAtom.erase(services);
    throw error;
  }
}

/** Without this, a clock that is set back would make the test alarm ring hours later. */
export async function clearStaleTestAlarm(services: Services): Promise<void> {
  const dueAtMs = services.store.get(testAlarmDueAtAtom);
  if (dueAtMs === null) return;
  const remainingMs = dueAtMs - services.clock.getNowMs();
  const isPending = remainingMs > 0 && remainingMs <= TEST_ALARM_DELAY_MS;
  if (!isPending) await testAlarmDueAtAtom.update(services, () => null);
}

export const testAlarmSource: ScheduleSource = {
  name: "testAlarm",
  inputs: [testAlarmDueAtAtom],
  plan(get, { createTexts, settings, t, window }) {
    const epochMs = get(testAlarmDueAtAtom);
    if (epochMs === null || epochMs <= window.nowMs) return [];

    const id = createScheduledAlarmId("testAlarm", "current");
    return [
      {
        id,
        kind: "alarm",
        texts: createTexts(t("alarms.defaultLabel"), t("alarms.notificationBody")),
        stages: [createLoudStage("classic", settings)],
        occurrences: [{ id: `${id}@${epochMs}`, epochMs }],
      },
    ];
  },
};
