import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Opens a 16-bit mono stream. Resolves when it has drained or is stopped; rejects on failure. */
  playStream(sampleRateHz: number, volume: number): Promise<void>;
  writeSamples(base64Samples: string): void;
  /** Marks the end of the input. */
  endStream(): void;
  stopStream(): void;
  readonly onPlaybackProgress: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakelinePcmPlayer");
