import {
  type AiRequest,
  DEFAULT_AI_BEHAVIOR,
  type FakeAiBehavior,
} from "../../dev/backend/createFakeAiService";
import { encodeWav } from "../../server/src/audio/encodeWav";

export const MODEL_REPLY = "The model reacts.";

/** Responds without delay, and appends each request to `requests`. */
export function createInstantAiBehavior(requests: AiRequest[]): FakeAiBehavior {
  return {
    ...DEFAULT_AI_BEHAVIOR,
    delayMsByStage: { transcription: 0, chat: 0, speech: 0 },
    tokenIntervalMs: 0,
    generateReply: () => MODEL_REPLY,
    synthesizeWav: () => encodeWav([Int16Array.of(1, -2, 3, ...new Array(97).fill(0))], 22_050),
    onRequest: (request) => requests.push(request),
  };
}
