import { AiServiceError } from "../errors/AiServiceError";
import { WAV_FORMAT_PCM } from "./encodeWav";

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const WAV_FORMAT_FLOAT = 3;
const WAV_FORMAT_EXTENSIBLE = 0xfffe;
const MIN_SAMPLE_RATE_HZ = 8_000;
const MAX_SAMPLE_RATE_HZ = 48_000;
/** A streaming encoder writes 0, or a value near 2^31 or 2^32, as the size that it cannot know. */
const MIN_UNKNOWN_DATA_BYTES = 0x7000_0000;

export interface WavFormat {
  sampleRateHz: number;
  isFloat: boolean;
  /** The size of one sample of every channel. */
  frameBytes: number;
}

export interface WavHeader extends WavFormat {
  dataOffset: number;
  /** Null when the header does not state the size. */
  dataBytes: number | null;
}

function parseFormatChunk(chunk: Buffer): WavFormat {
  const formatTag = chunk.readUInt16LE(chunk.readUInt16LE(0) === WAV_FORMAT_EXTENSIBLE ? 24 : 0);
  const channelCount = chunk.readUInt16LE(2);
  const sampleRateHz = chunk.readUInt32LE(4);
  const sampleBits = chunk.readUInt16LE(14);

  const isFloat = formatTag === WAV_FORMAT_FLOAT && sampleBits === 32;
  const isInteger = formatTag === WAV_FORMAT_PCM && sampleBits === 16;
  const isPlayableRate = sampleRateHz >= MIN_SAMPLE_RATE_HZ && sampleRateHz <= MAX_SAMPLE_RATE_HZ;
  if (!(isFloat || isInteger) || !isPlayableRate || channelCount === 0) {
    throw new AiServiceError(
      `Unsupported WAV: format ${formatTag}, ${sampleBits} bits, ${channelCount} channels, ${sampleRateHz} Hz`,
    );
  }
  return { sampleRateHz, isFloat, frameBytes: (channelCount * sampleBits) / 8 };
}

/** Returns null while `bytes` ends before the first sample. */
export function parseWavHeader(bytes: Buffer): WavHeader | null {
  if (bytes.length < RIFF_HEADER_BYTES) return null;
  if (bytes.toString("latin1", 0, 4) !== "RIFF" || bytes.toString("latin1", 8, 12) !== "WAVE") {
    throw new AiServiceError("The audio is not a WAV file");
  }

  let format: WavFormat | null = null;
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= bytes.length) {
    const chunkId = bytes.toString("latin1", offset, offset + 4);
    const chunkBytes = bytes.readUInt32LE(offset + 4);
    offset += CHUNK_HEADER_BYTES;

    if (chunkId === "data") {
      if (!format) throw new AiServiceError("The WAV file has no fmt chunk");
      const isSizeKnown = chunkBytes > 0 && chunkBytes < MIN_UNKNOWN_DATA_BYTES;
      return { ...format, dataOffset: offset, dataBytes: isSizeKnown ? chunkBytes : null };
    }
    if (offset + chunkBytes > bytes.length) return null;
    if (chunkId === "fmt ") format = parseFormatChunk(bytes.subarray(offset, offset + chunkBytes));
    // A chunk of odd size is followed by a padding byte.
    offset += chunkBytes + (chunkBytes % 2);
  }
  return null;
}
