import type { PlaybackOptions } from "../../../../core/platform/audio";
import { waitForAbort } from "./abortSignals";
import type { CallOptions } from "./Call";
import { createWatchdog } from "./createWatchdog";

// The native tone is back 5 s after the last progress. The idle timeout is longer, because some
// synthesizers start slowly or report no progress.
const PLAYBACK_TIMEOUTS = { idleTimeoutMs: 10_000, totalTimeoutMs: 60_000 };

/** Resolves when `play` ends or `signal` aborts. Rejects when `play` fails or times out. */
export async function runPlayback(
  play: (options: PlaybackOptions) => Promise<void>,
  { signal, getVolume, onReport }: Pick<CallOptions, "signal" | "getVolume" | "onReport">,
): Promise<void> {
  if (signal.aborted) return;
  const watchdog = createWatchdog(signal, PLAYBACK_TIMEOUTS);

  function handleProgress(): void {
    if (watchdog.signal.aborted) return;
    watchdog.resetIdleTimeout();
    onReport({ type: "playbackAdvanced" });
  }

  try {
    await Promise.race([
      play({ signal: watchdog.signal, volume: getVolume(), onProgress: handleProgress }),
      waitForAbort(watchdog.signal),
    ]);
    if (watchdog.signal.aborted && !signal.aborted) {
      throw new Error(`Playback exceeded a timeout of ${JSON.stringify(PLAYBACK_TIMEOUTS)}`);
    }
  } finally {
    watchdog.stop();
  }
}
