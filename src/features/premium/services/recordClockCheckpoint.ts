import { clockCheckpointAtom } from "../../../atoms/premium";
import type { Services } from "../../../atoms/Services";
import { installationAtom } from "../../../atoms/settings";
import { measureClockRollbackMs } from "../../../core/premium/access";
import { readClock } from "../../../core/time/readClock";

/** Moves the trial's start back by any rollback of the clock, so that the trial gains no time. */
export async function recordClockCheckpoint(services: Services): Promise<void> {
  const { clock, store } = services;
  const installation = store.get(installationAtom);
  const reading = readClock(clock);
  const rollbackMs = measureClockRollbackMs(store.get(clockCheckpointAtom) ?? reading, reading);
  await Promise.all([
    clockCheckpointAtom.update(services, () => reading),
    rollbackMs > 0 &&
      installationAtom.update(
        services,
        () =>
          installation && {
            ...installation,
            trialStartedAt: installation.trialStartedAt - rollbackMs,
          },
      ),
  ]);
}
