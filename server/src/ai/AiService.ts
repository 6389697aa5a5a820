import type { CallerId } from "@wakeline/common/callers/callerIds";
import type { LocaleTag } from "@wakeline/common/locales/locales";

import type { AudioChunk } from "../audio/decodeWavStream";

export interface ChatMessage {
  role: "system" | "user" | "assistant";
  content: string;
}

export type StreamSpeech = (
  text: string,
  callerId: CallerId,
  signal: AbortSignal,
) => AsyncIterable<AudioChunk>;

/** Each stage throws `AiServiceError` on a failure, and the reason of `signal` when it aborts. */
export interface AiService {
  transcribeAudio(chunks: Int16Array[], locale: LocaleTag, signal: AbortSignal): Promise<string>;
  streamChatReply(messages: ChatMessage[], signal: AbortSignal): AsyncIterable<string>;
  canSynthesize(locale: LocaleTag): boolean;
  streamSpeech: StreamSpeech;
  /** Shares its audio between calls, so it takes only written lines, which hold no user data. */
  streamCachedSpeech: StreamSpeech;
}
