import { spawnSync } from "node:child_process";

/** Runs `command` from PATH. Returns no problem if it succeeds, or one that holds its output. */
export function checkCommand(command: string, args: string[]): string[] {
  const { error, status, stdout, stderr } = spawnSync(command, args, { encoding: "utf8" });
  if (error) return [`Failed to run ${command}, which must be on PATH: ${error.message}`];
  return status === 0 ? [] : [`${command} exited with status ${status}\n${stdout}${stderr}`];
}
