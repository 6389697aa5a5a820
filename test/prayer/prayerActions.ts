import type { PrayerConfig } from "../../src/models/PrayerConfig";
import { renderApp, type RenderedApp } from "../renderApp";

/** Launches the app on the Prayer tab, by default on a phone in the location's time zone. */
export async function openPrayerTab(
  prayerConfig: PrayerConfig | null,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp({
    timeZone: prayerConfig?.location.timeZone,
    ...options,
    documents: { prayerConfig, ...options.documents },
  });
  await app.press("Prayer", "tab");
  return app;
}

/** Needs the city search to be open. */
export async function chooseCity(app: RenderedApp, name: string) {
  await app.typeText("Search for a city", name);
  await app.press(name);
}

/** Needs the Prayer tab to be open, and leaves the prayer settings open. */
export async function choosePrayerSetting(
  app: RenderedApp,
  title: string,
  optionName: string | RegExp,
) {
  await app.press("Prayer settings");
  await app.press(title);
  await app.press(optionName, "radio");
}

export function getStoredPrayerConfig({ phone }: RenderedApp): PrayerConfig {
  return phone.storage.getDocument("prayerConfig");
}
