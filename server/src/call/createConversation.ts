import type { CallContext } from "@wakeline/common/protocol/callSession";

import type { AiService, ChatMessage } from "../ai/AiService";
import { AiServiceError } from "../errors/AiServiceError";
import { createInstructions } from "./createInstructions";
import { splitClauses } from "./splitClauses";

const MAX_CLAUSE_COUNT = 5;
const MAX_HISTORY_EXCHANGE_COUNT = 6;

export interface ModelRequest {
  task: string;
  transcript?: string;
  /** The opening line that the reply continues. */
  alreadySaid?: string;
}

interface Conversation {
  streamClauses(request: ModelRequest, signal: AbortSignal): AsyncGenerator<string>;
  /** Adds an exchange to the history that later requests include. */
  recordExchange(request: ModelRequest, reply: string): void;
}

/** The model's side of a call. It receives the type of the test, and never the test itself. */
export function createConversation(context: CallContext, aiService: AiService): Conversation {
  const { callerId, locale, firstName, recentMornings, progress } = context;
  const instructions = createInstructions(callerId, locale);
  const callFacts = {
    firstName: firstName || undefined,
    recentMornings,
    testType: progress.challenge.type,
  };
  const history: [ChatMessage, ChatMessage][] = [];

  return {
    async *streamClauses(request, signal) {
      const messages: ChatMessage[] = [
        { role: "system", content: instructions },
        ...history.flat(),
        { role: "user", content: JSON.stringify({ ...callFacts, ...request }) },
      ];

      let clauseCount = 0;
      for await (const clause of splitClauses(aiService.streamChatReply(messages, signal))) {
        yield clause;
        clauseCount += 1;
        if (clauseCount === MAX_CLAUSE_COUNT) return;
      }
      if (clauseCount === 0) throw new AiServiceError("The chat reply has no speakable text");
    },
    recordExchange(request, reply) {
      history.push([
        { role: "user", content: JSON.stringify(request) },
        { role: "assistant", content: reply },
      ]);
      if (history.length > MAX_HISTORY_EXCHANGE_COUNT) history.shift();
    },
  };
}
