import { once } from "node:events";

import { pino } from "pino";

import { createAiService } from "./ai/createAiService";
import { loadAiConfig } from "./config/loadAiConfig";
import { loadServerConfig } from "./config/loadServerConfig";
import { loadStoreConfig } from "./config/loadStoreConfig";
import { createServer } from "./createServer";
import { openDatabase } from "./database/openDatabase";
import { startHttpServer } from "./http/startHttpServer";
import { CALL_TIMEOUTS } from "./socket/callTimeouts";
import { createReceiptVerifier } from "./stores/createReceiptVerifier";

async function runServer(): Promise<void> {
  const config = loadServerConfig(process.env);
  const aiService = createAiService(loadAiConfig(process.env));
  const storeConfig = loadStoreConfig(process.env);
  const verifyReceipt = createReceiptVerifier(storeConfig);

  const logger = pino({ level: config.logLevel });
  if (!storeConfig.appStore) logger.warn("APP_STORE_* is unset, so no iOS purchase is granted");
  if (!storeConfig.playStore) logger.warn("PLAY_STORE_* is unset, so no Play purchase is granted");

  const database = await openDatabase(config.databaseUrl, logger);
  const service = await createServer({
    config,
    callTimeouts: CALL_TIMEOUTS,
    database,
    aiService,
    verifyReceipt,
    logger,
    getNowMs: Date.now,
  });
  const server = await startHttpServer(service, config);
  const stopSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info({ url: server.url }, "server started");

  await stopSignal;
  logger.info("server stopping");
  await server.stop(config.shutdownGraceMs);
  await database.close();
}

runServer().catch((error: unknown) => {
  // A start-up or shutdown error holds no user data, so its message is logged.
  pino().fatal(error);
  process.exit(1);
});
