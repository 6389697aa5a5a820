import type {
  CaptureOptions,
  PlaybackOptions,
  RecognitionOptions,
  SpeechOptions,
} from "../../src/core/platform/audio";
import { waitForAbort } from "../../src/features/wake/services/calls/abortSignals";

const PLAYBACK_DURATION_MS = 1_000;
const PROGRESS_INTERVAL_MS = 250;

async function simulatePlayback(durationMs: number, { signal, onProgress }: PlaybackOptions) {
  const progressTimer = setInterval(() => onProgress?.(), PROGRESS_INTERVAL_MS);
  await Promise.race([
    waitForAbort(signal),
    new Promise((resolve) => setTimeout(resolve, durationMs)),
  ]);
  clearInterval(progressTimer);
}

/** Each sound and each synthesized text plays for one second. */
export function createFakeAudio() {
  const audioPlayer = {
    playedSounds: [] as { soundName: string; volume: number }[],
    play(soundName: string, options: PlaybackOptions) {
      audioPlayer.playedSounds.push({ soundName, volume: options.volume });
      return simulatePlayback(PLAYBACK_DURATION_MS, options);
    },
  };

  const speechSynthesizer = {
    spokenTexts: [] as string[],
    hasOfflineVoice: async (_locale: string) => true,
    speak(text: string, options: SpeechOptions) {
      speechSynthesizer.spokenTexts.push(text);
      return simulatePlayback(PLAYBACK_DURATION_MS, options);
    },
  };

  const pcmPlayer = {
    writtenSampleCount: 0,
    openStream: (options: PlaybackOptions) => ({
      write(samples: Int16Array) {
        pcmPlayer.writtenSampleCount += samples.length;
        options.onProgress?.();
      },
      end: () => simulatePlayback(PLAYBACK_DURATION_MS, options),
    }),
  };

  const speechRecognizer = {
    /** Ends the recognition in progress with `text`. Null while the app is not listening. */
    emitResult: null as ((text: string) => void) | null,
    isAvailable: async (_locale: string) => true,
    async recognize({ signal }: RecognitionOptions) {
      const result = new Promise<string>((resolve) => (speechRecognizer.emitResult = resolve));
      const { emitResult } = speechRecognizer;
      const text = await Promise.race([result, waitForAbort(signal).then(() => "")]);
      if (speechRecognizer.emitResult === emitResult) speechRecognizer.emitResult = null;
      return text;
    },
  };

  const microphone = {
    /** Null while the microphone is released. */
    emitSamples: null as CaptureOptions["onSamples"] | null,
    async capture({ signal, onSamples }: CaptureOptions) {
      microphone.emitSamples = onSamples;
      await waitForAbort(signal);
      if (microphone.emitSamples === onSamples) microphone.emitSamples = null;
    },
  };

  return { audioPlayer, microphone, pcmPlayer, speechRecognizer, speechSynthesizer };
}
