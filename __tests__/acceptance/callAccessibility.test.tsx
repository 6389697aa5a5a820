import { screen } from "@testing-library/react-native";
import { RECORDED_LINES } from "@wakeline/common/callers/recordedLines";
import { AccessibilityInfo } from "react-native";

import type { FakePhone } from "../../test/createFakePhone";
import { type RenderedApp } from "../../test/renderApp";
import { hangOperation } from "../../test/wake/faults";
import { listStoredMornings } from "../../test/wake/listStoredMornings";
import {
  computeShownSum,
  passCall,
  readShownText,
  ringAlarm,
  skipTime,
  typeAnswer,
} from "../../test/wake/wakeActions";

const getLastSoundName = ({ phone }: RenderedApp) =>
  phone.audioPlayer.playedSounds.at(-1)?.soundName;
const getGiveUpButton = () => screen.getByRole("button", { name: "Give up" });

describe("typed answers", () => {
  it.each<[string, (phone: FakePhone) => void]>([
    ["the microphone is denied", (phone) => (phone.permissions.statuses.microphone = "denied")],
    [
      "there is no offline recognizer",
      (phone) => (phone.speechRecognizer.isAvailable = async () => false),
    ],
    [
      "there is no offline voice",
      (phone) => (phone.speechSynthesizer.hasOfflineVoice = async () => false),
    ],
    [
      "the recognizer returns neither result nor error",
      (phone) => (phone.speechRecognizer.recognize = hangOperation),
    ],
  ])("pass the call without a fallback when %s", async (_condition, configurePhone) => {
    const app = await ringAlarm({}, { configurePhone });
    await app.advanceTime(15_000);

    await passCall(app);

    expect(listStoredMornings(app.phone)).toMatchObject([
      { fallback: false, stars: { awake: true } },
    ]);
  });

  it("leave give-up on time when the recognizer hangs", async () => {
    const app = await ringAlarm(
      {},
      { configurePhone: (phone) => (phone.speechRecognizer.recognize = hangOperation) },
    );

    await app.advanceTime(5_000);
    await skipTime(app, 55_000);

    expect(getGiveUpButton()).toBeEnabled();
  });

  it.each(["0123456789", "٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])("accept the digits %s", async (digits) => {
    const app = await ringAlarm();

    await typeAnswer(
      app,
      ` ${String(computeShownSum()).replace(/\d/g, (digit) => digits[Number(digit)]!)} `,
    );

    expect(screen.getByText("You’re awake")).toBeVisible();
  });

  it("are refused past the length limit, with the reason", async () => {
    const app = await ringAlarm({ testType: "reason" });

    await typeAnswer(app, "I have work today ".repeat(30));

    expect(screen.getByRole("alert")).toHaveTextContent(/limit is 500/);
    expect(listStoredMornings(app.phone)).toEqual([]);
  });
});

describe("access", () => {
  it("captions the line that is playing", async () => {
    const app = await ringAlarm({ callerId: "butler" });

    const lineIndex = Number(getLastSoundName(app)?.replace("butler_greeting_", ""));

    expect(screen.getByText(RECORDED_LINES.butler.greeting[lineIndex]!)).toBeVisible();
  });

  it.each([{ quiet: false }, { quiet: true }])(
    "labels every control on the lock screen for %j",
    async (alarm) => {
      const app = await ringAlarm(alarm);

      expect(app.phone.display.isShownOverLockScreen).toBe(true);
      for (const button of screen.getAllByRole("button")) expect(button).toHaveAccessibleName();
    },
  );

  it.each([{ quiet: false }, { quiet: true }])(
    "announces the prompt over a lowered tone for %j",
    async (alarm) => {
      jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

      const app = await ringAlarm(alarm);

      const [expression = ""] = readShownText(/(\d+\s.\s\d+)/);
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringContaining(expression),
      );
      expect(app.phone.alarmSystem.getAudibleTone()?.volume).toBeLessThan(0.1);
    },
  );
});
