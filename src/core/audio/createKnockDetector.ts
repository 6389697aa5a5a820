import { type Frame, FRAME_DURATION_MS, getHighBandShareDb, type SoundDetector } from "./frames";
import { getMeanDb } from "./levels";

const REQUIRED_KNOCK_COUNT = 3;

/** A hand knocks at most ten times a second, and faster than a clock that ticks once a second. */
const KNOCK_INTERVAL_MS = { min: 100, max: 800 };

// An impact peaks at once and then only loses energy, whereas airflow builds up and sustains a
// cough, a snore or a word. The spans are relative to the onset frame, and include both ends.
const PRE_ATTACK_SPAN_MS = { from: -50, to: -20 };
const DECAY_SPAN_MS = { from: 50, to: 90 };
const MIN_ATTACK_DB = 15;
const MIN_DECAY_DB = 8;

/** An early reflection or a second knuckle can be slightly louder than the onset. */
const MAX_RISE_AFTER_ONSET_DB = 3;

/** A knuckle puts most of its energy below the high band. A drip or an insect does not. */
const MAX_HIGH_BAND_SHARE_DB = -3;

/** How much a repeating background sound, such as a fast clock, may vary around its peak. */
const BACKGROUND_RANGE_DB = { below: 12, above: 6 };

/** A background sound that pauses this long has ended: it was a cough or a premature knock. */
const BACKGROUND_TIMEOUT_MS = 1_200;

const ONSET_INDEX = -PRE_ATTACK_SPAN_MS.from / FRAME_DURATION_MS;
const WINDOW_FRAME_COUNT = ONSET_INDEX + 1 + DECAY_SPAN_MS.to / FRAME_DURATION_MS;

function isImpact(onset: Frame, frames: Frame[]): boolean {
  function getSpanLevelsDb({ from, to }: { from: number; to: number }): number[] {
    return frames
      .filter(({ startMs }) => startMs >= onset.startMs + from && startMs <= onset.startMs + to)
      .map((frame) => frame.impactBandDb);
  }

  const attackDb = onset.impactBandDb - Math.max(...getSpanLevelsDb(PRE_ATTACK_SPAN_MS));
  if (attackDb < MIN_ATTACK_DB) return false;

  const peakDb = Math.max(...frames.map((frame) => frame.impactBandDb));
  if (peakDb - onset.impactBandDb > MAX_RISE_AFTER_ONSET_DB) return false;

  const decayDb = peakDb - getMeanDb(getSpanLevelsDb(DECAY_SPAN_MS));
  return decayDb >= MIN_DECAY_DB && getHighBandShareDb(frames) <= MAX_HIGH_BAND_SHARE_DB;
}

export function createKnockDetector(backgroundFrames: Frame[]): SoundDetector {
  const recentFrames = backgroundFrames.slice(-WINDOW_FRAME_COUNT);
  let backgroundPeakDb = Math.max(...backgroundFrames.map((frame) => frame.impactBandDb));
  let backgroundPauseMs = 0;
  let lastKnockMs = -Infinity;
  let knockCount = 0;

  function trackBackground(frame: Frame): void {
    const isAudible = frame.impactBandDb >= backgroundPeakDb - BACKGROUND_RANGE_DB.below;
    backgroundPauseMs = isAudible ? 0 : backgroundPauseMs + FRAME_DURATION_MS;
    if (backgroundPauseMs >= BACKGROUND_TIMEOUT_MS) backgroundPeakDb = -Infinity;
  }

  function pushFrame(frame: Frame): boolean {
    trackBackground(frame);
    recentFrames.shift();
    recentFrames.push(frame);

    const onset = recentFrames[ONSET_INDEX];
    if (!onset || onset.impactBandDb < backgroundPeakDb + BACKGROUND_RANGE_DB.above) return false;
    if (!isImpact(onset, recentFrames)) return false;

    const intervalMs = onset.startMs - lastKnockMs;
    if (intervalMs < KNOCK_INTERVAL_MS.min) return false;

    knockCount = intervalMs <= KNOCK_INTERVAL_MS.max ? knockCount + 1 : 1;
    lastKnockMs = onset.startMs;
    return knockCount % REQUIRED_KNOCK_COUNT === 0;
  }

  return { pushFrame };
}
