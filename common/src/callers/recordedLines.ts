import englishLines from "./lines/en.json";
import type { CallerLines } from "./loadCallerLines";

/** The text of each bundled recording, at the index that `getRecordingName` takes. */
export const RECORDED_LINES: CallerLines = englishLines;
