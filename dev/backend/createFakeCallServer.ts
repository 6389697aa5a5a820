import { setTimeout as sleep } from "node:timers/promises";

import { encodePcm } from "@wakeline/common/audio/pcm";
import {
  CALL_SESSION_PATH,
  callContextSchema,
  type CallSession,
  callSessionRequestSchema,
} from "@wakeline/common/protocol/callSession";
import {
  type Entitlement,
  ENTITLEMENT_PATH,
  entitlementRequestSchema,
} from "@wakeline/common/protocol/entitlement";
import { CALL_OPEN_TIMEOUT_MS, TRIAL_DURATION_MS } from "@wakeline/common/protocol/limits";
import express, { type RequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

import type { AiService, StreamSpeech } from "../../server/src/ai/AiService";
import { runCall } from "../../server/src/call/runCall";
import { RefusalError } from "../../server/src/errors/RefusalError";
import { createErrorHandler } from "../../server/src/http/createErrorHandler";
import { getSocketUrl } from "../../server/src/http/getSocketUrl";
import { parseBody } from "../../server/src/http/parseBody";
import type { Service } from "../../server/src/http/startHttpServer";
import { CALL_TIMEOUTS } from "../../server/src/socket/callTimeouts";
import { createCallGateway } from "../../server/src/socket/createCallGateway";
import { BACKEND_MODE_PATH, BACKEND_MODES, type BackendMode } from "./backendModes";
import { getScriptedReply, SCRIPTED_SAMPLE_RATE_HZ, SCRIPTED_TRANSCRIPT } from "./scriptedLines";
import { synthesizeHum } from "./synthesizeHum";
import { verifyTestReceipt } from "./verifyTestReceipt";

const OPEN_DELAY_MS = CALL_OPEN_TIMEOUT_MS + 1_000;
const DROP_DELAY_MS = 2_000;

const modeRequestSchema = z.object({ mode: z.enum(BACKEND_MODES) });

const streamHum: StreamSpeech = async function* (text) {
  const sampleRateHz = SCRIPTED_SAMPLE_RATE_HZ;
  yield { sampleRateHz, pcm: encodePcm(synthesizeHum(text, sampleRateHz)) };
};

const scriptedAiService: AiService = {
  transcribeAudio: async () => SCRIPTED_TRANSCRIPT,
  async *streamChatReply(messages) {
    yield getScriptedReply(messages);
  },
  canSynthesize: () => true,
  streamSpeech: streamHum,
  streamCachedSpeech: streamHum,
};

const grantEntitlement: RequestHandler = async (request, response) => {
  const body = parseBody(entitlementRequestSchema, request.body);
  const accessUntilMs =
    body.kind === "trial"
      ? body.trialStartedAtMs + TRIAL_DURATION_MS
      : (await verifyTestReceipt(body.receipt)).expiresAtMs;
  const { kind } = body;
  const entitlement = { kind, token: "unsigned", tokenExpiresAtMs: accessUntilMs, accessUntilMs };
  response.json(entitlement satisfies Entitlement);
};

/**
 * Runs the real turn-taking and grading on scripted lines. It has no database and no quota, and it
 * never reads a clock, because the preview's clock can be days ahead.
 */
export function createFakeCallServer(logger: Logger): Service {
  const callCountByKey = new Map<string, number>();
  let mode: BackendMode = "normal";

  const app = express().use(express.json());
  app.get("/health", (_request, response) => response.json({ status: "ok" }));
  app.get(BACKEND_MODE_PATH, (_request, response) => response.json({ mode }));
  app.put(BACKEND_MODE_PATH, (request, response) => {
    mode = parseBody(modeRequestSchema, request.body).mode;
    response.json({ mode });
  });
  app.post(ENTITLEMENT_PATH, grantEntitlement);
  app.post(CALL_SESSION_PATH, (request, response) => {
    if (mode === "refuse") throw new RefusalError("quotaExceeded", "mode is refuse");
    const sessionToken = JSON.stringify(parseBody(callSessionRequestSchema, request.body));
    response.json({ sessionToken, socketUrl: getSocketUrl(request) } satisfies CallSession);
  });
  app.use(createErrorHandler(logger));

  const gateway = createCallGateway({
    maxSocketCount: Infinity,
    callTimeouts: CALL_TIMEOUTS,
    logger,
    async admitUpgrade() {
      if (mode === "delay") await sleep(OPEN_DELAY_MS, undefined, { ref: false });
    },
    async admitCall(sessionToken) {
      const request = callSessionRequestSchema.parse(JSON.parse(sessionToken));
      const key = `${request.installId}:${request.localDate}`;
      const callsUsed = (callCountByKey.get(key) ?? 0) + 1;
      callCountByKey.set(key, callsUsed);
      return { context: callContextSchema.parse(request), callsUsed };
    },
    onCall(call) {
      if (mode === "error") call.channel.endCall("error");
      else runCall(call, scriptedAiService, CALL_TIMEOUTS);
    },
  });

  return {
    handleRequest: app,
    handleUpgrade(request, connection, head) {
      if (mode === "drop") setTimeout(() => connection.destroy(), DROP_DELAY_MS).unref();
      gateway.handleUpgrade(request, connection, head);
    },
    close: () => gateway.close(0),
  };
}
