import { QUIET_TONE_IDS, type ToneId } from "../../src/models/tones";

interface SineComponent {
  /** The component's frequency as a multiple of the note's. */
  frequencyRatio: number;
  amplitude: number;
  /** The time constant of the exponential decay. */
  decayMs: number;
}

export interface Timbre {
  components: SineComponent[];
  attackMs: number;
  releaseMs: number;
  /** Includes the attack and the release. */
  noteDurationMs: number;
  /** The relative rise in frequency per second. */
  glidePerSecond?: number;
}

export interface Tone {
  timbre: Timbre;
  /** One MIDI note number per step, or `null` for a step in which no note starts. */
  steps: (number | null)[];
  stepMs: number;
  /** The loop length. Every note ends before it, so a gap or a cut at the loop point is silent. */
  durationMs: number;
  loudnessLufs: number;
}

const QUIET_LOUDNESS_LUFS = -16;

export const TONE_IDS: ToneId[] = ["classic", "timer", ...QUIET_TONE_IDS];

// Every fundamental is above 500 Hz, because a phone speaker's output falls steeply below that.
export const TONES: Record<ToneId, Tone> = {
  // The strongest component is near 3 kHz, where hearing is most sensitive. The fundamental is for
  // sleepers with high-frequency hearing loss.
  classic: {
    timbre: {
      components: [
        { frequencyRatio: 1, amplitude: 0.5, decayMs: Infinity },
        { frequencyRatio: 3, amplitude: 0.4, decayMs: Infinity },
        { frequencyRatio: 5, amplitude: 1, decayMs: Infinity },
      ],
      attackMs: 4,
      releaseMs: 6,
      noteDurationMs: 125,
    },
    steps: [72, 72, 72, 72, null, 75, 75, 75, 75, null, 72, 72, 72, 72, null, 75, 72, 75, 72],
    stepMs: 185,
    durationMs: 3_700,
    loudnessLufs: -7,
  },
  timer: {
    timbre: {
      components: [
        { frequencyRatio: 1, amplitude: 1, decayMs: 220 },
        { frequencyRatio: 2.32, amplitude: 0.4, decayMs: 120 },
      ],
      attackMs: 2,
      releaseMs: 200,
      noteDurationMs: 700,
    },
    steps: [88, 93, 88, 93, null, null, null, null, null, null, 88, 93, 88, 93],
    stepMs: 150,
    durationMs: 3_000,
    loudnessLufs: -13,
  },
  // The frequency ratios are the modes of a free metal tube.
  chime: {
    timbre: {
      components: [
        { frequencyRatio: 1, amplitude: 1, decayMs: 800 },
        { frequencyRatio: 2.76, amplitude: 0.2, decayMs: 350 },
        { frequencyRatio: 5.4, amplitude: 0.04, decayMs: 120 },
      ],
      attackMs: 5,
      releaseMs: 1_000,
      noteDurationMs: 2_400,
    },
    steps: [88, 84, 86, 79],
    stepMs: 500,
    durationMs: 4_000,
    loudnessLufs: QUIET_LOUDNESS_LUFS,
  },
  harp: {
    timbre: {
      components: [
        { frequencyRatio: 1, amplitude: 1, decayMs: 600 },
        { frequencyRatio: 2, amplitude: 0.4, decayMs: 300 },
        { frequencyRatio: 3, amplitude: 0.18, decayMs: 180 },
        { frequencyRatio: 4, amplitude: 0.07, decayMs: 100 },
      ],
      attackMs: 8,
      releaseMs: 800,
      noteDurationMs: 1_900,
    },
    steps: [74, 78, 81, 85, 86, 90, null, 88, null, 86],
    stepMs: 160,
    durationMs: 3_500,
    loudnessLufs: QUIET_LOUDNESS_LUFS,
  },
  // The second mode of a marimba bar is tuned two octaves above the first.
  marimba: {
    timbre: {
      components: [
        { frequencyRatio: 1, amplitude: 1, decayMs: 170 },
        { frequencyRatio: 4, amplitude: 0.25, decayMs: 40 },
      ],
      attackMs: 3,
      releaseMs: 200,
      noteDurationMs: 700,
    },
    steps: [77, null, 81, 84, null, 81, 86, null, 84, 79, 77],
    stepMs: 200,
    durationMs: 3_200,
    loudnessLufs: QUIET_LOUDNESS_LUFS,
  },
  // A drop traps a bubble, whose resonance rises as it nears the surface.
  droplet: {
    timbre: {
      components: [{ frequencyRatio: 1, amplitude: 1, decayMs: 75 }],
      attackMs: 6,
      releaseMs: 100,
      noteDurationMs: 260,
      glidePerSecond: 5,
    },
    steps: [79, null, null, 84, 76, null, null, null, 81, null, 86],
    stepMs: 210,
    durationMs: 3_000,
    loudnessLufs: QUIET_LOUDNESS_LUFS,
  },
  // Each mode of a singing bowl is a pair of close frequencies, which beat slowly.
  bowl: {
    timbre: {
      components: [
        { frequencyRatio: 1, amplitude: 1, decayMs: 2_500 },
        { frequencyRatio: 1.003, amplitude: 0.45, decayMs: 2_500 },
        { frequencyRatio: 2.71, amplitude: 0.4, decayMs: 1_800 },
        { frequencyRatio: 2.716, amplitude: 0.2, decayMs: 1_800 },
        { frequencyRatio: 5.15, amplitude: 0.06, decayMs: 700 },
      ],
      attackMs: 120,
      releaseMs: 1_800,
      noteDurationMs: 4_900,
    },
    steps: [73],
    stepMs: 5_000,
    durationMs: 5_000,
    loudnessLufs: QUIET_LOUDNESS_LUFS,
  },
};
