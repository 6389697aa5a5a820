import { atom } from "jotai";

import type { Services } from "./Services";

export const hasScheduleFailedAtom = atom(false);

/** For an action that is complete only once the system has the new schedule. */
export async function syncScheduleOrThrow({ store, syncSchedule }: Services): Promise<void> {
  await syncSchedule();
  if (store.get(hasScheduleFailedAtom)) throw new Error("syncSchedule failed");
}
