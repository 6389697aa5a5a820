import { MICROPHONE_SAMPLE_RATE_HZ } from "../platform/audio";
import { convertPowerToDb } from "./levels";

/**
 * Returns a function that measures the level above `cutoffHz`, in dBFS, of consecutive frames of
 * one signal. The filter is a second-order Butterworth high-pass in transposed direct form II.
 */
export function createBandMeter(cutoffHz: number): (samples: Int16Array) => number {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / MICROPHONE_SAMPLE_RATE_HZ);
  const gain = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2);
  const feedback1 = 2 * (warpedCutoff ** 2 - 1) * gain;
  const feedback2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) * gain;
  let state1 = 0;
  let state2 = 0;

  return (samples) => {
    let energy = 0;
    for (let index = 0; index < samples.length; index++) {
      const input = gain * (samples[index] ?? 0);
      const output = input + state1;
      state1 = state2 - 2 * input - feedback1 * output;
      state2 = input - feedback2 * output;
      energy += output * output;
    }
    return convertPowerToDb(energy / samples.length);
  };
}
