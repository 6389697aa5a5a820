import { defineCollection, defineDocument } from "../core/storage/documents";
import { prayerConfigSchema } from "../models/PrayerConfig";
import { prayerLogEntrySchema } from "../models/PrayerLog";
import { createStoredAtom } from "./storedAtom";

/** Null until the user chooses a location. */
export const prayerConfigAtom = createStoredAtom(
  defineDocument("prayerConfig", prayerConfigSchema.nullable(), null),
);

/** Ordered from the least to the most recently edited entry. */
export const prayerLogAtom = createStoredAtom(defineCollection("prayerLog", prayerLogEntrySchema));
