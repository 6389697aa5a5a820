import type { AiConfig } from "../config/loadAiConfig";
import type { AiService } from "./AiService";
import { cacheSpeech } from "./cacheSpeech";
import { createChatStage } from "./createChatStage";
import { createSpeechStage } from "./createSpeechStage";
import { createTranscriptionStage } from "./createTranscriptionStage";

/** Connects to the three OpenAI-compatible endpoints that the operator configured. */
export function createAiService(config: AiConfig): AiService {
  const streamSpeech = createSpeechStage(config.speech);
  return {
    transcribeAudio: createTranscriptionStage(config.transcription),
    streamChatReply: createChatStage(config.chat),
    canSynthesize: (locale) => config.speech.locales.includes(locale),
    streamSpeech,
    streamCachedSpeech: cacheSpeech(streamSpeech),
  };
}
