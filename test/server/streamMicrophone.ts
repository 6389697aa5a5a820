import { sleepUntil } from "../../dev/backend/sleepUntil";
import { SAMPLES_PER_MS } from "../../server/src/call/createReplyRecorder";
import { createRoomNoise } from "./microphoneSignals";
import type { TestCall } from "./openTestCall";

const FRAME_MS = 20;
const FRAME_SAMPLE_COUNT = FRAME_MS * SAMPLES_PER_MS;
const NOISE_FRAME = createRoomNoise(FRAME_MS);

/**
 * Sends `signals` in real time, then room noise until the call has a new event. As from a
 * microphone, a frame leaves when its last sample is due. Returns the time at which `signals` end.
 */
export async function streamMicrophone(call: TestCall, signals: Int16Array[]): Promise<number> {
  const eventCount = call.events.length;
  let dueAtMs = performance.now();

  async function sendFrame(frame: Int16Array): Promise<void> {
    dueAtMs += frame.length / SAMPLES_PER_MS;
    await sleepUntil(dueAtMs);
    call.sendAudio(frame);
  }

  for (const signal of signals) {
    for (let offset = 0; offset < signal.length; offset += FRAME_SAMPLE_COUNT) {
      await sendFrame(signal.subarray(offset, offset + FRAME_SAMPLE_COUNT));
    }
  }
  const signalEndMs = dueAtMs;
  while (call.events.length === eventCount && call.events.at(-1)?.type !== "close") {
    await sendFrame(NOISE_FRAME);
  }
  return signalEndMs;
}
