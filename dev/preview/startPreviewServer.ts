import { execFile, spawn } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify, stripVTControlCharacters } from "node:util";

const VITE_PATH = "node_modules/vite/bin/vite.js";

/** Builds the preview with production React, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => void }> {
  const outputDirectory = mkdtempSync(join(tmpdir(), "wakeline-preview-"));
  const viteArguments = ["dev/preview", "--outDir", outputDirectory];
  const options = { env: { ...process.env, NODE_ENV: "production" } };
  await promisify(execFile)(process.execPath, [VITE_PATH, "build", ...viteArguments], options);

  const server = spawn(process.execPath, [VITE_PATH, "preview", ...viteArguments], options);
  for await (const line of createInterface(server.stdout)) {
    const [url] = /http:\S+/.exec(stripVTControlCharacters(line)) ?? [];
    if (url === undefined) continue;
    return {
      url,
      stop() {
        server.kill();
        rmSync(outputDirectory, { recursive: true });
      },
    };
  }
  throw new Error("vite preview exited before it printed its URL");
}
