import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Resolves with a serialized array of `FiredOccurrence`. */
  listFiredOccurrences(): Promise<string>;
  renewLease(occurrenceId: string): Promise<boolean>;
  releaseLease(): Promise<void>;
  renewVibrationLease(): Promise<void>;
  duckTone(durationMs: number): Promise<void>;
  stopRinging(occurrenceId: string): Promise<void>;
  readonly onFiredOccurrencesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakelineRinger");
