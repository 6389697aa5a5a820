import { clockCheckpointAtom } from "../../../atoms/premium";
import type { Services } from "../../../atoms/Services";
import { installationAtom } from "../../../atoms/settings";
import { rebaseTrial } from "../../../core/premium/rebaseTrial";
import { readClock } from "../../../core/time/readClock";

/** Stores a reading of the clocks, and rebases the trial if they changed since the previous one. */
export async function recordClockCheckpoint(services: Services): Promise<void> {
  const { clock, store } = services;
  const now = readClock(clock);
  const checkpoint = store.get(clockCheckpointAtom) ?? now;
  const installation = store.get(installationAtom);
  const rebased = installation && rebaseTrial(installation, checkpoint, now);

  const writes = [clockCheckpointAtom.update(services, () => now)];
  if (rebased !== installation) writes.push(installationAtom.update(services, () => rebased));
  await Promise.all(writes);
}
