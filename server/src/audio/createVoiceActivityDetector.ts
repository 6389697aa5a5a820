import { CALL_INPUT_SAMPLE_RATE_HZ } from "@wakeline/common/protocol/limits";

const FRAME_MS = 10;
const FRAME_SAMPLE_COUNT = (CALL_INPUT_SAMPLE_RATE_HZ * FRAME_MS) / 1_000;
const FULL_SCALE_POWER = 32_768 ** 2;
/** A one-pole high-pass near 130 Hz, which removes a DC offset and rumble. */
const HIGH_PASS_COEFFICIENT = 0.95;

const SPEECH_MARGIN_DB = 10;
/** A shorter sound is a click. */
const MIN_SPEECH_FRAME_COUNT = 3;

// The noise floor falls five times faster than it rises, so it settles at the level that one frame
// in six is below: on a fan, and not on speech, which has gaps.
const NOISE_FLOOR_FALL_DB = 0.3;
const NOISE_FLOOR_RISE_DB = 0.06;
const INITIAL_NOISE_FLOOR_DB = -60;
const MIN_NOISE_FLOOR_DB = -72;

export interface VoiceActivityDetector {
  /** Returns whether `samples` contain speech. */
  pushSamples(samples: Int16Array): boolean;
  /** Returns the duration of the audio since the last speech. */
  getSilenceMs(): number;
}

function measureLevelDb(frame: Int16Array): number {
  let previousSample = frame[0] ?? 0;
  let filteredSample = 0;
  let energy = 0;
  for (const sample of frame) {
    filteredSample = HIGH_PASS_COEFFICIENT * (filteredSample + sample - previousSample);
    previousSample = sample;
    energy += filteredSample * filteredSample;
  }
  return 10 * Math.log10(energy / frame.length / FULL_SCALE_POWER);
}

export function createVoiceActivityDetector(): VoiceActivityDetector {
  const frame = new Int16Array(FRAME_SAMPLE_COUNT);
  let frameSampleCount = 0;
  let noiseFloorDb = INITIAL_NOISE_FLOOR_DB;
  let loudFrameCount = 0;
  let silenceMs = 0;

  /** Returns whether the frame that just filled is speech. */
  function finishFrame(): boolean {
    const levelDb = measureLevelDb(frame);
    frameSampleCount = 0;

    loudFrameCount = levelDb > noiseFloorDb + SPEECH_MARGIN_DB ? loudFrameCount + 1 : 0;
    const floorChangeDb = levelDb > noiseFloorDb ? NOISE_FLOOR_RISE_DB : -NOISE_FLOOR_FALL_DB;
    noiseFloorDb = Math.max(MIN_NOISE_FLOOR_DB, noiseFloorDb + floorChangeDb);

    const isSpeech = loudFrameCount >= MIN_SPEECH_FRAME_COUNT;
    silenceMs = isSpeech ? 0 : silenceMs + FRAME_MS;
    return isSpeech;
  }

  return {
    pushSamples(samples) {
      let hasSpeech = false;
      for (const sample of samples) {
        frame[frameSampleCount++] = sample;
        if (frameSampleCount === FRAME_SAMPLE_COUNT && finishFrame()) hasSpeech = true;
      }
      return hasSpeech;
    },
    getSilenceMs: () => silenceMs,
  };
}
