import { buffer } from "node:stream/consumers";

import express, { type Request, type Response as ExpressResponse } from "express";

import type { ChatMessage } from "../../server/src/ai/AiService";
import { encodeWav, WAV_HEADER_BYTES } from "../../server/src/audio/encodeWav";
import type { Service } from "../../server/src/http/startHttpServer";
import { getScriptedReply, SCRIPTED_SAMPLE_RATE_HZ, SCRIPTED_TRANSCRIPT } from "./scriptedLines";
import { sleepUntil } from "./sleepUntil";
import { synthesizeHum } from "./synthesizeHum";

export const AI_FAULTS = ["overload", "stall", "truncate"] as const;

export type AiFault = (typeof AI_FAULTS)[number];
export type AiStage = "transcription" | "chat" | "speech";

export interface AiRequest {
  stage: AiStage;
  authorization: string | undefined;
  body: Record<string, unknown>;
}

/** The service reads it at each request, so a test can change it during a call. */
export interface FakeAiBehavior {
  /** The time from a request to the first byte, or the first token, of its response. */
  delayMsByStage: Record<AiStage, number>;
  tokenIntervalMs: number;
  transcribeWav(wav: Buffer): string | Promise<string>;
  generateReply(messages: ChatMessage[]): string;
  synthesizeWav(text: string): Buffer | Promise<Buffer>;
  selectFault(stage: AiStage): AiFault | null;
  onRequest?: (request: AiRequest) => void;
}

export const DEFAULT_AI_BEHAVIOR: FakeAiBehavior = {
  delayMsByStage: { transcription: 150, chat: 250, speech: 120 },
  tokenIntervalMs: 20,
  transcribeWav: () => SCRIPTED_TRANSCRIPT,
  generateReply: getScriptedReply,
  synthesizeWav: (text) =>
    encodeWav([synthesizeHum(text, SCRIPTED_SAMPLE_RATE_HZ)], SCRIPTED_SAMPLE_RATE_HZ),
  selectFault: () => null,
};

/** A token is a word or a punctuation mark, with the space before it. */
const TOKEN_PATTERN = /\s*(?:[\p{L}\p{N}]+|\S)/gu;

async function readForm(request: Request): Promise<Record<string, unknown>> {
  const headers = { "Content-Type": request.get("Content-Type") ?? "" };
  const body = new Uint8Array(await buffer(request));
  return Object.fromEntries(await new Response(body, { headers }).formData());
}

function formatChatChunk(delta: object, finishReason: string | null = null): string {
  const chunk = { choices: [{ index: 0, delta, finish_reason: finishReason }] };
  return `data: ${JSON.stringify(chunk)}\n\n`;
}

/** Serves the transcription, chat and speech endpoints of an OpenAI-compatible API under /v1. */
export function createFakeAiService(behavior: FakeAiBehavior): Service {
  const app = express().use(express.json());

  function addEndpoint(
    stage: AiStage,
    path: string,
    sendResponse: (request: Request, response: ExpressResponse, fault: AiFault | null) => unknown,
  ): void {
    app.post(path, async (request, response) => {
      const firstByteAtMs = performance.now() + behavior.delayMsByStage[stage];
      request.body ??= await readForm(request);
      const authorization = request.get("Authorization");
      behavior.onRequest?.({ stage, authorization, body: request.body });

      const fault = behavior.selectFault(stage);
      await sleepUntil(firstByteAtMs);
      if (fault === "stall") response.flushHeaders();
      // Real servers quote the request in their errors.
      else if (fault === "overload") response.status(503).json({ error: request.body });
      else await sendResponse(request, response, fault);
    });
  }

  addEndpoint("transcription", "/v1/audio/transcriptions", async ({ body }, response, fault) => {
    const text = await behavior.transcribeWav(Buffer.from(await body.file.arrayBuffer()));
    const json = JSON.stringify({ text });
    response.type("json").end(fault === "truncate" ? json.slice(0, -2) : json);
  });

  addEndpoint("chat", "/v1/chat/completions", async ({ body }, response, fault) => {
    const firstTokenAtMs = performance.now();
    const tokens = behavior.generateReply(body.messages).match(TOKEN_PATTERN) ?? [];
    response.type("text/event-stream");
    response.write(`: comment\n\n${formatChatChunk({ reasoning: "Unspoken reasoning. " })}`);
    for (const [index, content] of tokens.entries()) {
      await sleepUntil(firstTokenAtMs + index * behavior.tokenIntervalMs);
      response.write(formatChatChunk({ content }));
    }
    response.end(fault === "truncate" ? "" : `${formatChatChunk({}, "stop")}data: [DONE]\n\n`);
  });

  addEndpoint("speech", "/v1/audio/speech", async ({ body }, response, fault) => {
    const wav = await behavior.synthesizeWav(body.input);
    response.type("wav").end(fault === "truncate" ? wav.subarray(0, 2 * WAV_HEADER_BYTES) : wav);
  });

  return { handleRequest: app };
}
