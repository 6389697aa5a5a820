import { progressAtom } from "../../../atoms/progress";
import { quarantinedKeysAtom } from "../../../atoms/storageStatus";
import { acknowledgeUnlocks } from "../../../core/progress/achievements";
import { countMorning } from "../../../core/progress/countMorning";
import { INITIAL_PROGRESS } from "../../../models/Progress";
import { archiveMorning, type HistoryServices, listRecentMornings } from "./morningHistory";
import { enqueueProgressTask } from "./progressQueue";

async function rebuildProgress(services: HistoryServices): Promise<void> {
  await archiveMorning(services);
  const mornings = await listRecentMornings(services, Infinity);
  if (mornings.length <= services.store.get(progressAtom).morningCount) return;

  const rebuilt = acknowledgeUnlocks(mornings.reduceRight(countMorning, INITIAL_PROGRESS));
  await progressAtom.update(services, ({ equipped }) => ({ ...rebuilt, equipped }));
}

/** Rebuilds a corrupt progress record from the history, so that no reward is revoked. */
export async function recoverProgress(services: HistoryServices): Promise<void> {
  if (!services.store.get(quarantinedKeysAtom).includes(progressAtom.key)) return;
  try {
    await enqueueProgressTask(services, () => rebuildProgress(services));
  } catch (error) {
    services.logError("Rebuilding the progress from the history failed", error);
  }
}
