import { createEmitter } from "../dev/simulation/createEmitter";
import { createFakeBilling } from "../dev/simulation/createFakeBilling";
import { createFakePermissions } from "../dev/simulation/createFakePermissions";
import { createSimulatedAlarmSystem } from "../dev/simulation/createSimulatedAlarmSystem";
import { createBackend } from "../src/core/api/createBackend";
import type { GradientProps } from "../src/core/platform/AppDependencies";
import type { Backend } from "../src/core/platform/Backend";
import type { ScheduledAlarm } from "../src/core/platform/Notifier";
import type { Alarm } from "../src/models/Alarm";
import { DEFAULT_SETTINGS, type Settings } from "../src/models/Settings";
import { createFakeAudio } from "./fakes/createFakeAudio";
import { createFakeClock } from "./fakes/createFakeClock";
import { createFakeDisplay } from "./fakes/createFakeDisplay";
import { createFakeRandom } from "./fakes/createFakeRandom";
import { createFakeStorage } from "./fakes/createFakeStorage";
import { createRecordingNotifier } from "./fakes/createRecordingNotifier";

export interface PhoneOptions {
  /** An ISO instant. The default is a Monday evening. */
  now?: string;
  timeZone?: string;
  /** By default onboarding is complete, and the trial started `now`. */
  isFreshInstall?: boolean;
  alarms?: Alarm[];
  settings?: Partial<Settings>;
  /** Further stored data, by storage key. */
  documents?: Record<string, unknown>;
  /** By default the build has no server. */
  backend?: Backend;
}

/** Creates every dependency of the app, with state that outlives the app's process. */
export function createFakePhone(options: PhoneOptions = {}) {
  const { now = "2027-01-11T22:00:00Z", timeZone = "Europe/London" } = options;
  const clock = createFakeClock(now, timeZone);
  const random = createFakeRandom();
  const onboardedDocuments = {
    alarms: options.alarms ?? [],
    settings: { ...DEFAULT_SETTINGS, onboardingStep: "done", ...options.settings },
    installation: { installId: random.createUuid(), trialStartedAt: clock.getNowMs() },
    ...options.documents,
  };

  const foregroundChanges = createEmitter<boolean>();
  let isForeground = true;
  const lifecycle = {
    isForeground: () => isForeground,
    addForegroundListener: foregroundChanges.addListener,
    setForeground(value: boolean) {
      isForeground = value;
      foregroundChanges.emit(value);
    },
  };

  const loggedErrors: { message: string; error: unknown }[] = [];
  const openedSettingsTargets: string[] = [];
  const shownReminders: ScheduledAlarm[] = [];
  const permissions = createFakePermissions((target) => openedSettingsTargets.push(target));
  const alarmSystem = createSimulatedAlarmSystem({
    clock,
    lifecycle,
    permissions,
    onReminder: (reminder) => shownReminders.push(reminder),
  });

  return {
    ...createFakeAudio(),
    alarmSystem,
    backend: options.backend ?? createBackend(null),
    billing: createFakeBilling({ clock }),
    clock,
    deviceLocale: {
      getLanguageTags: () => ["en-US"],
      uses24HourClock: () => true,
      getFirstWeekday: () => 1,
    },
    display: createFakeDisplay(),
    Gradient: ({ children }: GradientProps) => children,
    lifecycle,
    logError: (message: string, error: unknown) => void loggedErrors.push({ message, error }),
    loggedErrors,
    networkMonitor: { isOnline: async () => true },
    notifier: createRecordingNotifier(alarmSystem.notifier),
    openedSettingsTargets,
    permissions,
    random,
    ringer: alarmSystem.ringer,
    shownReminders,
    storage: createFakeStorage(options.isFreshInstall ? {} : onboardedDocuments),
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
