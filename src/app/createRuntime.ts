import { applyLayoutDirection, formatterAtom } from "../atoms/localization";
import { refreshApp } from "../atoms/refreshApp";
import type { Services } from "../atoms/Services";
import { userSettingsAtom } from "../atoms/settings";
import { quarantinedKeysAtom } from "../atoms/storageStatus";
import { isForegroundAtom, refreshSystemSettings } from "../atoms/system";
import type { Unsubscribe } from "../core/platform/events";
import type { Feature } from "../features/Feature";
import { loadStoredData } from "./loadStoredData";
import { watchScheduleValidity } from "./watchScheduleValidity";

/** The app without its interface. */
export interface Runtime {
  /** Loads the stored data and starts the features. Later calls return the first call's promise. */
  start(): Promise<void>;
  /** Replans without starting the features, as Android's headless task needs. */
  syncSchedule(): Promise<void>;
  stop(): void;
}

export function createRuntime(services: Services, features: Feature[]): Runtime {
  const { lifecycle, logError, store } = services;
  const subscriptions: Unsubscribe[] = [];
  let loading: Promise<void> | undefined;
  let starting: Promise<void> | undefined;

  async function loadData(): Promise<void> {
    await loadStoredData(services);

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

  async function refreshSchedule(): Promise<void> {
    await (loading ??= loadData());
    await refreshFeatures();
    await refreshApp(services);
  }

  /** A new direction reloads the app, which would interrupt a ring. */
  function applyLayoutDirectionUnlessRinging(): void {
    const isRinging = features.some(({ overlay }) => overlay && store.get(overlay.isVisibleAtom));
    if (!isRinging) applyLayoutDirection(services);
  }

  async function handleForegroundChange(isForeground: boolean): Promise<void> {
    store.set(isForegroundAtom, isForeground);
    void refreshFeatures();
    if (!isForeground) return;
    await refreshApp(services);
    applyLayoutDirectionUnlessRinging();
  }

  async function startFeatures(): Promise<void> {
    await (loading ??= loadData());
    // The data may have been loaded by a headless task, long before the interface opened.
    refreshSystemSettings(services);
    subscriptions.push(
      lifecycle.addForegroundListener(handleForegroundChange),
      watchScheduleValidity(services, refreshSchedule),
    );
    void refreshFeatures();
    await Promise.all(features.map(startFeature));
    applyLayoutDirectionUnlessRinging();
    void refreshApp(services);
  }

  return {
    start: () => (starting ??= startFeatures()),
    syncSchedule: refreshSchedule,
    stop: () => subscriptions.splice(0).forEach((unsubscribe) => unsubscribe()),
  };
}
