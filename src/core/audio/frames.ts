import { getMeanDb } from "./levels";

export const FRAME_DURATION_MS = 10;

export interface Frame {
  /** Counted from the first sample. */
  startMs: number;
  /** The level above 80 Hz: everything but DC offset and rumble. */
  fullBandDb: number;
  /** The level above 300 Hz, which omits the low resonances that ring on between knocks. */
  impactBandDb: number;
  /** The level above 2 kHz, where water is strong and snoring is weak. */
  highBandDb: number;
}

export interface SoundDetector {
  /** Returns whether `frame` completes the sound. */
  pushFrame(frame: Frame): boolean;
}

/** Returns the high band's share of the energy in `frames`: 0 dB is all of it, -3 dB is half. */
export function getHighBandShareDb(frames: Frame[]): number {
  const highBandDb = getMeanDb(frames.map((frame) => frame.highBandDb));
  return highBandDb - getMeanDb(frames.map((frame) => frame.fullBandDb));
}
