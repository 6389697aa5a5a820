import type { RecognitionOptions, SpeechRecognizer } from "../../../../core/platform/audio";
import { waitForAbort } from "./abortSignals";
import { createWatchdog } from "./createWatchdog";

/** Ends a reply that never pauses, such as a radio in the room. */
const MAX_REPLY_DURATION_MS = 30_000;
const RESTART_DELAY_MS = 300;

/**
 * Resolves with one utterance, or with the last partial text after `silenceTimeoutMs` without a
 * new one. It does not depend on the recognizer to settle. Without a recognizer it only waits.
 */
export async function recognizeReply(
  recognizer: SpeechRecognizer | null,
  options: RecognitionOptions & { silenceTimeoutMs: number },
): Promise<string> {
  const watchdog = createWatchdog(options.signal, {
    idleTimeoutMs: options.silenceTimeoutMs,
    totalTimeoutMs: MAX_REPLY_DURATION_MS,
  });
  const { signal } = watchdog;
  let partialText = "";

  function handlePartialText(text: string): void {
    if (signal.aborted || text === partialText) return;
    partialText = text;
    watchdog.resetIdleTimeout();
    options.onPartialText(text);
  }

  // A recognizer can stop at the first noise, long before the sleeper has an answer.
  async function recognizeUntilText(): Promise<string> {
    while (recognizer !== null && !signal.aborted) {
      const { locale } = options;
      const text = await recognizer.recognize({ locale, signal, onPartialText: handlePartialText });
      if (text !== "") return text;
      await new Promise<void>((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
    }
    return timedOutText;
  }

  const timedOutText = waitForAbort(signal).then(() => partialText);
  try {
    return await Promise.race([recognizeUntilText(), timedOutText]);
  } finally {
    watchdog.stop();
  }
}
