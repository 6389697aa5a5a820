import { createSeededRandom } from "@wakeline/common/challenge/random";
import { CALL_INPUT_SAMPLE_RATE_HZ } from "@wakeline/common/protocol/limits";

import { SAMPLES_PER_MS } from "../../server/src/call/createReplyRecorder";

const VOICE_PITCH_HZ = 220;
const FADE_OUT_MS = 10;
const QUIET_ROOM_AMPLITUDE = 20;

/** A voiced sound that lasts into its last 10 ms, so that the end of speech is exact. */
export function createVoiceSignal(durationMs: number, amplitude = 6_000): Int16Array {
  const sampleCount = durationMs * SAMPLES_PER_MS;
  const radiansPerSample = (2 * Math.PI * VOICE_PITCH_HZ) / CALL_INPUT_SAMPLE_RATE_HZ;
  return new Int16Array(sampleCount).map((_, index) => {
    const gain = Math.min(1, (sampleCount - index) / (FADE_OUT_MS * SAMPLES_PER_MS)) ** 2;
    return gain * amplitude * Math.sin(index * radiansPerSample);
  });
}

export function createRoomNoise(durationMs: number, amplitude = QUIET_ROOM_AMPLITUDE): Int16Array {
  const getFloat = createSeededRandom(1);
  return new Int16Array(durationMs * SAMPLES_PER_MS).map(() => amplitude * (2 * getFloat() - 1));
}
