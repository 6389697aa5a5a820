import { type AudioChunk, decodeWavStream } from "../audio/decodeWavStream";
import type { AiConfig } from "../config/loadAiConfig";
import type { StreamSpeech } from "./AiService";
import { createStageClient } from "./createStageClient";
import { runStage } from "./runStage";

export function createSpeechStage(config: AiConfig["speech"]): StreamSpeech {
  const client = createStageClient(config);
  const { model, defaultVoice, voiceByCallerId, timeoutMs } = config;

  return (text, callerId, signal) => {
    const voice = voiceByCallerId.get(callerId) ?? defaultVoice;

    async function* sendRequest(requestSignal: AbortSignal): AsyncGenerator<AudioChunk> {
      // The sample rate of the `pcm` format differs by server, and a WAV header states it.
      const response = await client.audio.speech.create(
        { model, voice, input: text, response_format: "wav" },
        { signal: requestSignal },
      );
      yield* decodeWavStream(response.body ?? []);
    }

    return runStage({ stageName: "speech", timeoutMs, signal }, sendRequest);
  };
}
