import { BYTES_PER_SAMPLE, encodePcm } from "@wakeline/common/audio/pcm";

export const WAV_HEADER_BYTES = 44;
export const WAV_FORMAT_PCM = 1;

/** Returns a 16-bit mono WAV file of the concatenated `chunks`. */
export function encodeWav(chunks: Int16Array[], sampleRateHz: number): Buffer {
  const wav = Buffer.concat([Buffer.alloc(WAV_HEADER_BYTES), ...chunks.map(encodePcm)]);
  const formatChunkBytes = 16;
  const channelCount = 1;
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(formatChunkBytes, 16);
  wav.writeUInt16LE(WAV_FORMAT_PCM, 20);
  wav.writeUInt16LE(channelCount, 22);
  wav.writeUInt32LE(sampleRateHz, 24);
  wav.writeUInt32LE(sampleRateHz * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(wav.length - WAV_HEADER_BYTES, 40);
  return wav;
}
