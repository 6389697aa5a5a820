import { screen } from "@testing-library/react-native";

import germanLines from "../../common/src/callers/lines/de.json";
import type { FakePhone } from "../../test/createFakePhone";
import { ringAlarm } from "../../test/wake/wakeActions";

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

it("plays the English recording under a translated caption without an offline voice", async () => {
  const app = await ringGermanCall(
    (phone) => (phone.speechSynthesizer.hasOfflineVoice = async () => false),
  );

  expect(app.phone.audioPlayer.playedSounds[0]?.soundName).toMatch(/^coach_greeting/);
  expect(greeting.filter((line) => screen.queryByText(line))).toHaveLength(1);
});
