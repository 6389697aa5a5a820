import { MICROPHONE_SAMPLE_RATE_HZ } from "../platform/audio";
import { createBandMeter } from "./createBandMeter";
import { type Frame, FRAME_DURATION_MS } from "./frames";

const FRAME_SAMPLE_COUNT = (MICROPHONE_SAMPLE_RATE_HZ * FRAME_DURATION_MS) / 1_000;

interface FrameAnalyzer {
  /** Returns the frames that `samples` completes, and keeps the remainder for the next call. */
  pushSamples(samples: Int16Array): Frame[];
}

export function createFrameAnalyzer(): FrameAnalyzer {
  const measureFullBand = createBandMeter(80);
  const measureImpactBand = createBandMeter(300);
  const measureHighBand = createBandMeter(2_000);
  const buffer = new Int16Array(FRAME_SAMPLE_COUNT);
  let bufferedCount = 0;
  let frameCount = 0;

  function pushSamples(samples: Int16Array): Frame[] {
    const frames: Frame[] = [];
    let offset = 0;
    while (offset < samples.length) {
      const segment = samples.subarray(offset, offset + FRAME_SAMPLE_COUNT - bufferedCount);
      buffer.set(segment, bufferedCount);
      offset += segment.length;
      bufferedCount += segment.length;
      if (bufferedCount < FRAME_SAMPLE_COUNT) break;

      frames.push({
        startMs: frameCount * FRAME_DURATION_MS,
        fullBandDb: measureFullBand(buffer),
        impactBandDb: measureImpactBand(buffer),
        highBandDb: measureHighBand(buffer),
      });
      frameCount += 1;
      bufferedCount = 0;
    }
    return frames;
  }

  return { pushSamples };
}
