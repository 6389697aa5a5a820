import { existsSync } from "node:fs";

import { pino } from "pino";

import { createAiService } from "../../server/src/ai/createAiService";
import { loadAiConfig } from "../../server/src/config/loadAiConfig";
import { loadServerConfig } from "../../server/src/config/loadServerConfig";
import type { Environment } from "../../server/src/config/parseEnvironment";
import { createServer } from "../../server/src/createServer";
import { openDatabase } from "../../server/src/database/openDatabase";
import { type Service, startHttpServer } from "../../server/src/http/startHttpServer";
import { CALL_TIMEOUTS } from "../../server/src/socket/callTimeouts";
import { allowLocalOrigins } from "./allowLocalOrigins";
import { BACKEND_PORT } from "./backendModes";
import { createFakeAiService, DEFAULT_AI_BEHAVIOR } from "./createFakeAiService";
import { createFakeCallServer } from "./createFakeCallServer";
import {
  createFakeAiEnvironment,
  FREE_LOOPBACK_PORT,
  LOCAL_SERVER_ENVIRONMENT,
  LOOPBACK_HOST,
} from "./localEnvironment";
import { verifyTestReceipt } from "./verifyTestReceipt";

const logger = pino({ base: null });

async function createRealServer(aiEnvironment: Environment): Promise<Service> {
  const config = loadServerConfig({ ...process.env, ...LOCAL_SERVER_ENVIRONMENT });
  return createServer({
    config,
    callTimeouts: CALL_TIMEOUTS,
    aiService: createAiService(loadAiConfig(aiEnvironment)),
    database: await openDatabase(config.databaseUrl, logger),
    verifyReceipt: verifyTestReceipt,
    logger,
    getNowMs: Date.now,
  });
}

async function selectBackend(): Promise<{ name: string; service: Service }> {
  const { DATABASE_URL, TRANSCRIPTION_URL, CHAT_URL, SPEECH_URL } = process.env;
  if (!DATABASE_URL) return { name: "the fake call server", service: createFakeCallServer(logger) };

  if (TRANSCRIPTION_URL || CHAT_URL || SPEECH_URL) {
    const service = await createRealServer(process.env);
    return { name: "the real server with the configured AI service", service };
  }
  const fakeAi = await startHttpServer(
    createFakeAiService(DEFAULT_AI_BEHAVIOR),
    FREE_LOOPBACK_PORT,
  );
  const service = await createRealServer(createFakeAiEnvironment(fakeAi.url));
  return { name: "the real server with the fake AI service", service };
}

async function startBackend(): Promise<void> {
  if (existsSync(".env")) process.loadEnvFile();
  const { name, service } = await selectBackend();
  const port = Number(process.env.PORT || BACKEND_PORT);
  const { url } = await startHttpServer(allowLocalOrigins(service), { host: LOOPBACK_HOST, port });
  console.log(`Backend: ${name}, at ${url}`);
}

void startBackend();
