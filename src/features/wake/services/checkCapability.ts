import { withTimeout } from "../../../core/async/withTimeout";
import type { AppDependencies } from "../../../core/platform/AppDependencies";

const CAPABILITY_TIMEOUT_MS = 5_000;

/** Resolves false if `check` fails or hangs, so that a ring continues without the capability. */
export async function checkCapability(
  { logError }: Pick<AppDependencies, "logError">,
  operationName: string,
  check: () => Promise<boolean>,
): Promise<boolean> {
  try {
    return await withTimeout(check(), CAPABILITY_TIMEOUT_MS, operationName);
  } catch (error) {
    logError(`${operationName} failed`, error);
    return false;
  }
}

/** Never prompts: a system dialog would hide the ring screen. */
export function isMicrophoneGranted(
  dependencies: Pick<AppDependencies, "logError" | "permissions">,
): Promise<boolean> {
  return checkCapability(
    dependencies,
    "Reading the microphone permission",
    async () => (await dependencies.permissions.getStatus("microphone")) === "granted",
  );
}
