import NetInfo from "@react-native-community/netinfo";
import { AppState, type AppStateStatus, I18nManager } from "react-native";
import { getLocales, getTimeZone, uses24HourClock } from "react-native-localize";

import type { Clock } from "../Clock";
import NativeWakelineDevice from "../native/NativeWakelineDevice";
import type { RandomSource } from "../RandomSource";
import type { AppLifecycle, DeviceLocale, Display, NetworkMonitor } from "../system";

export function createClock(): Clock {
  const bootId = NativeWakelineDevice.getBootId();

  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => NativeWakelineDevice.getMonotonicMs(),
    getBootId: () => bootId,
    getTimeZone,
  };
}

export function createRandomSource(): RandomSource {
  return { getFloat: Math.random, createUuid: () => NativeWakelineDevice.createUuid() };
}

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's default reachability test sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return { isOnline: async () => (await NetInfo.fetch()).isConnected !== false };
}

/** iOS reports `inactive` while a system prompt covers an app that is still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status === "active" || status === "inactive";
}

export function createLifecycle(): AppLifecycle {
  return {
    isForeground: () => isForegroundStatus(AppState.currentState),
    addForegroundListener(listener) {
      let isForeground = isForegroundStatus(AppState.currentState);
      const subscription = AppState.addEventListener("change", (status) => {
        if (isForegroundStatus(status) === isForeground) return;
        isForeground = !isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    uses24HourClock,
    getFirstWeekday: () => NativeWakelineDevice.getFirstWeekday(),
  };
}

export function createDisplay(): Display {
  return {
    setKeepAwake: (isEnabled) => NativeWakelineDevice.setKeepAwake(isEnabled),
    setShowOverLockScreen: (isEnabled) => NativeWakelineDevice.setShowOverLockScreen(isEnabled),
    setLandscapeAllowed: (isAllowed) => NativeWakelineDevice.setLandscapeAllowed(isAllowed),
    setNavigationBarScheme: (scheme) => NativeWakelineDevice.setNavigationBarScheme(scheme),
    getLayoutDirection: () => (I18nManager.isRTL ? "rtl" : "ltr"),
    reloadWithLayoutDirection(direction) {
      I18nManager.allowRTL(direction === "rtl");
      I18nManager.forceRTL(direction === "rtl");
      NativeWakelineDevice.reloadJavaScript();
    },
  };
}
