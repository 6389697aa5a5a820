import { randomUUID } from "node:crypto";

import type { Challenge } from "@wakeline/common/challenge/Challenge";
import type { TestProgress } from "@wakeline/common/challenge/TestProgress";
import type { CallSessionRequest } from "@wakeline/common/protocol/callSession";
import type { Receipt } from "@wakeline/common/protocol/entitlement";
import { WebSocket } from "ws";

import { toUtcDate } from "../../server/src/quota/dates";
import { requestEntitlement } from "../../src/core/api/requestEntitlement";
import type { Backend } from "../../src/core/platform/Backend";

/** The answer to the default challenge of `buildProgress`. */
export const CORRECT_ANSWER = "forty-seven";

const DEFAULT_CHALLENGE: Challenge = {
  type: "math",
  leftOperand: 29,
  operator: "+",
  rightOperand: 18,
};

export interface CallRequestOptions extends Partial<CallSessionRequest> {
  /** Without a receipt, the call is on a trial that starts at `nowMs`. */
  receipt?: Receipt;
  nowMs?: number;
}

/** The app's `Backend` on Node 20, which has no global WebSocket. */
export function createNodeBackend(url: string): Backend {
  return {
    url,
    fetch,
    openSocket(socketUrl, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(socketUrl);
      socket.on("open", onOpen);
      socket.on("message", (frame: Buffer, isBinary) =>
        onMessage(isBinary ? new Uint8Array(frame).buffer : frame.toString()),
      );
      socket.on("error", () => socket.terminate());
      socket.on("close", onClose);
      return socket;
    },
  };
}

export function buildProgress(overrides: Partial<TestProgress> = {}): TestProgress {
  return {
    challenge: DEFAULT_CHALLENGE,
    difficulty: "standard",
    seed: 1,
    utterances: [],
    interimSum: null,
    isMemorizing: false,
    failedRecallCount: 0,
    ...overrides,
  };
}

export function buildCallRequest(overrides: Partial<CallSessionRequest> = {}): CallSessionRequest {
  return {
    installId: "install-1",
    entitlementToken: "entitlement-token",
    localDate: "2027-01-15",
    callerId: "coach",
    locale: "en",
    recentMornings: { morningCount: 6, awakeCount: 5, gaveUpCount: 1, streakDayCount: 3 },
    progress: buildProgress(),
    ...overrides,
  };
}

/** Gets an entitlement from `backend`, by default for a new install, and builds a request on it. */
export async function createEntitledRequest(
  backend: Backend,
  { receipt, nowMs = Date.now(), installId = randomUUID(), ...overrides }: CallRequestOptions = {},
): Promise<CallSessionRequest> {
  const result = await requestEntitlement(
    backend,
    receipt
      ? { kind: "subscription", installId, receipt }
      : { kind: "trial", installId, trialStartedAtMs: nowMs },
  );
  if (result.status !== "granted") throw new Error(`The entitlement failed with ${result.code}`);

  const entitlementToken = result.entitlement.token;
  return buildCallRequest({
    installId,
    entitlementToken,
    localDate: toUtcDate(nowMs),
    ...overrides,
  });
}
