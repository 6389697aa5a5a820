import { hasScheduleFailedAtom } from "../../../atoms/schedule";
import type { Services } from "../../../atoms/Services";
import { testAlarmDueAtAtom } from "../../../atoms/testAlarm";
import { createScheduledAlarmId } from "../../../core/scheduling/scheduleIds";
import { createLoudStage } from "../../../core/scheduling/soundStages";
import type { ScheduleSource } from "../../Feature";

const TEST_ALARM_DELAY_MS = 10_000;

export async function scheduleTestAlarm(services: Services): Promise<void> {
  await testAlarmDueAtAtom.update(services, () => services.clock.getNowMs() + TEST_ALARM_DELAY_MS);
  await services.syncSchedule();
  if (services.store.get(hasScheduleFailedAtom)) {
    await testAlarmDueAtAtom.erase(services);
    throw new Error("syncSchedule failed for the test alarm");
  }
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
