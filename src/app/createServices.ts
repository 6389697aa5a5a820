import { createStore } from "jotai";

import { hasScheduleFailedAtom } from "../atoms/schedule";
import type { Services } from "../atoms/Services";
import { installationAtom, userSettingsAtom } from "../atoms/settings";
import { quarantinedKeysAtom } from "../atoms/storageStatus";
import type { AppDependencies } from "../core/platform/AppDependencies";
import { createScheduleSync } from "../core/scheduling/createScheduleSync";
import { createDocumentStore } from "../core/storage/createDocumentStore";
import type { Feature } from "../features/Feature";
import { createSchedulePlan } from "./createSchedulePlan";

export function createServices(dependencies: AppDependencies, features: Feature[]): Services {
  const { clock, logError, notifier, storage } = dependencies;
  const store = createStore();
  const sources = features.flatMap((feature) => feature.scheduleSources ?? []);
  const applySchedule = createScheduleSync(notifier, () =>
    createSchedulePlan({ clock, store }, sources),
  );

  async function syncSchedule(): Promise<void> {
    try {
      await applySchedule();
      store.set(hasScheduleFailedAtom, false);
    } catch (error) {
      logError("syncSchedule failed", error);
      store.set(hasScheduleFailedAtom, true);
    }
  }

  return {
    ...dependencies,
    documents: createDocumentStore(storage, (key) =>
      store.set(quarantinedKeysAtom, (keys) => [...new Set([...keys, key])]),
    ),
    store,
    storedAtoms: [
      userSettingsAtom,
      installationAtom,
      ...features.flatMap((feature) => feature.storedAtoms ?? []),
    ],
    syncSchedule,
  };
}
