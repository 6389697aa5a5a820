import { hasMorningSaveFailedAtom, progressAtom } from "../../../atoms/progress";
import { countMorning, recountMorning } from "../../../core/progress/countMorning";
import { countStars } from "../../../core/progress/morningMetrics";
import type { Morning } from "../../../models/Morning";
import { archiveMorning, findSavedVersion, type HistoryServices } from "./morningHistory";
import { enqueueProgressTask } from "./progressQueue";

async function commitMorning(services: HistoryServices, morning: Morning): Promise<void> {
  // Completes an earlier save that was interrupted.
  await archiveMorning(services);

  const savedVersion = await findSavedVersion(services, morning);
  if (savedVersion && countStars(savedVersion) >= countStars(morning)) return;

  // One write stores the morning with its XP, so a crash leaves either both or neither.
  await progressAtom.update(services, (progress) => ({
    ...(savedVersion
      ? recountMorning(progress, morning, savedVersion)
      : countMorning(progress, morning)),
    unarchivedMorning: morning,
  }));
  await archiveMorning(services);
}

/**
 * Stores `morning` and adds XP for the stars that are not counted yet. A version of a saved morning
 * that has no new star changes nothing, so the call can be repeated after any failure.
 */
export async function saveMorning(services: HistoryServices, morning: Morning): Promise<void> {
  try {
    await enqueueProgressTask(services, () => commitMorning(services, morning));
    services.store.set(hasMorningSaveFailedAtom, false);
  } catch (error) {
    services.store.set(hasMorningSaveFailedAtom, true);
    throw error;
  }
}
