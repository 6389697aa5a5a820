import type { CallerId } from "./callerIds";
import type { Cue } from "./cues";

/**
 * Returns the sound name of the English line at `lineIndex`. The name is lowercase snake case,
 * as Android requires of a raw resource.
 */
export function getRecordingName(callerId: CallerId, cue: Cue, lineIndex: number): string {
  return `${callerId}_${cue}_${lineIndex}`.replace(/[A-Z]/g, "_$&").toLowerCase();
}
