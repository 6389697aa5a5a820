import type { CallSessionRequest } from "@wakeline/common/protocol/callSession";
import { CALL_OPEN_TIMEOUT_MS } from "@wakeline/common/protocol/limits";

import type { Backend } from "../platform/Backend";
import type { CallConnection, CallEvent } from "./CallConnection";
import { connectCallSocket } from "./connectCallSocket";
import { createOpenCall } from "./createOpenCall";

interface CallConnectionOptions {
  request: CallSessionRequest;
  /** Aborting closes the connection in any phase. */
  signal: AbortSignal;
  /** Never called before `openCallConnection` returns. */
  onEvent: (event: CallEvent) => void;
  /** Pass the remainder when an entitlement refresh used part of the default. */
  openTimeoutMs?: number;
}

/** Opens one live call. `@wakeline/common/protocol/messages` describes the turn-taking. */
export function openCallConnection(
  backend: Backend,
  { request, signal, onEvent, openTimeoutMs = CALL_OPEN_TIMEOUT_MS }: CallConnectionOptions,
): CallConnection {
  const closeController = new AbortController();
  let openCall: CallConnection | null = null;

  const openTimeoutId = setTimeout(
    () => emitEvent({ type: "close", reason: "openTimeout" }),
    openTimeoutMs,
  );

  function emitEvent(event: CallEvent): void {
    if (closeController.signal.aborted) return;
    if (event.type === "close") {
      openCall = null;
      clearTimeout(openTimeoutId);
      signal.removeEventListener("abort", handleAbort);
      closeController.abort();
    }
    onEvent(event);
  }

  function handleAbort(): void {
    emitEvent({ type: "close", reason: "aborted" });
  }

  if (signal.aborted) {
    void Promise.resolve().then(handleAbort);
  } else {
    signal.addEventListener("abort", handleAbort);
    connectCallSocket(backend, {
      request,
      signal: closeController.signal,
      onOpen(socket, callsUsed) {
        clearTimeout(openTimeoutId);
        const call = createOpenCall(socket, { signal: closeController.signal, onEvent: emitEvent });
        openCall = call;
        emitEvent({ type: "open", callsUsed });
        return call;
      },
      onFailure: (code) => emitEvent({ type: "close", reason: "refused", code }),
    });
  }

  return {
    sendAudio: (samples) => openCall?.sendAudio(samples),
    sendTypedAnswer: (text) => openCall?.sendTypedAnswer(text),
    interruptCaller: () => openCall?.interruptCaller(),
    reportPlaybackFinished: () => openCall?.reportPlaybackFinished(),
  };
}
