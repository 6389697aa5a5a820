import { decodePcm } from "@wakeline/common/audio/pcm";

import { decodeWavStream } from "../../../server/src/audio/decodeWavStream";
import { encodeWav } from "../../../server/src/audio/encodeWav";
import { collectItems } from "../../../test/server/collectItems";

const SAMPLES = [1, -2, 300, -32_768];
const DATA_CHUNK_OFFSET = 36;
const FIELD_OFFSETS = { formatTag: 20, channelCount: 22, sampleBits: 34, dataBytes: 40 };
/** Three bytes of content, and one of padding. */
const LIST_CHUNK = Buffer.from("LIST\x03\0\0\0abc\0", "latin1");

function createWav() {
  return encodeWav([Int16Array.from(SAMPLES)], 22_050);
}

async function decodeSamples(...parts: Uint8Array[]) {
  const chunks = await collectItems(decodeWavStream(parts));
  return [...decodePcm(Buffer.concat(chunks.map(({ pcm }) => pcm)))];
}

it("reads the sample rate from the header", async () => {
  expect(await collectItems(decodeWavStream([createWav()]))).toMatchObject([
    { sampleRateHz: 22_050 },
  ]);
});

it("decodes a file that arrives one byte at a time", async () => {
  const parts = [...createWav()].map((byte) => Uint8Array.of(byte));

  expect(await decodeSamples(...parts)).toEqual(SAMPLES);
});

it.each([0, 0x7fff_f000, 0xffff_ffff])(
  "reads to the end when the data size is %i",
  async (size) => {
    const wav = createWav();
    wav.writeUInt32LE(size, FIELD_OFFSETS.dataBytes);

    expect(await decodeSamples(wav)).toEqual(SAMPLES);
  },
);

it("skips metadata before and after the audio", async () => {
  const wav = createWav();
  const [header, data] = [wav.subarray(0, DATA_CHUNK_OFFSET), wav.subarray(DATA_CHUNK_OFFSET)];

  expect(await decodeSamples(header, LIST_CHUNK, data, LIST_CHUNK)).toEqual(SAMPLES);
});

it("keeps the first channel of a stereo file", async () => {
  const wav = createWav();
  wav.writeUInt16LE(2, FIELD_OFFSETS.channelCount);

  expect(await decodeSamples(wav)).toEqual([1, 300]);
});

it("converts and clips 32-bit float samples", async () => {
  const wav = encodeWav([new Int16Array(Float32Array.of(0.5, -2).buffer)], 22_050);
  wav.writeUInt16LE(3, FIELD_OFFSETS.formatTag);
  wav.writeUInt16LE(32, FIELD_OFFSETS.sampleBits);

  expect(await decodeSamples(wav)).toEqual([16_383, -32_767]);
});

it("refuses 8-bit samples", async () => {
  const wav = createWav();
  wav.writeUInt16LE(8, FIELD_OFFSETS.sampleBits);

  await expect(decodeSamples(wav)).rejects.toThrow("8 bits");
});

it.each([
  ["an MP3 file", Buffer.from("ID3 and more bytes"), "not a WAV file"],
  ["an empty body", Buffer.alloc(0), "truncated"],
  ["a file shorter than its header states", createWav().subarray(0, -2), "truncated"],
  ["a file of 7 MB", encodeWav([new Int16Array(3_500_000)], 22_050), "exceeds"],
])("refuses %s", async (_name, bytes, message) => {
  await expect(decodeSamples(bytes)).rejects.toThrow(message);
});
