import Voice from "@react-native-voice/voice";
import { Platform } from "react-native";

import type { RecognitionOptions } from "../audio";
import { waitUnlessAborted } from "./abort";

// The iOS recognizer never ends an utterance by itself.
const INITIAL_SILENCE_TIMEOUT_MS = 8_000;
const TRAILING_SILENCE_TIMEOUT_MS = 1_500;

const RETRY_DELAY_MS = 300;

/** Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH, and iOS's "no speech detected". */
const NO_SPEECH_CODES = ["6", "7", "1110"];

/** Android's ERROR_RECOGNIZER_BUSY and ERROR_SERVER_DISCONNECTED, which follow a quick restart. */
const TRANSIENT_CODES = ["8", "11"];

const ANDROID_OPTIONS = {
  // The free-form model misses replies that consist of a single number.
  EXTRA_LANGUAGE_MODEL: "LANGUAGE_MODEL_WEB_SEARCH",
  EXTRA_MAX_RESULTS: 1,
  REQUEST_PERMISSIONS_AUTO: false,
};

class RecognizerError extends Error {
  constructor(
    readonly code: string,
    description: string,
  ) {
    super(`Speech recognition failed with code ${code}: ${description}`);
  }
}

async function runRecognizer({
  locale,
  signal,
  onPartialText,
}: RecognitionOptions): Promise<string> {
  let text = "";
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let isListening = true;

  const completion = new Promise<void>((resolve, reject) => {
    silenceTimer = setTimeout(resolve, INITIAL_SILENCE_TIMEOUT_MS);

    // `Voice.start` subscribes the handlers that are set at that time.
    Voice.onSpeechPartialResults = ({ value }) => {
      const partialText = value?.[0]?.trim();
      if (!isListening || !partialText || partialText === text) return;
      text = partialText;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(resolve, TRAILING_SILENCE_TIMEOUT_MS);
      onPartialText(text);
    };
    Voice.onSpeechResults = ({ value }) => {
      // On iOS this event precedes every partial result, so it does not mark the end.
      if (Platform.OS === "ios") return;
      text = value?.[0]?.trim() || text;
      resolve();
    };
    Voice.onSpeechError = ({ error: { code = "unknown", message = "" } = {} }) => {
      if (NO_SPEECH_CODES.includes(code)) resolve();
      else reject(new RecognizerError(code, message));
    };
    Voice.start(locale, ANDROID_OPTIONS).catch(reject);
  });

  try {
    await waitUnlessAborted(completion, signal);
    return text;
  } finally {
    isListening = false;
    clearTimeout(silenceTimer);
    await Voice.destroy();
  }
}

/** `options.locale` is a tag that the on-device recognizer supports. */
export async function recognizeUtterance(options: RecognitionOptions): Promise<string> {
  try {
    return await runRecognizer(options);
  } catch (error) {
    if (!(error instanceof RecognizerError && TRANSIENT_CODES.includes(error.code))) throw error;

    await new Promise<void>((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return options.signal.aborted ? "" : runRecognizer(options);
  }
}
