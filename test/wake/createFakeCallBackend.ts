import { getTestPrompt } from "@wakeline/common/challenge/getTestPrompt";
import { submitUtterance } from "@wakeline/common/challenge/submitUtterance";
import {
  CALL_SESSION_PATH,
  type CallSessionRequest,
  callSessionRequestSchema,
} from "@wakeline/common/protocol/callSession";
import { entitlementRequestSchema } from "@wakeline/common/protocol/entitlement";
import { HEARTBEAT_INTERVAL_MS, TRIAL_DURATION_MS } from "@wakeline/common/protocol/limits";
import { parseClientMessage, type ServerMessage } from "@wakeline/common/protocol/messages";
import { REFUSAL_HTTP_STATUSES, type RefusalCode } from "@wakeline/common/protocol/refusals";

import { parseTestReceipt } from "../../dev/backend/testReceipts";
import type { SocketHandlers } from "../../src/core/platform/Backend";

export const LIVE_GREETING = "Rise and shine, live.";
export const LIVE_GOODBYE = "Goodbye, live.";

interface CallBackendOptions {
  /** The response to each session request. */
  refusalCode?: RefusalCode;
  /** The socket never opens. */
  isSocketUnreachable?: boolean;
  /** Null sends text without audio. */
  sampleRateHz?: number | null;
  /** The count in each `open` message. */
  callsUsed?: number;
}

function createServerCall(
  { locale, progress: initialProgress }: CallSessionRequest,
  handlers: SocketHandlers,
  { sampleRateHz = 16_000, callsUsed = 1 }: CallBackendOptions,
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
      call.sendMessage({ type: "open", callsUsed });
      call.sendTurn(LIVE_GREETING);
    },
    close() {
      call.isClosed = true;
      call.stopHeartbeats();
    },
  };
  return call;
}

function createResponse(body: object, status = 200) {
  return { status, json: async () => body };
}

function createRefusal(code: RefusalCode) {
  return createResponse({ code, message: "" }, REFUSAL_HTTP_STATUSES[code]);
}

function grantEntitlement(body: unknown) {
  const request = entitlementRequestSchema.parse(body);
  const { kind } = request;
  const accessUntilMs =
    kind === "trial"
      ? request.trialStartedAtMs + TRIAL_DURATION_MS
      : parseTestReceipt(request.receipt)?.expiresAtMs;
  return createResponse({ kind, token: "token", tokenExpiresAtMs: accessUntilMs, accessUntilMs });
}

/** An in-memory server that follows the call protocol under Jest's fake timers. */
export function createFakeCallBackend(options: CallBackendOptions = {}) {
  const requests: CallSessionRequest[] = [];
  const calls: ReturnType<typeof createServerCall>[] = [];

  function createSession(body: unknown) {
    requests.push(callSessionRequestSchema.parse(body));
    return options.refusalCode
      ? createRefusal(options.refusalCode)
      : createResponse({ sessionToken: "session", socketUrl: "wss://backend.test" });
  }

  const backend = {
    url: "https://backend.test",
    requests,
    calls,
    entitlementRefusalCode: null as RefusalCode | null,
    async fetch(url: string, init: RequestInit): Promise<ReturnType<typeof createResponse>> {
      const body: unknown = JSON.parse(String(init.body));
      if (url.endsWith(CALL_SESSION_PATH)) return createSession(body);
      const code = backend.entitlementRefusalCode;
      return code ? createRefusal(code) : grantEntitlement(body);
    },
    openSocket(_url: string, handlers: SocketHandlers) {
      const call = createServerCall(requests.at(-1)!, handlers, options);
      calls.push(call);
      if (options.isSocketUnreachable) call.stopHeartbeats();
      else void Promise.resolve().then(handlers.onOpen);
      return call;
    },
  };
  return backend;
}
