import type { Browser } from "playwright-core";

import { launchChromium } from "./openPreviewPage";
import { startPreviewServer } from "./startPreviewServer";

/** Runs `task` with Chromium and the URL of the built preview's phone, then stops both. */
export async function withPreview(
  task: (browser: Browser, phoneUrl: string) => Promise<void>,
  chromiumFlags?: string[],
): Promise<void> {
  const browser = await launchChromium(chromiumFlags);
  try {
    const { url, stop } = await startPreviewServer();
    await task(browser, `${url}/phone.html`).finally(stop);
  } finally {
    await browser.close();
  }
}
