import { applyLayoutDirection, formatterAtom, loadInterfaceLanguage } from "../atoms/localization";
import { refreshApp } from "../atoms/refreshApp";
import type { Services } from "../atoms/Services";
import { userSettingsAtom } from "../atoms/settings";
import { quarantinedKeysAtom } from "../atoms/storageStatus";
import { isForegroundAtom, refreshSystemSettings } from "../atoms/system";
import type { Unsubscribe } from "../core/platform/events";
import type { Feature } from "../features/Feature";

/** The app without its interface. */
export interface Runtime {
  /** Loads the stored data and starts the features. Later calls return the first call's promise. */
  start(): Promise<void>;
  /** Replans without starting the features, as Android's headless task needs. */
  syncSchedule(): Promise<void>;
  stop(): void;
}

export function createRuntime(services: Services, features: Feature[]): Runtime {
  const { documents, lifecycle, logError, store, storedAtoms } = services;
  const subscriptions: Unsubscribe[] = [];
  let loading: Promise<void> | undefined;
  let starting: Promise<void> | undefined;

  async function loadQuarantinedKeys(): Promise<void> {
    try {
      store.set(quarantinedKeysAtom, await documents.listQuarantinedKeys());
    } catch (error) {
      logError("Listing the quarantined keys failed", error);
    }
  }

  async function loadData(): Promise<void> {
    refreshSystemSettings(services);
    await Promise.all(storedAtoms.map((storedAtom) => storedAtom.hydrate(services)));
    await Promise.all([loadQuarantinedKeys(), loadInterfaceLanguage(services)]);

    const sourceInputs = features
      .flatMap((feature) => feature.scheduleSources ?? [])
      .flatMap(({ inputs }) => inputs);
    for (const input of new Set([
      userSettingsAtom,
      formatterAtom,
      quarantinedKeysAtom,
      ...sourceInputs,
    ])) {
      subscriptions.push(store.sub(input, services.syncSchedule));
    }
  }

  async function startFeature({ start }: Feature): Promise<void> {
    try {
      const unsubscribe = await start?.(services);
      if (unsubscribe) subscriptions.push(unsubscribe);
    } catch (error) {
      logError("Starting a feature failed", error);
    }
  }

  async function refreshFeatures(): Promise<void> {
    await Promise.all(
      features.map(({ refresh }) =>
        refresh?.(services).catch((error) => logError("Refreshing a feature failed", error)),
      ),
    );
  }

  async function handleForegroundChange(isForeground: boolean): Promise<void> {
    store.set(isForegroundAtom, isForeground);
    void refreshFeatures();
    if (!isForeground) return;
    await refreshApp(services);
    applyLayoutDirection(services);
  }

  async function startFeatures(): Promise<void> {
    await (loading ??= loadData());
    // The data may have been loaded by a headless task, long before the interface opened.
    refreshSystemSettings(services);
    subscriptions.push(lifecycle.addForegroundListener(handleForegroundChange));
    void refreshFeatures();
    await Promise.all(features.map(startFeature));
    applyLayoutDirection(services);
    void refreshApp(services);
  }

  return {
    start: () => (starting ??= startFeatures()),
    async syncSchedule() {
      await (loading ??= loadData());
      await refreshFeatures();
      await refreshApp(services);
    },
    stop: () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()),
  };
}
