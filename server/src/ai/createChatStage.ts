import type { StageConfig } from "../config/loadAiConfig";
import { AiServiceError } from "../errors/AiServiceError";
import type { AiService, ChatMessage } from "./AiService";
import { createStageClient } from "./createStageClient";
import { runStage } from "./runStage";

/** Two sentences take this many tokens only in the scripts that tokenize worst. */
const MAX_TOKEN_COUNT = 400;

export function createChatStage(config: StageConfig): AiService["streamChatReply"] {
  const client = createStageClient(config);
  const { model, timeoutMs } = config;

  async function* sendRequest(
    messages: ChatMessage[],
    signal: AbortSignal,
  ): AsyncGenerator<string> {
    const stream = await client.chat.completions.create(
      { model, messages, max_tokens: MAX_TOKEN_COUNT, stream: true },
      { signal },
    );

    let isFinished = false;
    for await (const { choices } of stream) {
      const [choice] = choices;
      if (choice?.delta?.content) yield choice.delta.content;
      if (choice?.finish_reason) isFinished = true;
    }
    // The client ends a truncated or aborted stream without an error.
    if (!isFinished) throw new AiServiceError("The chat stream ended without a finish_reason");
  }

  return (messages, signal) =>
    runStage({ stageName: "chat", timeoutMs, signal }, (requestSignal) =>
      sendRequest(messages, requestSignal),
    );
}
