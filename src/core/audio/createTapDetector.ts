import { createFrameAnalyzer } from "./createFrameAnalyzer";
import { createKnockDetector } from "./createKnockDetector";
import { createWaterDetector } from "./createWaterDetector";
import type { Frame, SoundDetector } from "./frames";
import { convertPowerToDb } from "./levels";

/** A detector treats what it hears during this time as background. */
export const CALIBRATION_DURATION_MS = 1_000;

/** A capture can start with the microphone's start-up silence or the end of the alarm tone. */
const SETTLING_DURATION_MS = 200;

const METER_RANGE_DB = 70;

type TapSound = "knock" | "water";

interface TapDetector {
  /** Returns the sound that `samples` completes, if any. Detection continues after a result. */
  pushSamples(samples: Int16Array): TapSound | null;
}

/** Detects three knocks or running water in one capture of 16 kHz mono chunks of any size. */
export function createTapDetector(): TapDetector {
  const frameAnalyzer = createFrameAnalyzer();
  const backgroundFrames: Frame[] = [];
  let knockDetector: SoundDetector | undefined;
  let waterDetector: SoundDetector | undefined;

  function pushFrame(frame: Frame): TapSound | null {
    if (frame.startMs < CALIBRATION_DURATION_MS) {
      if (frame.startMs >= SETTLING_DURATION_MS) backgroundFrames.push(frame);
      return null;
    }

    knockDetector ??= createKnockDetector(backgroundFrames);
    waterDetector ??= createWaterDetector(backgroundFrames);
    const isKnock = knockDetector.pushFrame(frame);
    const isWater = waterDetector.pushFrame(frame);
    if (isWater) return "water";
    return isKnock ? "knock" : null;
  }

  function pushSamples(samples: Int16Array): TapSound | null {
    const sounds = frameAnalyzer.pushSamples(samples).map(pushFrame);
    return sounds.find((sound) => sound !== null) ?? null;
  }

  return { pushSamples };
}

/** Returns the RMS level of `samples` on a decibel scale from 0 (-70 dBFS) to 1 (full scale). */
export function measureLevel(samples: Int16Array): number {
  if (samples.length === 0) return 0;

  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.max(0, 1 + convertPowerToDb(energy / samples.length) / METER_RANGE_DB);
}
