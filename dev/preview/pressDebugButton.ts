import type { Page } from "playwright-core";

/** Runs a debug control on a page that shows the phone without the panel. */
export async function pressDebugButton(page: Page, label: string): Promise<void> {
  await page.evaluate(async (buttonLabel) => {
    const button = window.debugControls
      ?.flatMap(({ buttons }) => buttons)
      .find((candidate) => candidate.label === buttonLabel);
    if (button === undefined) throw new Error(`No debug button has label "${buttonLabel}"`);
    await button.onPress();
  }, label);
}
