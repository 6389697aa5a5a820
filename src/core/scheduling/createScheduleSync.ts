import { createSerialQueue } from "../async/createSerialQueue";
import { withTimeout } from "../async/withTimeout";
import type { Notifier, ScheduledAlarm } from "../platform/Notifier";
import { parseRecordId, type ScheduleSourceName } from "./scheduleIds";

const NOTIFIER_TIMEOUT_MS = 20_000;

export interface SchedulePlan {
  alarms: ScheduledAlarm[];
  /** Sources that may have records which failed to load. */
  incompleteSourceNames: ScheduleSourceName[];
}

/**
 * Returns `syncSchedule`, which makes the system's schedule equal to `createPlan()`. It attempts
 * every difference, and then rejects if any failed. Calls are serialized and coalesced.
 */
export function createScheduleSync(
  notifier: Notifier,
  createPlan: () => SchedulePlan,
): () => Promise<void> {
  const enqueue = createSerialQueue();
  // Holds each alarm that this process planned. Null means that its system state is unknown.
  const appliedJsonById = new Map<string, string | null>();
  let queuedSync: Promise<void> | null = null;

  async function scheduleAlarm(alarm: ScheduledAlarm, systemIds: Set<string>): Promise<void> {
    const json = JSON.stringify(alarm);
    if (systemIds.has(alarm.id) && appliedJsonById.get(alarm.id) === json) return;

    appliedJsonById.set(alarm.id, null);
    await withTimeout(notifier.schedule(alarm), NOTIFIER_TIMEOUT_MS, `Scheduling "${alarm.id}"`);
    appliedJsonById.set(alarm.id, json);
  }

  async function cancelAlarm(id: string): Promise<void> {
    appliedJsonById.set(id, null);
    await withTimeout(notifier.cancel(id), NOTIFIER_TIMEOUT_MS, `Cancelling "${id}"`);
    appliedJsonById.delete(id);
  }

  function listObsoleteIds(systemIds: string[], plan: SchedulePlan): string[] {
    const plannedIds = new Set(plan.alarms.map(({ id }) => id));
    const mayHaveFailedToLoad = (id: string): boolean =>
      !appliedJsonById.has(id) &&
      plan.incompleteSourceNames.some((name) => parseRecordId(name, id) !== null);
    return systemIds.filter((id) => !plannedIds.has(id) && !mayHaveFailedToLoad(id));
  }

  async function applyPlan(): Promise<void> {
    queuedSync = null;
    const systemIds = await withTimeout(
      notifier.listScheduledIds(),
      NOTIFIER_TIMEOUT_MS,
      "listScheduledIds",
    );
    const plan = createPlan();
    const systemIdSet = new Set(systemIds);
    const results = await Promise.allSettled([
      ...listObsoleteIds(systemIds, plan).map(cancelAlarm),
      ...plan.alarms.map((alarm) => scheduleAlarm(alarm, systemIdSet)),
    ]);
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }

  return function syncSchedule() {
    queuedSync ??= enqueue(applyPlan);
    return queuedSync;
  };
}
