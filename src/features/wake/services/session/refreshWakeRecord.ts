import type { Services } from "../../../../atoms/Services";
import { wakeRecordAtom, wakeRunnerAtom, wakeStateAtom } from "../../../../atoms/wake";
import type { FiredOccurrence } from "../../../../core/platform/Ringer";
import { readFiredOccurrences } from "../../../../core/scheduling/readFiredOccurrences";
import { rebasePendingProofs } from "../../../../core/wake/pendingProofs";
import { recordNativePasses } from "../../../../core/wake/recordNativePasses";
import { toWakeRecord } from "../../../../core/wake/WakeState";
import { readWakeContext } from "./readWakeContext";

/** Any new Morning stays in the record, from which the runner saves it at the next launch. */
async function updateRecordHeadlessly(
  services: Services,
  occurrences: FiredOccurrence[],
): Promise<void> {
  const context = readWakeContext(services);
  const storedState = services.store.get(wakeStateAtom);
  const state = recordNativePasses(rebasePendingProofs(storedState, context), occurrences, context);
  if (state === storedState) return;

  const stoppedIds = state.endedOccurrenceIds;
  await wakeRecordAtom.update(services, () => toWakeRecord(state));
  await Promise.all(stoppedIds.map((id) => services.ringer.stopRinging(id)));
  // An id can ring again after a clock correction, and must not count as ended then.
  await wakeRecordAtom.update(services, (record) => ({
    ...record,
    endedOccurrenceIds: record.endedOccurrenceIds.filter((id) => !stoppedIds.includes(id)),
  }));
}

/**
 * Keeps the get-up proof scheduled after a clock change or a pass on the native sum screen. In
 * Android's headless task there may be no runner, because the interface has never opened.
 */
export async function refreshWakeRecord(services: Services): Promise<void> {
  const occurrences = await readFiredOccurrences(services.ringer);
  const runner = services.store.get(wakeRunnerAtom);
  if (runner === null) await updateRecordHeadlessly(services, occurrences);
  else runner.dispatch({ type: "tick" });
}
