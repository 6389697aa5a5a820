import { screen } from "@testing-library/react-native";

import germanLines from "../../common/src/callers/lines/de.json";
import type { FakePhone } from "../../test/createFakePhone";
import { buildPrayerConfig } from "../../test/prayer/buildPrayerConfig";
import { type RenderedApp } from "../../test/renderApp";
import { hangOperation, rejectOperation } from "../../test/wake/faults";
import { listStoredMornings } from "../../test/wake/listStoredMornings";
import {
  computeShownSum,
  enterOnNumberPad,
  readShownText,
  ringAlarm,
  sayAnswer,
  skipTime,
  waitUntilListening,
} from "../../test/wake/wakeActions";

const getLastSoundName = ({ phone }: RenderedApp) =>
  phone.audioPlayer.playedSounds.at(-1)?.soundName;
const getGiveUpButton = () => screen.getByRole("button", { name: "Give up" });

describe("a recorded call", () => {
  it("disables give-up until 60 s on Standard difficulty", async () => {
    const app = await ringAlarm({ time: "22:01", difficulty: "standard" });

    await skipTime(app, 59_000);
    expect(getGiveUpButton()).toBeDisabled();
    await app.advanceTime(1_000);
    expect(getGiveUpButton()).toBeEnabled();
  });

  it("ends with a spoken correct answer, and records three stars", async () => {
    const app = await ringAlarm();

    await sayAnswer(app, `um, it's ${computeShownSum()}`);

    expect(app.phone.alarmSystem.state.rings).toEqual([]);
    expect(listStoredMornings(app.phone)).toMatchObject([
      { date: "2027-01-12", testType: "math", stars: { awake: true, quick: true, stillUp: true } },
    ]);
  });

  it("leads through the goodbye and the result back to Home", async () => {
    const app = await ringAlarm();
    await sayAnswer(app, computeShownSum());

    await app.advanceTime(2_000);
    await app.press("Done");

    expect(getLastSoundName(app)).toMatch(/^coach_call_end/);
    expect(screen.getByRole("tab", { name: "Alarms" })).toBeVisible();
  });

  it("closes with the caller's give-up line", async () => {
    const app = await ringAlarm({ difficulty: "gentle" });

    await app.press("Give up");

    expect(getLastSoundName(app)).toMatch(/^coach_give_up/);
    expect(listStoredMornings(app.phone)).toMatchObject([{ gaveUp: true }]);
  });

  it.each([
    ["yeah", "vague_reply"],
    ["five more minutes", "snooze_request"],
    ["I'm awake", "awake_claim"],
    ["999", "incorrect_answer"],
  ])("continues after %j with a %s line", async (reply, expectedCue) => {
    const app = await ringAlarm();

    await sayAnswer(app, reply);

    expect(getLastSoundName(app)).toContain(expectedCue);
  });

  it("speaks the name and the question with the phone's voice", async () => {
    const app = await ringAlarm({}, { settings: { firstName: "Sam" } });

    await waitUntilListening(app);

    expect(app.phone.speechSynthesizer.spokenTexts).toEqual([
      "Hello, Sam.",
      expect.stringMatching(/^What is \d+ \w+ \d+\?$/),
    ]);
  });

  it("speaks the question once a slow speech engine has started", async () => {
    const app = await ringAlarm(
      {},
      {
        configurePhone: (phone) =>
          jest.spyOn(phone.speechSynthesizer, "hasOfflineVoice").mockResolvedValueOnce(false),
      },
    );

    await waitUntilListening(app);

    expect(app.phone.speechSynthesizer.spokenTexts).toHaveLength(1);
  });

  it("raises the caller's volume with the ramp", async () => {
    const app = await ringAlarm({ ramp: true });

    await skipTime(app, 30_000);
    await sayAnswer(app, "yeah");

    const volumes = app.phone.audioPlayer.playedSounds.map(({ volume }) => volume);
    expect([volumes[0], volumes.at(-1)]).toEqual([0.3, 1]);
  });

  it("listens during the caller's turn only after a tap on the microphone", async () => {
    const app = await ringAlarm();
    expect(app.phone.speechRecognizer.emitResult).toBeNull();

    await app.press("Tap to speak");

    expect(app.phone.speechRecognizer.emitResult).not.toBeNull();
  });

  it("does not interrupt a countback that pauses between numbers", async () => {
    const app = await ringAlarm({ testType: "countback" });
    const [start = 0, step = 0] = readShownText(/from (\d+) in steps of (\d)/).map(Number);
    await waitUntilListening(app);

    for (const stepCount of [1, 2, 3, 4, 5]) {
      await app.runAction(() =>
        app.phone.speechRecognizer.emitResult!(`${start - stepCount * step}`),
      );
    }

    expect(screen.getByText("You’re awake")).toBeVisible();
  });

  it("does not prompt again while the sleeper is typing", async () => {
    const app = await ringAlarm();
    await waitUntilListening(app);
    await app.press("Keyboard");

    for (const draft of ["f", "fo", "for"]) {
      await app.typeText("Your answer", draft);
      await app.advanceTime(5_000);
    }

    expect(getLastSoundName(app)).toMatch(/^coach_prompt/);
  });

  it("hides the three words after the sum, also where the sleeper repeated them", async () => {
    const app = await ringAlarm({ testType: "threeWords" });
    const [words = ""] = readShownText(/three words: (.+)/);

    await sayAnswer(app, `${words}, ${computeShownSum()}`);
    expect(screen.queryByText(new RegExp(words))).toBeNull();
    await sayAnswer(app, words);

    expect(screen.getByText("You’re awake")).toBeVisible();
  });

  it("asks in a call language that has no lines, between lines of the interface language", async () => {
    const app = await ringAlarm({ testType: "reason" }, { settings: { callLocale: "yue" } });

    await waitUntilListening(app);

    expect(getLastSoundName(app)).toMatch(/^coach_prompt/);
    expect(app.phone.speechSynthesizer.spokenTexts).toEqual([
      expect.stringMatching(/\p{Script=Han}/u),
    ]);
  });
});

