import type { CallerId } from "./callerIds";
import type { Cue } from "./cues";

export type CallerLines = Record<CallerId, Record<Cue, string[]>>;

// Metro resolves only literal import paths, so each locale has its own entry.
const LINE_LOADERS = new Map<string, () => Promise<{ default: CallerLines }>>([
  ["en", () => import("./lines/en.json")],
]);

/** Resolves with `null` when `locale` has no lines. Only the `en` lines have recordings. */
export async function loadCallerLines(locale: string): Promise<CallerLines | null> {
  const loadLines = LINE_LOADERS.get(locale);
  return loadLines ? (await loadLines()).default : null;
}
