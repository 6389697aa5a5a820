import { z } from "zod";

import { type Environment, parseEnvironment } from "./parseEnvironment";

const MIN_SECRET_LENGTH = 32;

export interface ServerConfig {
  host: string;
  port: number;
  databaseUrl: string;
  secret: string;
  logLevel: string;
  trustedProxyCount: number;
  maxRequestsPerMinute: number;
  maxSocketCount: number;
  dailyTrialCallCap: number;
  dailyTrialCallCapPerAddress: number;
  shutdownGraceMs: number;
}

const countSchema = z.string().regex(/^\d+$/, "must be a non-negative integer").transform(Number);

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: countSchema.pipe(z.number().max(65_535)).default(8787),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SERVER_SECRET: z.string().min(MIN_SECRET_LENGTH),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
  TRUSTED_PROXY_COUNT: countSchema,
  MAX_REQUESTS_PER_MINUTE: countSchema.default(60),
  MAX_SOCKET_COUNT: countSchema.default(400),
  DAILY_TRIAL_CALL_CAP: countSchema.default(1_000),
  DAILY_TRIAL_CALL_CAP_PER_ADDRESS: countSchema.default(30),
  SHUTDOWN_GRACE_MS: countSchema.default(8_000),
});

export function loadServerConfig(environment: Environment): ServerConfig {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    host: values.HOST,
    port: values.PORT,
    databaseUrl: values.DATABASE_URL,
    secret: values.SERVER_SECRET,
    logLevel: values.LOG_LEVEL,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
    maxRequestsPerMinute: values.MAX_REQUESTS_PER_MINUTE,
    maxSocketCount: values.MAX_SOCKET_COUNT,
    dailyTrialCallCap: values.DAILY_TRIAL_CALL_CAP,
    dailyTrialCallCapPerAddress: values.DAILY_TRIAL_CALL_CAP_PER_ADDRESS,
    shutdownGraceMs: values.SHUTDOWN_GRACE_MS,
  };
}
