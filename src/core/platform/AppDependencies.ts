import type { ComponentType, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type {
  AudioPlayer,
  Microphone,
  PcmPlayer,
  SpeechRecognizer,
  SpeechSynthesizer,
} from "./audio";
import type { Backend } from "./Backend";
import type { Billing } from "./Billing";
import type { Clock } from "./Clock";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Notifier } from "./Notifier";
import type { Permissions } from "./Permissions";
import type { RandomSource } from "./RandomSource";
import type { Ringer } from "./Ringer";
import type { AppLifecycle, DeviceLocale, Display, NetworkMonitor } from "./system";

/** A linear gradient from top to bottom. */
export interface GradientProps {
  colors: string[];
  locations?: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that the app needs from its host. An entry point passes these to `createApp`. */
export interface AppDependencies {
  audioPlayer: AudioPlayer;
  backend: Backend;
  billing: Billing;
  clock: Clock;
  deviceLocale: DeviceLocale;
  display: Display;
  Gradient: ComponentType<GradientProps>;
  lifecycle: AppLifecycle;
  /** Writes a handled failure to the device log. Nothing leaves the phone. */
  logError: (message: string, error: unknown) => void;
  microphone: Microphone;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pcmPlayer: PcmPlayer;
  permissions: Permissions;
  random: RandomSource;
  ringer: Ringer;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  storage: KeyValueStorage;
}
