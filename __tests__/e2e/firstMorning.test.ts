import type { Browser } from "playwright-core";

import { launchChromium, openPreviewPage } from "../../dev/preview/openPreviewPage";
import { solveShownSum } from "../../dev/preview/solveShownSum";
import { startPreviewServer } from "../../dev/preview/startPreviewServer";

const BUILD_TIMEOUT_MS = 180_000;

let browser: Browser;
let preview: Awaited<ReturnType<typeof startPreviewServer>>;

beforeAll(async () => {
  preview = await startPreviewServer();
  browser = await launchChromium();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await preview?.stop();
});

it("goes from onboarding to Morning Result in Chromium", async () => {
  const page = await openPreviewPage(browser, {
    url: preview.url,
    viewport: { width: 900, height: 840 },
  });
  const phone = page.frameLocator("iframe");
  const pressButton = (name: string) => phone.getByRole("button", { name, exact: true }).click();

  await phone.getByLabel("First name").fill("Sleeper");
  await pressButton("Continue");
  await pressButton("Continue");
  await phone.getByRole("switch", { name: "Keep every call offline" }).click();
  await pressButton("Continue");
  await pressButton("Continue");
  await pressButton("Continue");
  await pressButton("Add alarm");
  await pressButton("Save");
  await phone.getByText("Next alarm").waitFor();
  await page.getByRole("button", { name: "+1 day" }).click();
  await phone.getByLabel("Your answer").fill(await solveShownSum(phone));
  await pressButton("Send");

  expect(await phone.getByText(/of 30 XP/).innerText()).toBe("20 of 30 XP");
});
