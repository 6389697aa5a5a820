import { createSeededRandom } from "@wakeline/common/challenge/random";

import { MICROPHONE_SAMPLE_RATE_HZ } from "../../src/core/platform/audio";

/** Returns the amplitude at `timeMs`, where 1 is full scale. */
export type Signal = (timeMs: number) => number;

// Each lookup of a global is slow in Jest's sandbox, and these are used for every sample.
const { ceil, exp, floor, max, min, PI, sin } = Math;

const ROOM_NOISE_AMPLITUDE = 0.001;
const KNOCK_DURATION_MS = 200;
const KNOCK_DECAY_MS = 15;
const MAX_SAMPLE_VALUE = 32_767;

export function createNoise(amplitude: number, seed = 1): Signal {
  const getFloat = createSeededRandom(seed);
  return () => amplitude * (2 * getFloat() - 1);
}

export function createSine(amplitude: number, frequencyHz: number): Signal {
  return (timeMs) => amplitude * sin((2 * PI * frequencyHz * timeMs) / 1_000);
}

/** Starts `signal` at `startMs` and cuts it after `durationMs`. */
export function scheduleSignal(signal: Signal, startMs: number, durationMs = Infinity): Signal {
  return (timeMs) =>
    timeMs >= startMs && timeMs < startMs + durationMs ? signal(timeMs - startMs) : 0;
}

/** A damped resonance at each of `onsetsMs`. */
export function createKnocks(
  onsetsMs: number[],
  { amplitude = 0.5, frequencyHz = 500 } = {},
): Signal {
  const resonance = createSine(amplitude, frequencyHz);
  return (timeMs) => {
    const elapsedMs = timeMs - max(...onsetsMs.filter((onsetMs) => onsetMs <= timeMs));
    return elapsedMs > KNOCK_DURATION_MS
      ? 0
      : resonance(elapsedMs) * exp(-elapsedMs / KNOCK_DECAY_MS);
  };
}

/** Noise whose level jumps every 10 ms, as it does when drops hit a basin. */
export function createSplashing(amplitude = 0.1): Signal {
  const noise = createNoise(amplitude, 2);
  const gains = [1, 0.3, 0.7, 0.2, 0.9, 0.5, 0.25];
  return (timeMs) => noise(timeMs) * (gains[floor(timeMs / 10) % gains.length] ?? 0);
}

/** Returns what a microphone captures of `signals` in a quiet room, including its clipping. */
export function recordSignals(durationMs: number, signals: Signal[]): Int16Array {
  const sources = [createNoise(ROOM_NOISE_AMPLITUDE, 3), ...signals];
  const samplesPerMs = MICROPHONE_SAMPLE_RATE_HZ / 1_000;
  return Int16Array.from({ length: durationMs * samplesPerMs }, (_, index) => {
    const amplitude = sources.reduce((sum, source) => sum + source(index / samplesPerMs), 0);
    return MAX_SAMPLE_VALUE * max(-1, min(1, amplitude));
  });
}

export function splitSamples(samples: Int16Array, chunkSampleCount: number): Int16Array[] {
  return Array.from({ length: ceil(samples.length / chunkSampleCount) }, (_, index) =>
    samples.subarray(index * chunkSampleCount, (index + 1) * chunkSampleCount),
  );
}
