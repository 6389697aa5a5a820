import { join } from "node:path";

// Relative to the repository root, where npm runs scripts.
export const IOS_DIRECTORY = "ios";
export const SOURCE_DIRECTORY = join(IOS_DIRECTORY, "Wakeline");
export const FONT_DIRECTORY = join("assets", "fonts");
