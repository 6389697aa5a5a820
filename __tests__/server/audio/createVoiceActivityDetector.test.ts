import { createVoiceActivityDetector } from "../../../server/src/audio/createVoiceActivityDetector";
import { createRoomNoise, createVoiceSignal } from "../../../test/server/microphoneSignals";

const FAN_AMPLITUDE = 600;

it.each([
  ["speech in the first samples", createVoiceSignal(100), true],
  ["a quiet room", createRoomNoise(1_000), false],
  ["digital silence", new Int16Array(16_000), false],
  ["a DC offset", new Int16Array(16_000).fill(2_000), false],
  ["a click", Int16Array.of(...createVoiceSignal(10), ...createRoomNoise(100)), false],
])("classifies %s", (_name, samples, isSpeech) => {
  expect(createVoiceActivityDetector().pushSamples(samples)).toBe(isSpeech);
});

it("detects a mumble at -53 dBFS in a quiet room", () => {
  const detector = createVoiceActivityDetector();
  detector.pushSamples(createRoomNoise(1_000));

  expect(detector.pushSamples(createVoiceSignal(200, 100))).toBe(true);
});

it("stops taking a fan for speech within 3 s", () => {
  const detector = createVoiceActivityDetector();
  detector.pushSamples(createRoomNoise(3_000, FAN_AMPLITUDE));

  expect(detector.pushSamples(createRoomNoise(1_000, FAN_AMPLITUDE))).toBe(false);
});

it("detects speech over a fan", () => {
  const detector = createVoiceActivityDetector();
  detector.pushSamples(createRoomNoise(5_000, FAN_AMPLITUDE));

  expect(detector.pushSamples(createVoiceSignal(200))).toBe(true);
});

it("measures silence across chunks that are not whole frames", () => {
  const detector = createVoiceActivityDetector();
  const samples = Int16Array.of(...createVoiceSignal(200), ...createRoomNoise(250));

  for (let offset = 0; offset < samples.length; offset += 77) {
    detector.pushSamples(samples.subarray(offset, offset + 77));
  }

  expect(detector.getSilenceMs()).toBe(250);
});
