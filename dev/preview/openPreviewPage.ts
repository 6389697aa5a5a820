import { execFileSync } from "node:child_process";

import { type Browser, type BrowserContextOptions, chromium, type Page } from "playwright-core";

import { serializeDocument } from "../../src/core/storage/envelope";

interface PreviewPageOptions extends BrowserContextOptions {
  url: string;
  /** The app's stored data, by storage key. */
  documents?: Record<string, unknown>;
  /** The simulated phone's state, by name. See `readHostState`. */
  hostState?: Record<string, unknown>;
}

/** Launches the Chromium at CHROMIUM_PATH, or else the one on PATH. */
export function launchChromium(extraFlags: string[] = []): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  return chromium.launch({
    executablePath,
    args: [
      "--autoplay-policy=no-user-gesture-required",
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      ...extraFlags,
    ],
  });
}

export async function openPreviewPage(
  browser: Browser,
  { url, documents = {}, hostState = {}, ...contextOptions }: PreviewPageOptions,
): Promise<Page> {
  const localStorage = [
    ...Object.entries(documents).map(([name, data]) => ({ name, value: serializeDocument(data) })),
    ...Object.entries(hostState).map(([name, data]) => ({
      name: `host/${name}`,
      value: JSON.stringify(data),
    })),
  ];
  const page = await browser.newPage({
    viewport: { width: 360, height: 760 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...contextOptions,
  });
  await page.goto(url, { waitUntil: "commit" });
  return page;
}
