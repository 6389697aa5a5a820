import { BYTES_PER_SAMPLE, encodePcm } from "@wakeline/common/audio/pcm";

import { AiServiceError } from "../errors/AiServiceError";
import { parseWavHeader, type WavFormat, type WavHeader } from "./parseWavHeader";

/** Stops a synthesizer that never ends. One clause is far smaller. */
const MAX_WAV_BYTES = 6_000_000;
const MAX_SAMPLE_VALUE = 32_767;

export interface AudioChunk {
  sampleRateHz: number;
  /** Whole 16-bit mono samples. */
  pcm: Uint8Array;
}

/** Keeps the first channel. */
function convertFrames(frames: Buffer, { isFloat, frameBytes }: WavFormat): Uint8Array {
  if (frameBytes === BYTES_PER_SAMPLE) return frames;

  const samples = new Int16Array(frames.length / frameBytes).map((_, index) =>
    isFloat
      ? Math.max(-1, Math.min(1, frames.readFloatLE(index * frameBytes))) * MAX_SAMPLE_VALUE
      : frames.readInt16LE(index * frameBytes),
  );
  return encodePcm(samples);
}

/** Yields the audio of a WAV file as it arrives. Throws when the file is empty or truncated. */
export async function* decodeWavStream(
  body: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncGenerator<AudioChunk> {
  let header: WavHeader | null = null;
  let pendingBytes = Buffer.alloc(0);
  let decodedByteCount = 0;

  for await (const bytes of body) {
    pendingBytes = Buffer.concat([pendingBytes, bytes]);
    if (decodedByteCount + pendingBytes.length > MAX_WAV_BYTES) {
      throw new AiServiceError(`The WAV file exceeds ${MAX_WAV_BYTES} bytes`);
    }
    if (!header) {
      header = parseWavHeader(pendingBytes);
      if (!header) continue;
      pendingBytes = pendingBytes.subarray(header.dataOffset);
    }

    const remainingByteCount = (header.dataBytes ?? Infinity) - decodedByteCount;
    const availableByteCount = Math.min(pendingBytes.length, remainingByteCount);
    const byteCount = availableByteCount - (availableByteCount % header.frameBytes);
    if (byteCount === 0) continue;

    const pcm = convertFrames(pendingBytes.subarray(0, byteCount), header);
    pendingBytes = pendingBytes.subarray(byteCount);
    decodedByteCount += byteCount;
    yield { sampleRateHz: header.sampleRateHz, pcm };
  }

  if (decodedByteCount === 0 || decodedByteCount < (header?.dataBytes ?? 0)) {
    throw new AiServiceError(`The WAV file is truncated after ${decodedByteCount} bytes of audio`);
  }
}
