import { readdirSync } from "node:fs";
import { extname, join } from "node:path";

// Relative to the repository root, where npm runs scripts.
export const IOS_DIRECTORY = "ios";
export const SOURCE_DIRECTORY = join(IOS_DIRECTORY, "Wakeline");
export const FONT_DIRECTORY = join("assets", "fonts");

export function listFiles(directory: string, extensions: string[]): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => extensions.includes(extname(path)))
    .map((path) => join(directory, path));
}
