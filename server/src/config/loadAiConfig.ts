import { CALLER_IDS, type CallerId } from "@wakeline/common/callers/callerIds";
import { type LocaleTag, localeTagSchema } from "@wakeline/common/locales/locales";
import { z } from "zod";

import { createListSchema, type Environment, parseEnvironment } from "./parseEnvironment";

export interface StageConfig {
  url: string;
  model: string;
  apiKey: string | undefined;
  /** The longest wait for the first or the next part of a response. */
  timeoutMs: number;
}

export interface AiConfig {
  transcription: StageConfig & { locales: LocaleTag[] };
  chat: StageConfig;
  speech: StageConfig & {
    locales: LocaleTag[];
    defaultVoice: string;
    voiceByCallerId: Map<CallerId, string>;
  };
}

const baseUrlSchema = z.url({ protocol: /^https?$/ });

const callerVoiceSchema = z
  .string()
  .transform((entry): unknown => entry.split(/\s*=\s*/))
  .pipe(z.tuple([z.enum(CALLER_IDS), z.string().min(1)]));

const environmentSchema = z.object({
  AI_TIMEOUT_MS: z.coerce.number().int().positive().default(4_000),
  TRANSCRIPTION_URL: baseUrlSchema,
  TRANSCRIPTION_MODEL: z.string(),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  TRANSCRIPTION_LOCALES: createListSchema(localeTagSchema),
  CHAT_URL: baseUrlSchema,
  CHAT_MODEL: z.string(),
  CHAT_API_KEY: z.string().optional(),
  SPEECH_URL: baseUrlSchema,
  SPEECH_MODEL: z.string(),
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_LOCALES: createListSchema(localeTagSchema),
  SPEECH_DEFAULT_VOICE: z.string(),
  SPEECH_CALLER_VOICES: createListSchema(callerVoiceSchema).default([]),
});

export function loadAiConfig(environment: Environment): AiConfig {
  const values = parseEnvironment(environmentSchema, environment);

  function getStageConfig(prefix: "TRANSCRIPTION" | "CHAT" | "SPEECH"): StageConfig {
    return {
      url: values[`${prefix}_URL`],
      model: values[`${prefix}_MODEL`],
      apiKey: values[`${prefix}_API_KEY`],
      timeoutMs: values.AI_TIMEOUT_MS,
    };
  }

  return {
    transcription: { ...getStageConfig("TRANSCRIPTION"), locales: values.TRANSCRIPTION_LOCALES },
    chat: getStageConfig("CHAT"),
    speech: {
      ...getStageConfig("SPEECH"),
      locales: values.SPEECH_LOCALES,
      defaultVoice: values.SPEECH_DEFAULT_VOICE,
      voiceByCallerId: new Map(values.SPEECH_CALLER_VOICES),
    },
  };
}
