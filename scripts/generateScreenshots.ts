import { mkdirSync } from "node:fs";

import type { Browser, Page } from "playwright-core";

import { createSampleDocuments } from "../dev/preview/createSampleDocuments";
import { openPreviewPage } from "../dev/preview/openPreviewPage";
import { pressDebugButton } from "../dev/preview/pressDebugButton";
import { solveShownSum } from "../dev/preview/solveShownSum";
import { withPreview } from "../dev/preview/withPreview";

const OUTPUT_DIRECTORY = "docs/screenshots";
const EVENING_MS = Date.parse("2027-03-15T23:10:00Z");
const ANIMATION_DURATION_MS = 3_500;

async function captureScreen(
  page: Page,
  name: string,
  colorScheme: "light" | "dark",
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.jpg`, quality: 85 });
}

async function captureScreens(browser: Browser, url: string): Promise<void> {
  const page = await openPreviewPage(browser, {
    url,
    deviceScaleFactor: 2,
    documents: createSampleDocuments({ alarmCount: 2, morningCount: 11 }, EVENING_MS),
    hostState: { clockOffsetMs: EVENING_MS - Date.now() },
  });

  await captureScreen(page, "home", "light");
  await page.getByRole("tab", { name: "Prayer" }).click();
  await captureScreen(page, "prayer", "dark");
  await page.getByRole("tab", { name: "Collection" }).click();
  await captureScreen(page, "collection", "light");

  await pressDebugButton(page, "+1 day");
  await page.getByLabel("Your answer").fill("five more minutes");
  await page.getByRole("button", { name: "Send" }).click();
  await captureScreen(page, "call", "dark");
  await page.getByLabel("Your answer").fill(await solveShownSum(page));
  await page.getByRole("button", { name: "Send" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await captureScreen(page, "result", "dark");
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
void withPreview(captureScreens);
