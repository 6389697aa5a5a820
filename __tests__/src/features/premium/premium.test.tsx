import { screen } from "@testing-library/react-native";

import { DAY_MS } from "../../../../src/core/time/units";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import type { PhoneOptions } from "../../../../test/createFakePhone";
import { renderApp } from "../../../../test/renderApp";
import { createFakeCallBackend } from "../../../../test/wake/createFakeCallBackend";

const NOW_MS = Date.parse("2027-01-11T22:00:00Z");

async function renderWithServer(options: PhoneOptions = {}) {
  const server = createFakeCallBackend();
  jest.spyOn(server, "fetch");
  const app = await renderApp({ backend: server, ...options });

  return {
    ...app,
    server,
    reopenAfter: (durationMs: number) => app.restart(() => app.phone.clock.suspend(durationMs)),
    async openPremium() {
      await app.press("Settings", "tab");
      await app.press("Premium");
    },
  };
}

async function renderSubscriber() {
  const app = await renderWithServer();
  await app.runAction(app.phone.billing.completePurchase);
  return app;
}

describe("the trial", () => {
  it.each([
    [0, "Free trial: 7 days left"],
    [7 * DAY_MS - 1, "Free trial: 1 day left"],
    [7 * DAY_MS, "You’re on the free plan"],
  ])("after %d ms shows %s", async (elapsedMs, expectedText) => {
    const app = await renderWithServer();

    await app.reopenAfter(elapsedMs);
    await app.press("Settings", "tab");

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("gains no time when the clock is set back", async () => {
    const app = await renderWithServer();

    await app.restart(() => {
      app.phone.clock.suspend(4 * DAY_MS);
      app.phone.clock.shiftWallClock(-4 * DAY_MS);
    });

    expect(screen.getByText("Free trial: 3 days left")).toBeVisible();
  });

  it("keeps the alarms when it expires", async () => {
    const app = await renderWithServer({ alarms: [buildAlarm({ label: "Gym" })] });

    await app.reopenAfter(8 * DAY_MS);

    expect(screen.getByRole("switch", { name: /Gym/ })).toBeChecked();
  });

  it("shows its ending notice only until it is closed", async () => {
    const app = await renderWithServer();
    await app.reopenAfter(5 * DAY_MS);

    await app.press("Close");
    await app.reopenAfter(DAY_MS);

    expect(screen.queryByText(/trial ends soon/)).toBeNull();
  });

  it("does not contact the server while calls are kept offline", async () => {
    const app = await renderWithServer({ settings: { keepCallsOffline: true } });

    expect(app.server.fetch).not.toHaveBeenCalled();
  });
});

describe("a purchase", () => {
  it.each([
    ["grant", /Premium is active/],
    ["pending", /payment is pending/],
    ["refuse", /declined the request/],
    ["cancel", /\$4.99 a month/],
  ])("in store mode %s shows %s", async (mode, expectedText) => {
    const app = await renderWithServer();
    app.phone.billing.mode = mode;

    await app.openPremium();
    await app.press("Subscribe");

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    ["invalidReceipt", /isn’t valid/],
    ["receiptExpired", /has expired/],
    ["receiptRevoked", /was refunded/],
    ["storeUnavailable", /we’ll keep trying/],
  ])(
    "that the server refuses with %s is explained and left unfinished",
    async (code, expectedText) => {
      const app = await renderWithServer();
      app.server.entitlementRefusalCode = code;

      await app.openPremium();
      await app.press("Subscribe");

      expect(screen.getByText(expectedText)).toBeVisible();
      expect(app.phone.billing.finishedReceipts).toEqual([]);
    },
  );

  it("is not offered in a build without a server, which could not verify it", async () => {
    const app = await renderWithServer({ backend: undefined });

    await app.openPremium();

    expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
  });

  it("is finished when the server recovers", async () => {
    const app = await renderWithServer();
    app.server.entitlementRefusalCode = "storeUnavailable";
    await app.runAction(app.phone.billing.completePurchase);

    app.server.entitlementRefusalCode = null;
    await app.advanceTime(60_000);

    expect(app.phone.billing.finishedReceipts).toEqual([app.phone.billing.receipt]);
  });

  it("that completes while the app is closed is granted at launch", async () => {
    const app = await renderWithServer();

    await app.restart(app.phone.billing.completePurchase);

    expect(app.phone.storage.getDocument("subscription").premiumUntil).toBe(NOW_MS + 30 * DAY_MS);
  });
});

describe("a restore", () => {
  it("activates Premium on a new install", async () => {
    const previousInstall = await renderSubscriber();
    previousInstall.kill();
    const app = await renderWithServer();
    app.phone.billing.restore = previousInstall.phone.billing.restore;

    await app.openPremium();
    await app.press("Restore purchase");

    expect(screen.getByText("Premium is active")).toBeVisible();
  });

  it("says so when the account has no subscription", async () => {
    const app = await renderWithServer();

    await app.openPremium();
    await app.press("Restore purchase");

    expect(screen.getByText(/No subscription was found/)).toBeVisible();
  });
});

it.each([
  ["storeUnavailable", 29, "Premium is active"],
  ["storeUnavailable", 30, "You’re on the free plan"],
  ["receiptRevoked", 10, "You’re on the free plan"],
])("shows a subscriber who gets %s on day %d: %s", async (code, dayCount, expectedText) => {
  const app = await renderSubscriber();
  app.server.entitlementRefusalCode = code;

  await app.reopenAfter(dayCount * DAY_MS);
  await app.press("Settings", "tab");

  expect(screen.getByText(expectedText)).toBeVisible();
});
