import type { Unsubscribe } from "./events";

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
}

export type LayoutDirection = "ltr" | "rtl";

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  /**
   * Android enables this by itself when a ring opens the app, and takes `true` as the signal that
   * a ring screen has rendered. Without it, the native sum screen replaces the app after 15 s.
   */
  setShowOverLockScreen(isEnabled: boolean): void;
  setLandscapeAllowed(isAllowed: boolean): void;
  /** Makes the navigation bar's icons readable on a background of the given scheme. */
  setNavigationBarScheme(scheme: "light" | "dark"): void;
  getLayoutDirection(): LayoutDirection;
  /** Stores `direction` and reloads the JavaScript, which React Native needs to apply it. */
  reloadWithLayoutDirection(direction: LayoutDirection): void;
}
