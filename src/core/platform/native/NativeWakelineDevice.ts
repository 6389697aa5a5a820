import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  getMonotonicMs(): number;
  getBootId(): string;
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  setKeepAwake(isEnabled: boolean): void;
  setShowOverLockScreen(isEnabled: boolean): void;
  setLandscapeAllowed(isAllowed: boolean): void;
  setNavigationBarScheme(scheme: string): void;
  reloadJavaScript(): void;
  /**
   * Brackets every playback, capture and recognition. On iOS the two calls count references to the
   * app's one audio session. On Android they do nothing.
   */
  acquireAudioSession(): Promise<void>;
  releaseAudioSession(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WakelineDevice");
