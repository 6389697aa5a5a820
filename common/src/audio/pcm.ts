// Audio on the wire is 16-bit little-endian mono PCM, the native byte order of every target.
export const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

/** Returns a view of `samples`, without copying. */
export function encodePcm(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

/** Copies `bytes`, whose offset may be unaligned. Its length must be even. */
export function decodePcm(bytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(bytes).buffer);
}
