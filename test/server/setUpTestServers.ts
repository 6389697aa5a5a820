import type { CallSessionRequest } from "@wakeline/common/protocol/callSession";
import { pino } from "pino";
import type { Sequelize } from "sequelize";

import {
  type AiRequest,
  type AiStage,
  createFakeAiService,
  type FakeAiBehavior,
} from "../../dev/backend/createFakeAiService";
import {
  createFakeAiEnvironment,
  FREE_LOOPBACK_PORT,
  LOCAL_SERVER_ENVIRONMENT,
} from "../../dev/backend/localEnvironment";
import { verifyTestReceipt } from "../../dev/backend/verifyTestReceipt";
import { createAiService } from "../../server/src/ai/createAiService";
import { loadAiConfig } from "../../server/src/config/loadAiConfig";
import { loadServerConfig } from "../../server/src/config/loadServerConfig";
import type { Environment } from "../../server/src/config/parseEnvironment";
import { createServer } from "../../server/src/createServer";
import { openDatabase } from "../../server/src/database/openDatabase";
import { startHttpServer } from "../../server/src/http/startHttpServer";
import { CALL_TIMEOUTS, type CallTimeouts } from "../../server/src/socket/callTimeouts";
import type { VerifyReceipt } from "../../server/src/stores/Subscription";
import type { Backend } from "../../src/core/platform/Backend";
import { type CallRequestOptions, createEntitledRequest, createNodeBackend } from "./callRequests";
import { createInstantAiBehavior } from "./createInstantAiBehavior";
import { createTestDatabase, type TestDatabase } from "./createTestDatabase";
import { openTestCall, type TestCall } from "./openTestCall";
import { type DatabaseProxy, startDatabaseProxy } from "./startDatabaseProxy";

export const TEST_NOW_MS = Date.parse("2027-01-15T06:00:00Z");

interface TestServerOptions {
  environment?: Environment;
  callTimeouts?: Partial<CallTimeouts>;
  verifyReceipt?: VerifyReceipt;
}

export interface TestServer {
  url: string;
  backend: Backend;
  clock: { nowMs: number };
  ai: FakeAiBehavior;
  database: Sequelize;
  databaseProxy: DatabaseProxy;
  logLines: string[];
  listAiRequests(stage: AiStage): AiRequest[];
  /** Sends a string `body` as it is, and anything else as JSON. */
  postJson(
    path: string,
    body: unknown,
    headers?: object,
  ): Promise<{ status: number; body: unknown }>;
  createRequest(options?: CallRequestOptions): Promise<CallSessionRequest>;
  openCall(options?: CallRequestOptions): Promise<TestCall>;
  stop(graceMs?: number): Promise<void>;
}

/**
 * Gives the test file a database, and returns a function that starts a real server on it, with the
 * fake AI service. After each test the servers stop and the counters are deleted.
 */
export function setUpTestServers(): (options?: TestServerOptions) => Promise<TestServer> {
  const cleanups: (() => Promise<void>)[] = [];
  let testDatabase: TestDatabase;

  beforeAll(async () => {
    testDatabase = await createTestDatabase();
  });
  afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));
  afterAll(() => testDatabase?.drop());

  return async (options = {}) => {
    const clock = { nowMs: TEST_NOW_MS };
    const logLines: string[] = [];
    const logger = pino({}, { write: (line) => logLines.push(line) });
    const aiRequests: AiRequest[] = [];
    const ai = createInstantAiBehavior(aiRequests);
    const databaseProxy = await startDatabaseProxy(testDatabase.url);
    const aiServer = await startHttpServer(createFakeAiService(ai), FREE_LOOPBACK_PORT);
    const database = await openDatabase(databaseProxy.url, logger);

    const environment = {
      ...LOCAL_SERVER_ENVIRONMENT,
      ...createFakeAiEnvironment(aiServer.url),
      DATABASE_URL: databaseProxy.url,
      AI_TIMEOUT_MS: "30000",
      ...options.environment,
    };
    const service = await createServer({
      config: loadServerConfig(environment),
      callTimeouts: { ...CALL_TIMEOUTS, ...options.callTimeouts },
      database,
      aiService: createAiService(loadAiConfig(environment)),
      verifyReceipt: options.verifyReceipt ?? verifyTestReceipt,
      logger,
      getNowMs: () => clock.nowMs,
    });
    const { url, stop } = await startHttpServer(service, FREE_LOOPBACK_PORT);
    const backend = createNodeBackend(url);

    cleanups.push(async () => {
      await stop();
      await aiServer.stop();
      databaseProxy.endOutage();
      await database.query("DELETE FROM call_counters");
      await database.close();
      await databaseProxy.stop();
    });

    const createRequest: TestServer["createRequest"] = (requestOptions) =>
      createEntitledRequest(backend, { nowMs: clock.nowMs, ...requestOptions });

    return {
      url,
      backend,
      clock,
      ai,
      database,
      databaseProxy,
      logLines,
      listAiRequests: (stage) => aiRequests.filter((request) => request.stage === stage),
      async postJson(path, body, headers) {
        const response = await fetch(url + path, {
          method: "POST",
          headers: { "Content-Type": "application/json", ...headers },
          body: typeof body === "string" ? body : JSON.stringify(body),
        });
        return { status: response.status, body: await response.json() };
      },
      createRequest,
      openCall: async (requestOptions) =>
        openTestCall(backend, await createRequest(requestOptions)),
      stop,
    };
  };
}
