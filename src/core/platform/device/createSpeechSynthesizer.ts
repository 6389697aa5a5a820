import type { SpeechOptions, SpeechSynthesizer } from "../audio";
import NativeWakelineSpeech from "../native/NativeWakelineSpeech";
import { withAbortHandler } from "./abort";
import { withAudioSession } from "./withAudioSession";

async function speakText(
  text: string,
  { locale, pitch, rate, volume, signal, onProgress }: SpeechOptions,
): Promise<void> {
  const subscription = NativeWakelineSpeech.onSpeechProgress(() => onProgress?.());
  try {
    const utterance = NativeWakelineSpeech.speak(text, locale, pitch, rate, volume);
    await withAbortHandler(utterance, signal, () => NativeWakelineSpeech.stopSpeaking());
  } finally {
    subscription.remove();
  }
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  return {
    hasOfflineVoice: (locale) => NativeWakelineSpeech.hasOfflineVoice(locale),
    async speak(text, options) {
      await withAudioSession(options.signal, () => speakText(text, options));
    },
  };
}
