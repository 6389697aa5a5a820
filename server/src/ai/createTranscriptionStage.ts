import type { LocaleTag } from "@wakeline/common/locales/locales";
import { CALL_INPUT_SAMPLE_RATE_HZ } from "@wakeline/common/protocol/limits";
import { toFile } from "openai";
import { z } from "zod";

import { encodeWav } from "../audio/encodeWav";
import type { AiConfig } from "../config/loadAiConfig";
import type { AiService } from "./AiService";
import { createStageClient } from "./createStageClient";
import { runStage } from "./runStage";

/** The locales whose tag is not the language code that transcribers take. */
const LANGUAGE_CODES: Partial<Record<LocaleTag, string>> = {
  "zh-Hans": "zh",
  "zh-Hant": "zh",
  fil: "tl",
  nb: "no",
};

const responseSchema = z.object({ text: z.string() });

export function createTranscriptionStage(
  config: AiConfig["transcription"],
): AiService["transcribeAudio"] {
  const client = createStageClient(config);
  const { model, locales, timeoutMs } = config;

  return async (chunks, locale, signal) => {
    const wav = encodeWav(chunks, CALL_INPUT_SAMPLE_RATE_HZ);
    // A transcriber refuses a language that it does not know, and detects one that is left out.
    const language = locales.includes(locale) ? (LANGUAGE_CODES[locale] ?? locale) : undefined;

    async function* sendRequest(requestSignal: AbortSignal): AsyncGenerator<string> {
      const file = await toFile(wav, "reply.wav", { type: "audio/wav" });
      const response = await client.audio.transcriptions.create(
        { model, file, language, response_format: "json" },
        { signal: requestSignal },
      );
      yield responseSchema.parse(response).text;
    }

    let transcript = "";
    const texts = runStage({ stageName: "transcription", timeoutMs, signal }, sendRequest);
    for await (const text of texts) transcript += text;
    return transcript.trim();
  };
}
