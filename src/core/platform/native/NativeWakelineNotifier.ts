import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** `alarmJson` is a serialized `ScheduledAlarm`. */
  schedule(alarmJson: string): Promise<void>;
  cancel(alarmId: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakelineNotifier");
