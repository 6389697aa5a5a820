import { defineDocument } from "../core/storage/documents";
import { prayerConfigSchema } from "../models/PrayerConfig";
import { createStoredAtom } from "./storedAtom";

/** Null until the user chooses a location. */
export const prayerConfigAtom = createStoredAtom(
  defineDocument("prayerConfig", prayerConfigSchema.nullable(), null),
);
