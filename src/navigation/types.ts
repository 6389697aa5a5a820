import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";
import type { ComponentType } from "react";

import type { WakeOptions } from "../models/Alarm";

export type TabParamList = {
  Alarms: undefined;
  Collection: undefined;
  Prayer: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  AlarmEditor: { alarmId?: string; isFajr?: boolean };
  AlarmDiagnostics: undefined;
  PracticeCall: { options: WakeOptions; isFajr: boolean };
  Profiles: undefined;
  ProfileEditor: { profileId?: string };
  StarterPass: undefined;
  MorningHistory: undefined;
  PrayerLocation: undefined;
  PrayerCoordinates: undefined;
  PrayerSettings: undefined;
  PrayerCalibration: undefined;
  PrayerMonth: undefined;
  PrayerTracker: undefined;
  BedsideClock: undefined;
  Timers: undefined;
  TimerEditor: undefined;
  Stopwatch: undefined;
  Events: undefined;
  EventEditor: { eventId?: string };
  Habits: undefined;
  HabitEditor: { habitId?: string };
  Premium: undefined;
  Appearance: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type StackRoute<Name extends keyof StackParamList> = RouteProp<StackParamList, Name>;

export type TabScreens = Partial<Record<keyof TabParamList, ComponentType>>;
export type StackScreens = Partial<Record<keyof StackParamList, ComponentType>>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
