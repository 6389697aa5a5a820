import type { AppDependencies } from "../../src/core/platform/AppDependencies";
import type { Notifier, ScheduledAlarm } from "../../src/core/platform/Notifier";
import { getDueMs } from "../simulation/getDueMs";

const RING_DELAY_MS = 2_000;

interface DebugNotifier extends Notifier {
  /** Adds an immediate occurrence to the next alarm, which then rings through the host's path. */
  ringNextAlarm: () => Promise<void>;
}

export function createDebugNotifier({
  clock,
  notifier,
}: Pick<AppDependencies, "clock" | "notifier">): DebugNotifier {
  const alarmsById = new Map<string, ScheduledAlarm>();

  function getFirstDueMs({ occurrences }: ScheduledAlarm): number {
    return Math.min(...occurrences.map((occurrence) => getDueMs(occurrence, clock)));
  }

  return {
    ...notifier,
    schedule(alarm) {
      alarmsById.set(alarm.id, alarm);
      return notifier.schedule(alarm);
    },
    cancel(id) {
      alarmsById.delete(id);
      return notifier.cancel(id);
    },
    async ringNextAlarm() {
      const [alarm] = [...alarmsById.values()]
        .filter(({ kind }) => kind === "alarm" || kind === "proof")
        .sort((left, right) => getFirstDueMs(left) - getFirstDueMs(right));
      if (alarm === undefined) throw new Error("No alarm is scheduled");

      const epochMs = clock.getNowMs() + RING_DELAY_MS;
      const occurrences = [{ id: `${alarm.id}@${epochMs}`, epochMs }, ...alarm.occurrences];
      await notifier.schedule({ ...alarm, occurrences, weekly: undefined });
    },
  };
}
