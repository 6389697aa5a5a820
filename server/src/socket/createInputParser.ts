import { BYTES_PER_SAMPLE, decodePcm } from "@wakeline/common/audio/pcm";
import { CALL_INPUT_SAMPLE_RATE_HZ } from "@wakeline/common/protocol/limits";
import { type ClientMessage, parseClientMessage } from "@wakeline/common/protocol/messages";

import { createTokenBucket } from "./createTokenBucket";

const AUDIO_BYTES_PER_SECOND = CALL_INPUT_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;
/** A congested network delivers several seconds of input at once. */
const BURST_SECONDS = 5;
const AUDIO_CLOCK_TOLERANCE = 1.05;
const MAX_FRAMES_PER_SECOND = 400;

/** Each parser returns null for a frame that is malformed or that exceeds a rate limit. */
interface InputParser {
  /** Counts a frame of any kind, and returns whether it is within the rate limit. */
  countFrame(): boolean;
  parseAudio(frame: Buffer): Int16Array | null;
  parseMessage(frame: Buffer): ClientMessage | null;
}

export function createInputParser(): InputParser {
  const frameBucket = createTokenBucket({
    capacity: MAX_FRAMES_PER_SECOND * BURST_SECONDS,
    refillPerSecond: MAX_FRAMES_PER_SECOND,
  });
  const audioBucket = createTokenBucket({
    capacity: AUDIO_BYTES_PER_SECOND * BURST_SECONDS,
    refillPerSecond: AUDIO_BYTES_PER_SECOND * AUDIO_CLOCK_TOLERANCE,
  });
  // Each typed answer starts requests to the AI service.
  const answerBucket = createTokenBucket({ capacity: 10, refillPerSecond: 0.5 });

  return {
    countFrame: () => frameBucket.takeTokens(1),
    parseAudio(frame) {
      if (frame.length === 0 || frame.length % BYTES_PER_SAMPLE !== 0) return null;
      return audioBucket.takeTokens(frame.length) ? decodePcm(frame) : null;
    },
    parseMessage(frame) {
      const message = parseClientMessage(frame.toString());
      if (message?.type === "authenticate") return null;
      if (message?.type === "typedAnswer" && !answerBucket.takeTokens(1)) return null;
      return message;
    },
  };
}
