import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import appConfig from "../../../../app.json";
import { createBackend } from "../../api/createBackend";
import type { AppDependencies } from "../AppDependencies";
import { createAudioInput } from "./createAudioInput";
import { createAudioPlayer } from "./createAudioPlayer";
import { createBilling } from "./createBilling";
import { createNotifier } from "./createNotifier";
import { createPcmPlayer } from "./createPcmPlayer";
import { createPermissions } from "./createPermissions";
import { createRinger } from "./createRinger";
import { createSpeechSynthesizer } from "./createSpeechSynthesizer";
import { Gradient } from "./Gradient";
import { logError } from "./logError";
import {
  createClock,
  createDeviceLocale,
  createDisplay,
  createLifecycle,
  createNetworkMonitor,
  createRandomSource,
} from "./system";

export function createDeviceDependencies(): AppDependencies {
  const { microphone, speechRecognizer } = createAudioInput();
  const permissions = createPermissions();

  return {
    audioPlayer: createAudioPlayer(),
    backend: createBackend(appConfig.backendUrl),
    billing: createBilling(),
    clock: createClock(),
    deviceLocale: createDeviceLocale(),
    display: createDisplay(),
    Gradient,
    lifecycle: createLifecycle(),
    logError,
    microphone,
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(permissions),
    pcmPlayer: createPcmPlayer(),
    permissions,
    random: createRandomSource(),
    ringer: createRinger(),
    speechRecognizer,
    speechSynthesizer: createSpeechSynthesizer(),
    storage: createAsyncStorage("wakeline"),
  };
}
