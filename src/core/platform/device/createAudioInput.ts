import { createSerialQueue } from "../../async/createSerialQueue";
import type { AppDependencies } from "../AppDependencies";
import type { CaptureOptions, RecognitionOptions } from "../audio";
import NativeWakelineSpeech from "../native/NativeWakelineSpeech";
import { captureSamples } from "./captureSamples";
import { recognizeUtterance } from "./recognizeUtterance";
import { withAudioSession } from "./withAudioSession";

/** Restarts after an interruption, such as the system alert of an overlapping alarm. */
async function captureAudio(options: CaptureOptions): Promise<void> {
  while (!options.signal.aborted) {
    await withAudioSession(options.signal, () => captureSamples(options));
  }
}

/**
 * Owns the microphone. Concurrent clients can receive silence, so each capture or recognition
 * starts only after the previous one has released it.
 */
export function createAudioInput(): Pick<AppDependencies, "microphone" | "speechRecognizer"> {
  const enqueue = createSerialQueue();
  // A lookup binds to Android's recognition service, which would delay every utterance.
  const recognizerLocales = new Map<string, string | null>();

  async function findRecognizerLocale(locale: string): Promise<string | null> {
    const recognizerLocale = await NativeWakelineSpeech.findOfflineRecognizerLocale(locale);
    recognizerLocales.set(locale, recognizerLocale);
    return recognizerLocale;
  }

  async function recognizeSpeech(options: RecognitionOptions): Promise<string> {
    const locale =
      recognizerLocales.get(options.locale) ?? (await findRecognizerLocale(options.locale));
    if (!locale) throw new Error(`No on-device recognizer supports locale ${options.locale}`);

    const text = await withAudioSession(options.signal, () =>
      recognizeUtterance({ ...options, locale }),
    );
    return text ?? "";
  }

  return {
    microphone: { capture: (options) => enqueue(() => captureAudio(options)) },
    speechRecognizer: {
      isAvailable: async (locale) => Boolean(await findRecognizerLocale(locale)),
      recognize: (options) => enqueue(() => recognizeSpeech(options)),
    },
  };
}
