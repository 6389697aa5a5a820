import { execSync, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { PassThrough } from "node:stream";
import { pathToFileURL } from "node:url";

import { z } from "zod";

import {
  createFakeAiEnvironment,
  LOCAL_SERVER_ENVIRONMENT,
} from "../../dev/backend/localEnvironment";

const PROJECT_DIRECTORY = join(__dirname, "../..");
const PROBE_URL = pathToFileURL(join(__dirname, "usageProbe.mjs")).href;
/** Every simulated phone has the same address, so the limits on an address are lifted. */
const UNREACHED_LIMIT = "10000000";

const usageSchema = z.object({
  residentBytes: z.number(),
  /** The JavaScript heap and the buffers that it refers to. */
  heapBytes: z.number(),
  cpuMs: z.number(),
});

export type ServerUsage = z.infer<typeof usageSchema>;

export interface ServerProcess {
  url: string;
  processId: number | undefined;
  getUsage(options?: { collectGarbage: boolean }): Promise<ServerUsage>;
  /** Sends SIGTERM, and rejects unless the server was running and then exits with code 0. */
  stop(): Promise<void>;
}

/** Builds the release server and runs it on a free loopback port. */
export async function startServerProcess(urls: {
  databaseUrl: string;
  fakeAiUrl: string;
}): Promise<ServerProcess> {
  execSync("npm run build:server", { cwd: PROJECT_DIRECTORY, stdio: "pipe" });
  const child = fork(join(PROJECT_DIRECTORY, "server/dist/main.mjs"), {
    execArgv: ["--expose-gc", "--import", PROBE_URL],
    stdio: ["ignore", "pipe", "inherit", "ipc"],
    env: {
      ...LOCAL_SERVER_ENVIRONMENT,
      ...createFakeAiEnvironment(urls.fakeAiUrl),
      DATABASE_URL: urls.databaseUrl,
      PORT: "0",
      MAX_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
      DAILY_TRIAL_CALL_CAP: UNREACHED_LIMIT,
      DAILY_TRIAL_CALL_CAP_PER_ADDRESS: UNREACHED_LIMIT,
    },
  });
  const exit = once(child, "exit");
  process.once("exit", () => child.kill("SIGKILL"));

  const url = await new Promise<string>((resolve, reject) => {
    let lastLine = "";
    createInterface(child.stdout ?? new PassThrough()).on("line", (line) => {
      lastLine = line;
      if (line.includes('"server started"')) resolve(JSON.parse(line).url);
    });
    child.once("close", () => reject(new Error(`The server exited at start: ${lastLine}`)));
  });

  return {
    url,
    processId: child.pid,
    async getUsage(options = { collectGarbage: false }) {
      const reply = once(child, "message");
      child.send(options);
      return usageSchema.parse((await reply)[0]);
    },
    async stop() {
      const wasRunning = child.kill("SIGTERM");
      const [exitCode, signal] = await exit;
      if (!wasRunning || exitCode !== 0) {
        throw new Error(`The server exited unexpectedly with ${exitCode ?? signal}`);
      }
    },
  };
}
