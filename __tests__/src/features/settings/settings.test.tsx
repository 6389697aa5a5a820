import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import arabic from "../../../../src/core/i18n/locales/ar.json";
import german from "../../../../src/core/i18n/locales/de.json";
import portuguese from "../../../../src/core/i18n/locales/pt.json";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { buildMorning } from "../../../../test/builders/buildMorning";
import { buildHistoryDocuments } from "../../../../test/collection/buildHistoryDocuments";
import { buildPrayerConfig } from "../../../../test/prayer/buildPrayerConfig";
import { renderApp, type RenderedApp } from "../../../../test/renderApp";
import { passCall, ringAlarm } from "../../../../test/wake/wakeActions";

async function chooseLanguage(app: RenderedApp, query: string, nativeName: string) {
  await app.press("Settings", "tab");
  await app.press(/^Language/);
  await app.typeText("Search", query);
  await app.press(nativeName, "radio");
}

async function eraseUsedPhone() {
  const reminders = { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true };
  const app = await renderApp({
    alarms: [buildAlarm(), buildAlarm({ id: "corrupt", time: "99:99" })],
    documents: {
      ...buildHistoryDocuments([buildMorning()]),
      prayerConfig: buildPrayerConfig("london", { reminders }),
      liveQuota: { date: "2027-01-11", callsUsed: 2 },
      installation: { installId: "install-1", trialStartedAt: Date.parse("2027-01-08T22:00Z") },
    },
  });
  await app.press("Settings", "tab");
  await app.press("Erase all local data");
  await app.press("Delete");
  return app;
}

it("applies dark mode to the navigation bar", async () => {
  const app = await renderApp();

  await app.press("Settings", "tab");
  await app.press("Theme");
  await app.press("Dark", "radio");

  expect(app.phone.display.navigationBarScheme).toBe("dark");
});

describe("erase all local data", () => {
  it("cancels everything scheduled", async () => {
    const app = await eraseUsedPhone();

    expect(await app.phone.notifier.listScheduledIds()).toEqual([]);
  });

  it("keeps only the installation and the call count", async () => {
    const app = await eraseUsedPhone();

    expect((await app.phone.storage.getAllKeys()).sort()).toEqual(["installation", "liveQuota"]);
  });

  it("does not restart the trial", async () => {
    const app = await eraseUsedPhone();

    await app.completeOnboarding();

    expect(screen.getByText("Free trial: 4 days left")).toBeVisible();
  });

  it("is unavailable while a proof is pending", async () => {
    const app = await ringAlarm({ proofDelayMin: 5 });
    await passCall(app);
    await app.press("Done");

    await app.press("Settings", "tab");

    expect(screen.getByRole("button", { name: "Erase all local data" })).toBeDisabled();
  });
});

describe("the language", () => {
  it("follows the phone's regional tag by default", async () => {
    await renderApp({
      configurePhone: ({ deviceLocale }) => (deviceLocale.getLanguageTags = () => ["pt-BR"]),
    });

    expect(screen.getByText(portuguese.alarms.emptyTitle)).toBeVisible();
  });

  it("changes the texts of scheduled alarms", async () => {
    const app = await renderApp({ alarms: [buildAlarm()] });

    await chooseLanguage(app, " GERMAN", "Deutsch");

    expect(app.phone.alarmSystem.state.alarmsById["alarm:alarm-1"].texts).toMatchObject({
      title: german.alarms.defaultLabel,
      sumPrompt: german.system.sumPrompt,
    });
  });

  it("is stored before a change of direction reloads the app", async () => {
    const app = await renderApp();
    const reload = jest
      .spyOn(app.phone.display, "reloadWithLayoutDirection")
      .mockImplementation((direction) => [
        direction,
        app.phone.storage.getDocument("settings").locale,
      ]);

    await chooseLanguage(app, "arabic", "العربية");

    expect(reload).toHaveReturnedWith(["rtl", "ar"]);
  });

  it("of the call is reported when the phone has no voice for it", async () => {
    const app = await renderApp({ settings: { callLocale: "sw" } });
    app.phone.speechSynthesizer.hasOfflineVoice = async () => false;

    await app.press("Settings", "tab");

    expect(screen.getByText(/recorded calls play in English/)).toBeVisible();
  });
});

describe("in Arabic", () => {
  it.each([
    ["western", "06:45"],
    ["native", "٠٦:٤٥"],
  ] as const)("%s digits write the time as %s", async (digits, expectedText) => {
    await renderApp({
      settings: { locale: "ar", digits },
      alarms: [buildAlarm({ time: "06:45" })],
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("the time picker keeps hours left of minutes", async () => {
    const app = await renderApp({ settings: { locale: "ar" } });

    await app.press(arabic.alarms.add);

    const [leftToRightView] = screen.root.findAll(
      ({ props }) => StyleSheet.flatten(props.style)?.direction === "ltr",
    );
    const inputLabels = leftToRightView
      .findAllByType("TextInput")
      .map(({ props }) => props["aria-label"]);
    expect(inputLabels).toEqual([arabic.time.hour, arabic.time.minute]);
  });
});
