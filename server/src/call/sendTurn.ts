import type { AudioChunk } from "../audio/decodeWavStream";
import type { CallChannel } from "../socket/CallChannel";

export interface Segment {
  text: string;
  isSecret: boolean;
  /** Null when the phone must speak `text`. */
  audio: AsyncIterable<AudioChunk> | null;
}

async function sendSegment(
  channel: CallChannel,
  { text, isSecret, audio }: Segment,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted();
  if (!audio)
    return channel.sendMessage({ type: "callerText", text, isSecret, sampleRateHz: null });

  let isFirstChunk = true;
  for await (const { sampleRateHz, pcm } of audio) {
    signal.throwIfAborted();
    if (isFirstChunk) channel.sendMessage({ type: "callerText", text, isSecret, sampleRateHz });
    isFirstChunk = false;
    channel.sendAudio(pcm);
  }
}

/** Sends one turn of the caller. After `signal` aborts, it sends nothing more and rejects. */
export async function sendTurn(
  channel: CallChannel,
  { turnIndex, segments }: { turnIndex: number; segments: AsyncIterable<Segment> },
  signal: AbortSignal,
): Promise<void> {
  channel.sendMessage({ type: "turnStart", turnIndex });
  for await (const segment of segments) await sendSegment(channel, segment, signal);
  signal.throwIfAborted();
  channel.sendMessage({ type: "turnEnd" });
}
