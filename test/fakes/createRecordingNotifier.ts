import type { Notifier, ScheduledAlarm } from "../../src/core/platform/Notifier";

/** Records each `schedule` and `cancel` call, then forwards it to `notifier`. */
export function createRecordingNotifier(notifier: Notifier) {
  const calls: { method: "schedule" | "cancel"; id: string }[] = [];

  return {
    ...notifier,
    calls,
    schedule(alarm: ScheduledAlarm) {
      calls.push({ method: "schedule", id: alarm.id });
      return notifier.schedule(alarm);
    },
    cancel(id: string) {
      calls.push({ method: "cancel", id });
      return notifier.cancel(id);
    },
  };
}
