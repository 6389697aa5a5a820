import { AppRegistry } from "react-native";

import appManifest from "../../app.json";
import type { createApp } from "./createApp";

/** Registers the root component, and the task that Android runs after boot and after each ring. */
export function registerApp({ App, runtime }: ReturnType<typeof createApp>): void {
  AppRegistry.registerComponent(appManifest.name, () => App);
  AppRegistry.registerHeadlessTask("SyncSchedule", () => runtime.syncSchedule);
}
