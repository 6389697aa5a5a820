import { CALL_INPUT_SAMPLE_RATE_HZ } from "@wakeline/common/protocol/limits";

export const SAMPLES_PER_MS = CALL_INPUT_SAMPLE_RATE_HZ / 1_000;
/** The audio kept from before the first speech, which holds a quiet first consonant. */
const PRE_ROLL_MS = 300;
const MAX_REPLY_MS = 15_000;
/** Bounds the memory of a reply that arrives a few samples at a time. */
const MAX_CHUNK_COUNT = 4_000;

interface ReplyRecorder {
  appendSamples(samples: Int16Array, options: { isSpeech: boolean }): void;
  hasSpeech(): boolean;
  isFull(): boolean;
  getChunks(): Int16Array[];
}

export function createReplyRecorder(): ReplyRecorder {
  const chunks: Int16Array[] = [];
  let sampleCount = 0;
  let hasSpeech = false;

  function trimToPreRoll(): void {
    while (chunks[0] && sampleCount - chunks[0].length >= PRE_ROLL_MS * SAMPLES_PER_MS) {
      sampleCount -= chunks[0].length;
      chunks.shift();
    }
  }

  return {
    appendSamples(samples, { isSpeech }) {
      chunks.push(samples);
      sampleCount += samples.length;
      hasSpeech ||= isSpeech;
      if (!hasSpeech) trimToPreRoll();
    },
    hasSpeech: () => hasSpeech,
    isFull: () => sampleCount >= MAX_REPLY_MS * SAMPLES_PER_MS || chunks.length >= MAX_CHUNK_COUNT,
    getChunks: () => [...chunks],
  };
}
