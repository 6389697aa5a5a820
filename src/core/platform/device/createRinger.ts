import { z } from "zod";

import NativeWakelineRinger from "../native/NativeWakelineRinger";
import type { Ringer } from "../Ringer";

const firedOccurrencesSchema = z.array(
  z.object({
    id: z.string(),
    scheduledAlarmId: z.string(),
    kind: z.enum(["alarm", "proof", "timer", "event"]),
    title: z.string(),
    dueAtMs: z.number(),
    ringingMs: z.number(),
    status: z.enum(["ringing", "passed", "missed"]),
  }),
);

export function createRinger(): Ringer {
  return {
    async listFiredOccurrences() {
      const json = await NativeWakelineRinger.listFiredOccurrences();
      return firedOccurrencesSchema.parse(JSON.parse(json));
    },
    addFiredListener(listener) {
      const subscription = NativeWakelineRinger.onFiredOccurrencesChange(listener);
      return () => subscription.remove();
    },
    renewLease: (occurrenceId) => NativeWakelineRinger.renewLease(occurrenceId),
    releaseLease: () => NativeWakelineRinger.releaseLease(),
    renewVibrationLease: () => NativeWakelineRinger.renewVibrationLease(),
    duckTone: (durationMs) => NativeWakelineRinger.duckTone(durationMs),
    stopRinging: (occurrenceId) => NativeWakelineRinger.stopRinging(occurrenceId),
  };
}
