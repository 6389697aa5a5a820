import { LRUCache } from "lru-cache";

import type { AudioChunk } from "../audio/decodeWavStream";
import type { StreamSpeech } from "./AiService";

/** Holds a few hundred lines. */
const MAX_CACHE_BYTES = 48_000_000;

/** Returns a `streamSpeech` that replays the audio of each text that it has synthesized in full. */
export function cacheSpeech(streamSpeech: StreamSpeech): StreamSpeech {
  const cache = new LRUCache<string, AudioChunk[]>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (chunks) => chunks.reduce((byteCount, { pcm }) => byteCount + pcm.length, 0),
  });

  return async function* (text, callerId, signal) {
    const key = `${callerId}:${text}`;
    const cachedChunks = cache.get(key);
    if (cachedChunks) {
      yield* cachedChunks;
      return;
    }

    const chunks: AudioChunk[] = [];
    for await (const chunk of streamSpeech(text, callerId, signal)) {
      chunks.push(chunk);
      yield chunk;
    }
    cache.set(key, chunks);
  };
}
