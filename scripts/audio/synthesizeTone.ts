import { SAMPLE_RATE_HZ } from "./ffmpeg";
import type { Timbre, Tone } from "./tones";

const A4_NOTE_NUMBER = 69;
const A4_FREQUENCY_HZ = 440;

function getFrequencyHz(noteNumber: number): number {
  return A4_FREQUENCY_HZ * 2 ** ((noteNumber - A4_NOTE_NUMBER) / 12);
}

function computeNoteSample(timbre: Timbre, noteNumber: number, elapsedMs: number): number {
  const remainingMs = timbre.noteDurationMs - elapsedMs;
  const envelope = Math.min(1, elapsedMs / timbre.attackMs, remainingMs / timbre.releaseMs);
  if (envelope <= 0) return 0;

  const elapsedSeconds = elapsedMs / 1_000;
  const meanGlideRatio = 1 + ((timbre.glidePerSecond ?? 0) * elapsedSeconds) / 2;
  const phase = 2 * Math.PI * getFrequencyHz(noteNumber) * meanGlideRatio * elapsedSeconds;

  let sample = 0;
  for (const { frequencyRatio, amplitude, decayMs } of timbre.components) {
    sample += amplitude * Math.exp(-elapsedMs / decayMs) * Math.sin(frequencyRatio * phase);
  }
  return envelope * sample;
}

/** Returns one loop of `tone` as mono samples at `SAMPLE_RATE_HZ`, before normalization. */
export function synthesizeTone({ timbre, steps, stepMs, durationMs }: Tone): Float32Array {
  return Float32Array.from({ length: (durationMs * SAMPLE_RATE_HZ) / 1_000 }, (_, sampleIndex) => {
    const timeMs = (sampleIndex * 1_000) / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const [stepIndex, noteNumber] of steps.entries()) {
      if (noteNumber === null) continue;
      sample += computeNoteSample(timbre, noteNumber, timeMs - stepIndex * stepMs);
    }
    return sample;
  });
}
