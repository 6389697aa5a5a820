import type { SpeechRecognizer, SpeechSynthesizer } from "../../src/core/platform/audio";

function findOfflineVoice(locale: string): SpeechSynthesisVoice | undefined {
  const { language } = new Intl.Locale(locale);
  return speechSynthesis
    .getVoices()
    .find((voice) => voice.localService && voice.lang.split("-")[0] === language);
}

export const browserSpeechSynthesizer: SpeechSynthesizer = {
  hasOfflineVoice: async (locale) => findOfflineVoice(locale) !== undefined,
  speak: (text, { locale, pitch, rate, volume, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) return resolve();
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
        voice: findOfflineVoice(locale),
        pitch,
        rate,
        volume,
      });
      utterance.onboundary = () => onProgress?.();
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) => reject(new Error(`Speech synthesis failed: ${error}`));
      signal.addEventListener("abort", () => {
        resolve();
        speechSynthesis.cancel();
      });
      speechSynthesis.speak(utterance);
    }),
};

/** A browser's recognizer uploads audio, so the preview acts as a phone without an offline one. */
export const browserSpeechRecognizer: SpeechRecognizer = {
  isAvailable: async () => false,
  recognize: ({ locale }) =>
    Promise.reject(new Error(`No on-device recognizer for locale "${locale}"`)),
};
