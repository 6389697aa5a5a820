import { startOfWeek, today } from "@internationalized/date";

import type { Clock } from "../../src/core/platform/Clock";
import { PERMISSION_NAMES } from "../../src/core/platform/Permissions";
import type {
  AppLifecycle,
  DeviceLocale,
  Display,
  LayoutDirection,
} from "../../src/core/platform/system";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/core/time/units";
import type { HostDependencies } from "../debug/addDebugStandIns";
import { createChoiceControl, type DebugControl } from "../debug/DebugControl";
import { createEmitter } from "../simulation/createEmitter";
import { createFakePermissions } from "../simulation/createFakePermissions";
import { browserAudioPlayer, browserPcmPlayer } from "./browserAudio";
import { BrowserGradient } from "./BrowserGradient";
import { browserMicrophone } from "./browserMicrophone";
import { browserSpeechRecognizer, browserSpeechSynthesizer } from "./browserSpeech";
import { browserStorage, readHostState, writeHostState } from "./hostStorage";
import { startBrowserAlarmSystem } from "./startBrowserAlarmSystem";

const CLOCK_STEPS_MS = {
  "+1 min": MINUTE_MS,
  "+5 min": 5 * MINUTE_MS,
  "+1 h": HOUR_MS,
  "+1 day": DAY_MS,
};

function getClockOffsetMs(): number {
  return readHostState<number>("clockOffsetMs") ?? 0;
}

const clock: Clock = {
  getNowMs: () => Date.now() + getClockOffsetMs(),
  getMonotonicMs: () => clock.getNowMs(),
  getBootId: () => "browser",
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

const deviceLocale: DeviceLocale = {
  getLanguageTags: () => [...navigator.languages],
  uses24HourClock: () =>
    !Intl.DateTimeFormat(navigator.language, { hour: "numeric" }).resolvedOptions().hour12,
  getFirstWeekday: () => startOfWeek(today("UTC"), navigator.language).toDate("UTC").getUTCDay(),
};

// A browser has no lock screen, screen timeout, orientation lock or navigation bar to control.
const display: Display = {
  setKeepAwake: () => undefined,
  setShowOverLockScreen: () => undefined,
  setLandscapeAllowed: () => undefined,
  setNavigationBarScheme: () => undefined,
  getLayoutDirection: () => readHostState<LayoutDirection>("layoutDirection") ?? "ltr",
  reloadWithLayoutDirection(direction) {
    writeHostState("layoutDirection", direction);
    location.reload();
  },
};

/** Creates the browser's dependencies, and the debug controls that only the preview has. */
export function createBrowserHost(): { dependencies: HostDependencies; controls: DebugControl[] } {
  const foregroundChanges = createEmitter<boolean>();
  const lifecycle: AppLifecycle = {
    isForeground: () => !document.hidden,
    addForegroundListener: foregroundChanges.addListener,
  };
  document.addEventListener("visibilitychange", () => foregroundChanges.emit(!document.hidden));

  const permissions = createFakePermissions((target) =>
    alert(`A phone opens its "${target}" settings here.`),
  );
  Object.assign(permissions.statuses, readHostState("permissions"));
  const alarmSystem = startBrowserAlarmSystem({ clock, lifecycle, permissions });

  // The clock stops at the next due occurrence, which would otherwise count as missed.
  function advanceClock(stepMs: number): void {
    const untilDueMs = (alarmSystem.findNextDueMs() ?? Infinity) - clock.getNowMs();
    writeHostState("clockOffsetMs", getClockOffsetMs() + Math.max(0, Math.min(stepMs, untilDueMs)));
    alarmSystem.tick();
    foregroundChanges.emit(true);
  }

  return {
    dependencies: {
      audioPlayer: browserAudioPlayer,
      clock,
      deviceLocale,
      display,
      Gradient: BrowserGradient,
      lifecycle,
      logError: console.error,
      microphone: browserMicrophone,
      networkMonitor: { isOnline: async () => true },
      notifier: alarmSystem.notifier,
      pcmPlayer: browserPcmPlayer,
      permissions,
      random: { getFloat: Math.random, createUuid: () => crypto.randomUUID() },
      ringer: alarmSystem.ringer,
      speechRecognizer: browserSpeechRecognizer,
      speechSynthesizer: browserSpeechSynthesizer,
      storage: browserStorage,
    },
    controls: [
      {
        title: "Advance the clock (stops at the next ring)",
        buttons: Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => ({
          label,
          onPress: () => advanceClock(stepMs),
        })),
      },
      ...PERMISSION_NAMES.map((name) =>
        createChoiceControl(`Permission: ${name}`, ["granted", "denied"], (status) => {
          permissions.statuses[name] = status;
          foregroundChanges.emit(true);
        }),
      ),
    ],
  };
}
