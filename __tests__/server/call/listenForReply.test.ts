import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";

import { createVoiceActivityDetector } from "../../../server/src/audio/createVoiceActivityDetector";
import { SAMPLES_PER_MS } from "../../../server/src/call/createReplyRecorder";
import { listenForReply } from "../../../server/src/call/listenForReply";
import { buildProgress } from "../../../test/server/callRequests";
import { createRoomNoise, createVoiceSignal } from "../../../test/server/microphoneSignals";

const FRAME_MS = 10;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Listens for the answer 47. The transcriber returns `transcripts` in order. */
function startListening(transcripts: string[], transcriptionMs = 0) {
  const controller = new AbortController();
  const outcomes: string[] = [];
  const transcribedDurationsMs: number[] = [];

  function recordOutcome(outcome: unknown) {
    outcomes.push(String(outcome));
    controller.abort();
  }

  const listener = listenForReply({
    detector: createVoiceActivityDetector(),
    noInputTimeoutMs: 7_000,
    signal: controller.signal,
    async transcribeAudio(chunks) {
      const transcript = transcripts[transcribedDurationsMs.length] ?? "";
      transcribedDurationsMs.push(chunks.length * FRAME_MS);
      await new Promise((resolve) => setTimeout(resolve, transcriptionMs));
      return transcript;
    },
    classifyTranscript: (text) => submitUtterance(buildProgress(), text, "en").cue,
    onReply: recordOutcome,
    onNoInput: () => recordOutcome("no input"),
    onError: recordOutcome,
  });

  async function streamSignal(signal: Int16Array) {
    const frameSampleCount = FRAME_MS * SAMPLES_PER_MS;
    for (let offset = 0; offset < signal.length; offset += frameSampleCount) {
      if (controller.signal.aborted) return;
      listener.pushSamples(signal.subarray(offset, offset + frameSampleCount));
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    }
  }

  return {
    outcomes,
    transcribedDurationsMs,
    streamSpeech: (durationMs: number) => streamSignal(createVoiceSignal(durationMs)),
    streamSilence: (durationMs: number) => streamSignal(createRoomNoise(durationMs)),
  };
}

it.each([
  ["forty-seven", 250],
  ["fifty-two", 1_200],
  ["let me sleep", 1_200],
])("ends the reply %j after exactly %i ms of silence", async (transcript, silenceMs) => {
  const { outcomes, streamSpeech, streamSilence } = startListening([transcript]);
  await streamSpeech(500);

  await streamSilence(silenceMs - FRAME_MS);
  expect(outcomes).toEqual([]);

  await streamSilence(FRAME_MS);
  expect(outcomes).toEqual([transcript]);
});

it("joins an answer across a pause of one second", async () => {
  const { outcomes, streamSpeech, streamSilence } = startListening(["forty", "forty seven"]);

  await streamSpeech(500);
  await streamSilence(1_000);
  await streamSpeech(500);
  await streamSilence(250);

  expect(outcomes).toEqual(["forty seven"]);
});

it("discards a correct transcript when the sleeper has spoken again since", async () => {
  const { outcomes, streamSpeech, streamSilence } = startListening(["47", "47, no, 48"], 500);

  await streamSpeech(500);
  await streamSilence(200);
  await streamSpeech(100);
  await streamSilence(1_200);

  expect(outcomes).toEqual(["47, no, 48"]);
});

it("transcribes the speech with 300 ms before it and 150 ms after it", async () => {
  const { transcribedDurationsMs, streamSpeech, streamSilence } = startListening(["47"]);

  await streamSilence(1_000);
  await streamSpeech(500);
  await streamSilence(250);

  expect(transcribedDurationsMs[0]).toBeCloseTo(950, -2);
});

it("keeps listening after a phrase that the transcriber invented for a snore", async () => {
  const { outcomes, streamSpeech, streamSilence } = startListening(["Thanks for watching!", "47"]);

  await streamSpeech(500);
  await streamSilence(1_500);
  await streamSpeech(500);
  await streamSilence(250);

  expect(outcomes).toEqual(["47"]);
});

it("does not transcribe the echo of the caller's last syllable", async () => {
  const { transcribedDurationsMs, streamSpeech, streamSilence } = startListening(["teen"]);

  await streamSpeech(200);
  await streamSilence(1_500);

  expect(transcribedDurationsMs).toEqual([]);
});

it("keeps the start of a reply that follows the question at once", async () => {
  const { transcribedDurationsMs, streamSpeech, streamSilence } = startListening(["47"]);

  await streamSpeech(600);
  await streamSilence(250);

  expect(transcribedDurationsMs[0]).toBeCloseTo(750, -2);
});

it("reports no input after 7 s without speech", async () => {
  const { outcomes } = startListening([]);

  await jest.advanceTimersByTimeAsync(7_000);

  expect(outcomes).toEqual(["no input"]);
});

it("does not cut off a reply that starts just before 7 s", async () => {
  const { outcomes, streamSpeech, streamSilence } = startListening(["47"]);
  await streamSilence(6_900);

  await streamSpeech(500);
  await streamSilence(250);

  expect(outcomes).toEqual(["47"]);
});

it("ends a reply whose audio stops arriving", async () => {
  const { outcomes, streamSpeech } = startListening(["fifty-two"]);
  await streamSpeech(500);

  await jest.advanceTimersByTimeAsync(2_100);

  expect(outcomes).toEqual(["fifty-two"]);
});

it("ends a reply that has no pause after 15 s", async () => {
  const { transcribedDurationsMs, streamSpeech, streamSilence } = startListening(["a radio"]);

  for (let index = 0; index < 40; index++) {
    await streamSpeech(300);
    await streamSilence(100);
  }

  expect(transcribedDurationsMs).toEqual([15_000]);
});
