import { encodePcm } from "@wakeline/common/audio/pcm";
import { fromByteArray } from "base64-js";

import type { PcmPlayer, PcmStream, PlaybackOptions } from "../audio";
import NativeWakelinePcmPlayer from "../native/NativeWakelinePcmPlayer";
import { withAbortHandler } from "./abort";
import { logError } from "./logError";
import { withAudioSession } from "./withAudioSession";

function openStream({
  sampleRateHz,
  volume,
  signal,
  onProgress,
}: PlaybackOptions & { sampleRateHz: number }): PcmStream {
  let state: "opening" | "open" | "closed" = "opening";
  const pendingCommands: (() => void)[] = [];

  // A closed stream sends nothing, because the native module may already be playing the next one.
  function sendCommand(command: () => void): void {
    if (signal.aborted || state === "closed") return;
    if (state === "open") command();
    else pendingCommands.push(command);
  }

  async function playStream(): Promise<void> {
    const subscription = NativeWakelinePcmPlayer.onPlaybackProgress(() => onProgress?.());
    try {
      const playback = NativeWakelinePcmPlayer.playStream(sampleRateHz, volume);
      state = "open";
      pendingCommands.splice(0).forEach(sendCommand);
      await withAbortHandler(playback, signal, () => NativeWakelinePcmPlayer.stopStream());
    } finally {
      subscription.remove();
    }
  }

  const completion = withAudioSession(signal, playStream).finally(() => {
    state = "closed";
  });
  // The owner of an abandoned stream never calls `end`, which would report the failure.
  completion.catch((error: unknown) => logError("PCM playback failed", error));

  return {
    write(samples) {
      const base64Samples = fromByteArray(encodePcm(samples));
      sendCommand(() => NativeWakelinePcmPlayer.writeSamples(base64Samples));
    },
    async end() {
      sendCommand(() => NativeWakelinePcmPlayer.endStream());
      await completion;
    },
  };
}

export function createPcmPlayer(): PcmPlayer {
  return { openStream };
}
