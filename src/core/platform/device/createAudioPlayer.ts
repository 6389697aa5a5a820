import { Platform } from "react-native";
import Sound from "react-native-sound";

import type { AudioPlayer, PlaybackOptions } from "../audio";
import { waitUnlessAborted } from "./abort";
import { withAudioSession } from "./withAudioSession";

const PROGRESS_POLL_INTERVAL_MS = 500;

/** Android reads a raw resource by its name. iOS reads the bundle's `sounds` directory. */
function loadSound(soundName: string): Promise<Sound> {
  const directory = Platform.OS === "ios" ? `${Sound.MAIN_BUNDLE}/sounds` : "";

  return new Promise((resolve, reject) => {
    const sound = new Sound(`${soundName}.mp3`, directory, (error: unknown) => {
      if (error) reject(new Error(`Failed to load sound ${soundName}: ${JSON.stringify(error)}`));
      else resolve(sound);
    });
  });
}

function startProgressPolling(sound: Sound, onProgress?: () => void): () => void {
  let lastPositionSeconds = 0;
  const intervalId = setInterval(() => {
    sound.getCurrentTime((positionSeconds) => {
      if (!sound.isLoaded() || positionSeconds <= lastPositionSeconds) return;
      lastPositionSeconds = positionSeconds;
      onProgress?.();
    });
  }, PROGRESS_POLL_INTERVAL_MS);

  return () => clearInterval(intervalId);
}

async function playSound(
  soundName: string,
  { volume, signal, onProgress }: PlaybackOptions,
): Promise<void> {
  const sound = await loadSound(soundName);
  const stopProgressPolling = startProgressPolling(sound, onProgress);
  try {
    if (signal.aborted) return;

    const completion = new Promise<void>((resolve, reject) => {
      sound.setVolume(volume).play((isSuccessful) => {
        if (isSuccessful) resolve();
        else reject(new Error(`Failed to play sound ${soundName}`));
      });
    });
    await waitUnlessAborted(completion, signal);
  } finally {
    stopProgressPolling();
    sound.release();
  }
}

export function createAudioPlayer(): AudioPlayer {
  // `mixWithOthers` keeps the library from requesting audio focus, which the ring service owns.
  if (Platform.OS === "android") Sound.setCategory("Alarm", true);

  return {
    async play(soundName, options) {
      await withAudioSession(options.signal, () => playSound(soundName, options));
    },
  };
}
