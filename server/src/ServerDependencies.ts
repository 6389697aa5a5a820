import type { Logger } from "pino";
import type { Sequelize } from "sequelize";

import type { AiService } from "./ai/AiService";
import type { ServerConfig } from "./config/loadServerConfig";
import type { CallTimeouts } from "./socket/callTimeouts";
import type { VerifyReceipt } from "./stores/Subscription";

export interface ServerDependencies {
  config: ServerConfig;
  callTimeouts: CallTimeouts;
  database: Sequelize;
  aiService: AiService;
  verifyReceipt: VerifyReceipt;
  logger: Logger;
  getNowMs: () => number;
}
