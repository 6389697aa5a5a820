import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";
import {
  CALL_SESSION_PATH,
  type CallSessionRequest,
  callSessionRequestSchema,
} from "@wakeline/common/protocol/callSession";
import { HEARTBEAT_INTERVAL_MS } from "@wakeline/common/protocol/limits";
import { parseClientMessage, type ServerMessage } from "@wakeline/common/protocol/messages";
import { REFUSAL_HTTP_STATUSES, type RefusalCode } from "@wakeline/common/protocol/refusals";

import type { SocketHandlers } from "../../src/core/platform/Backend";

const ACCESS_END_MS = Date.parse("2027-01-18T22:00:00Z");

export const LIVE_GREETING = "Rise and shine, live.";
export const LIVE_GOODBYE = "Goodbye, live.";

interface CallBackendOptions {
  /** The response to each session request. */
  refusalCode?: RefusalCode;
  /** The socket never opens. */
  isSocketUnreachable?: boolean;
  /** Null sends text without audio. */
  sampleRateHz?: number | null;
}

function createServerCall(
  { locale, progress: initialProgress }: CallSessionRequest,
  handlers: SocketHandlers,
  sampleRateHz: number | null,
) {
  const heartbeatTimer = setInterval(
    () => call.sendMessage({ type: "heartbeat" }),
    HEARTBEAT_INTERVAL_MS,
  );
  let progress = initialProgress;
  let turnIndex = 0;

  function sendText(text: string, isSecret = false) {
    call.sendMessage({ type: "callerText", text, isSecret, sampleRateHz });
    if (sampleRateHz !== null) handlers.onMessage(new ArrayBuffer(2 * sampleRateHz));
  }

  const call = {
    isClosed: false,
    ignoresAnswers: false,
    receivedByteCount: 0,
    sendMessage: (message: ServerMessage) => handlers.onMessage(JSON.stringify(message)),
    sendTurn(line: string) {
      const { secret, question } = getTestPrompt(progress, locale);
      call.sendMessage({ type: "turnStart", turnIndex: turnIndex++ });
      sendText(line);
      if (secret) sendText(secret.spokenText, true);
      if (line !== LIVE_GOODBYE) sendText(question.spokenText);
      call.sendMessage({ type: "turnEnd" });
    },
    /** Responds as if `text` had been transcribed. */
    receiveReply(text: string) {
      const result = submitUtterance(progress, text, locale);
      progress = result.progress;
      call.sendMessage({ type: "userText", text });
      call.sendMessage({ type: "testResult", ...result });
      call.sendTurn(result.isPassed ? LIVE_GOODBYE : "Once more, live.");
    },
    stopHeartbeats: () => clearInterval(heartbeatTimer),
    dropSocket: () => handlers.onClose(1006),
    send(data: string | ArrayBufferView) {
      if (typeof data !== "string") return void (call.receivedByteCount += data.byteLength);
      const message = parseClientMessage(data);
      if (message?.type === "typedAnswer" && !call.ignoresAnswers) call.receiveReply(message.text);
      if (message?.type !== "authenticate") return;
      call.sendMessage({ type: "open", callsUsed: 1 });
      call.sendTurn(LIVE_GREETING);
    },
    close() {
      call.isClosed = true;
      call.stopHeartbeats();
    },
  };
  return call;
}

/** An in-memory server that follows the call protocol under Jest's fake timers. */
export function createFakeCallBackend({
  refusalCode,
  isSocketUnreachable,
  sampleRateHz = 16_000,
}: CallBackendOptions = {}) {
  const requests: CallSessionRequest[] = [];
  const calls: ReturnType<typeof createServerCall>[] = [];
  const createResponse = (status: number, body: object) => ({ status, json: async () => body });

  return {
    url: "https://backend.test",
    requests,
    calls,
    async fetch(url: string, { body }: RequestInit) {
      if (!url.endsWith(CALL_SESSION_PATH)) {
        return createResponse(200, {
          kind: "trial",
          token: "entitlement",
          tokenExpiresAtMs: ACCESS_END_MS,
          accessUntilMs: ACCESS_END_MS,
        });
      }
      requests.push(callSessionRequestSchema.parse(JSON.parse(String(body))));
      return refusalCode
        ? createResponse(REFUSAL_HTTP_STATUSES[refusalCode], { code: refusalCode, message: "" })
        : createResponse(200, { sessionToken: "session", socketUrl: "wss://backend.test" });
    },
    openSocket(_url: string, handlers: SocketHandlers) {
      const call = createServerCall(requests.at(-1)!, handlers, sampleRateHz);
      calls.push(call);
      if (isSocketUnreachable) call.stopHeartbeats();
      else void Promise.resolve().then(handlers.onOpen);
      return call;
    },
  };
}
