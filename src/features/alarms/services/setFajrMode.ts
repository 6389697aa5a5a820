import { CALLERS } from "@wakeline/common/callers/callers";

import { type AlarmTemplate, DEFAULT_WAKE_OPTIONS, FAJR_WAKE_OPTIONS } from "../../../models/Alarm";

/** Switches Fajr mode, and replaces a caller or default scene that belongs to the other mode. */
export function setFajrMode(
  { callerId, backgroundId }: AlarmTemplate,
  { isFajr }: { isFajr: boolean },
): Partial<AlarmTemplate> {
  const [previous, next] = isFajr
    ? [DEFAULT_WAKE_OPTIONS, FAJR_WAKE_OPTIONS]
    : [FAJR_WAKE_OPTIONS, DEFAULT_WAKE_OPTIONS];
  const isCallerSuitable = callerId === "random" || CALLERS[callerId].fajr === isFajr;

  return {
    isFajr,
    callerId: isCallerSuitable ? callerId : next.callerId,
    backgroundId: backgroundId === previous.backgroundId ? next.backgroundId : backgroundId,
  };
}
