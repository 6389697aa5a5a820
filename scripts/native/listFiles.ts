import { readdirSync } from "node:fs";
import { join } from "node:path";

/** Returns the paths of all files under `directory` whose name ends with `suffix`. */
export function listFiles(directory: string, suffix = ""): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(suffix))
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}
