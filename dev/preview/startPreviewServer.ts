import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import express from "express";

import { startHttpServer } from "../../server/src/http/startHttpServer";

/** Builds the preview with production React, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => Promise<void> }> {
  const outputDirectory = mkdtempSync(join(tmpdir(), "wakeline-preview-"));
  execFileSync("node_modules/.bin/vite", ["build", "dev/preview", "--outDir", outputDirectory], {
    env: { ...process.env, NODE_ENV: "production" },
    stdio: "pipe",
  });
  const server = await startHttpServer(
    { handleRequest: express().use(express.static(outputDirectory)) },
    { host: "127.0.0.1", port: 0 },
  );

  return {
    url: server.url,
    async stop() {
      await server.stop();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
