import type { Atom, Getter } from "jotai";
import type { ComponentType } from "react";

import type { Services } from "../atoms/Services";
import type { AnyStoredAtom } from "../atoms/storedAtom";
import type { Unsubscribe } from "../core/platform/events";
import type { ScheduledAlarm } from "../core/platform/Notifier";
import type { PlanContext } from "../core/scheduling/planContext";
import type { ScheduleSourceName } from "../core/scheduling/scheduleIds";
import type { StackScreens, TabScreens } from "../navigation/types";

export interface ScheduleSource {
  name: ScheduleSourceName;
  /** The atoms that `plan` reads. A change of any of them replans the schedule. */
  inputs: AnyStoredAtom[];
  plan: (get: Getter, context: PlanContext) => ScheduledAlarm[];
}

/** A ring screen. It covers the navigator, keeps the screen on and shows over the lock screen. */
export interface Overlay {
  isVisibleAtom: Atom<boolean>;
  Component: ComponentType;
}

/** What a feature contributes to the app. */
export interface Feature {
  tabScreens?: TabScreens;
  stackScreens?: StackScreens;
  overlay?: Overlay;
  /** Loaded before the first render and before planning. */
  storedAtoms?: AnyStoredAtom[];
  scheduleSources?: ScheduleSource[];
  /** Runs at launch, at each foreground or clock change, and in Android's headless task. */
  refresh?: (services: Services) => Promise<void>;
  /** Runs once, when the interface first opens. The first render waits for it. */
  start?: (services: Services) => Unsubscribe | Promise<Unsubscribe | undefined>;
}
