import type { ChatMessage } from "../../server/src/ai/AiService";

/** What the fakes report for any speech. It passes no test. */
export const SCRIPTED_TRANSCRIPT = "Five more minutes.";

export const SCRIPTED_SAMPLE_RATE_HZ = 24_000;

const FIRST_REPLY = "This call is scripted, so type your answer.";
const LATER_REPLIES = ["I heard you.", "The morning is waiting.", "That was worth a phone call."];

export function getScriptedReply(messages: ChatMessage[]): string {
  const replyCount = messages.filter(({ role }) => role === "assistant").length;
  if (replyCount === 0) return FIRST_REPLY;
  return LATER_REPLIES[(replyCount - 1) % LATER_REPLIES.length] ?? FIRST_REPLY;
}
