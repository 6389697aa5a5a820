import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  hasOfflineVoice(locale: string): Promise<boolean>;
  /** Resolves with the on-device recognizer's tag for `locale` (en-US for en), or with null. */
  findOfflineRecognizerLocale(locale: string): Promise<string | null>;
  /** Resolves when the utterance finishes or is stopped. */
  speak(text: string, locale: string, pitch: number, rate: number, volume: number): Promise<void>;
  stopSpeaking(): void;
  readonly onSpeechProgress: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakelineSpeech");
