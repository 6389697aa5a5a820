import type { PcmPlayer, PcmStream } from "../../../../core/platform/audio";
import { createChildController } from "./abortSignals";
import type { CallOptions } from "./Call";
import { runPlayback } from "./runPlayback";

/** Buffers one turn of the server until `play`, and then runs its parts in order. */
export interface LiveTurn {
  addAudio(samples: Int16Array, sampleRateHz: number): void;
  /** `onReached` runs once the earlier audio has been written, without waiting for its playback. */
  addMarker(onReached: () => void): void;
  /** `runStep` starts once the earlier audio has been played. */
  addStep(runStep: (signal: AbortSignal) => void | Promise<void>): void;
  play(): void;
  cancel(): void;
}

function createLatch(): { opened: Promise<void>; open: () => void } {
  let open = (): void => undefined;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open };
}

/** Opens a stream under the playback timeouts, which run from now and not only from `end`. */
function openWatchedStream(
  player: PcmPlayer,
  sampleRateHz: number,
  options: CallOptions,
): PcmStream {
  const endLatch = createLatch();
  let stream: PcmStream | undefined;

  const completion = runPlayback(async (playback) => {
    stream = player.openStream({ ...playback, sampleRateHz });
    await endLatch.opened;
    await stream.end();
  }, options).catch(options.onFailure);

  return {
    write: (samples) => stream?.write(samples),
    end() {
      endLatch.open();
      return completion;
    },
  };
}

export function createLiveTurn(player: PcmPlayer, callOptions: CallOptions): LiveTurn {
  const controller = createChildController(callOptions.signal);
  const { signal } = controller;
  const playLatch = createLatch();
  let lastTask = playLatch.opened;
  let lastSampleRateHz: number | null = null;
  let stream: PcmStream | null = null;

  function handleFailure(error: unknown): void {
    if (!signal.aborted) callOptions.onFailure(error);
  }

  function enqueueTask(runTask: () => void | Promise<void>): void {
    lastTask = lastTask.then(() => (signal.aborted ? undefined : runTask())).catch(handleFailure);
  }

  function enqueueDrain(): void {
    enqueueTask(async () => {
      await stream?.end();
      stream = null;
    });
  }

  return {
    addAudio(samples, sampleRateHz) {
      if (sampleRateHz !== lastSampleRateHz) enqueueDrain();
      lastSampleRateHz = sampleRateHz;
      enqueueTask(() => {
        stream ??= openWatchedStream(player, sampleRateHz, {
          ...callOptions,
          signal,
          onFailure: handleFailure,
        });
        stream.write(samples);
      });
    },
    addMarker: enqueueTask,
    addStep(runStep) {
      enqueueDrain();
      enqueueTask(() => runStep(signal));
    },
    play: playLatch.open,
    cancel: () => controller.abort(),
  };
}
