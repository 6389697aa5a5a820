import { z } from "zod";

import { PRAYER_NAMES } from "./PrayerConfig";
import { localDateSchema } from "./primitives";

export const TRACKED_DAY_COUNT = 30;

/** Well above the 59 dates that can be edited while one date stays in the tracker. */
export const MAX_PRAYER_LOG_ENTRY_COUNT = 100;

export const prayerLogEntrySchema = z.object({
  /** The date at the prayer location. */
  date: localDateSchema,
  done: z.array(z.enum(PRAYER_NAMES)),
});

export type PrayerLogEntry = z.infer<typeof prayerLogEntrySchema>;