describe("a translated call", () => {
  const { greeting } = germanLines.coach;

  function ringGermanCall(configurePhone: (phone: FakePhone) => void) {
    return ringAlarm({ callerId: "coach" }, { settings: { callLocale: "de" }, configurePhone });
  }

  it("speaks translated lines with the caller's pitch and rate", async () => {
    const app = await ringGermanCall((phone) => jest.spyOn(phone.speechSynthesizer, "speak"));

    const [text, options] = jest.mocked(app.phone.speechSynthesizer.speak).mock.calls[0]!;
    expect(greeting).toContain(text);
    expect(options).toMatchObject({ locale: "de", pitch: 1.15, rate: 0.95 });
  });

  it.each([
    ["is missing", async () => false],
    ["cannot be queried", rejectOperation],
  ])(
    "plays the English recording under its caption when the voice %s",
    async (_condition, hasOfflineVoice) => {
      const app = await ringGermanCall(
        (phone) => (phone.speechSynthesizer.hasOfflineVoice = hasOfflineVoice),
      );

      expect(app.phone.audioPlayer.playedSounds[0]?.soundName).toMatch(/^coach_greeting/);
      expect(greeting.filter((line) => screen.queryByText(line))).toHaveLength(1);
    },
  );
});

describe("the classic tone", () => {
  it.each<[string, (phone: FakePhone) => void]>([
    ["playback fails", (phone) => (phone.audioPlayer.play = rejectOperation)],
    ["playback hangs", (phone) => (phone.audioPlayer.play = hangOperation)],
    ["the synthesizer fails", (phone) => (phone.speechSynthesizer.speak = rejectOperation)],
    ["the recognizer fails", (phone) => (phone.speechRecognizer.recognize = rejectOperation)],
  ])("plays until a typed sum when %s", async (_condition, configurePhone) => {
    const app = await ringAlarm({}, { configurePhone });

    await app.advanceTime(10_000);
    expect(app.phone.alarmSystem.getAudibleTone()).toMatchObject({ soundName: "tone_classic" });
    await enterOnNumberPad(app, computeShownSum());

    expect(listStoredMornings(app.phone)).toMatchObject([
      { live: false, fallback: true, stars: { awake: true } },
    ]);
  });
});

describe("a Fajr call", () => {
  it.each([
    [true, /^Fajr in 30 min$/, /^Fajr is in 30 minutes\.$/],
    [false, /^Sunrise in \d/, /^Sunrise is in \d+ minutes\.$/],
  ])(
    "with appliesSuhoorOffset %s, shows and says the time left",
    async (appliesSuhoorOffset, shownText, spokenText) => {
      const prayerConfig = buildPrayerConfig("london", { suhoorOffsetMin: -30 });
      const app = await ringAlarm(
        { isFajr: true, callerId: "random", appliesSuhoorOffset },
        { documents: { prayerConfig } },
      );

      await waitUntilListening(app);

      expect(screen.getByText(shownText)).toBeVisible();
      expect(app.phone.speechSynthesizer.spokenTexts[0]).toMatch(spokenText);
    },
  );
});
