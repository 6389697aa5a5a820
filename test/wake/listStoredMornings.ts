import { upsertRecord } from "../../src/core/storage/records";
import type { Morning } from "../../src/models/Morning";
import type { FakePhone } from "../createFakePhone";

/** Includes a Morning that a crash left in the progress record, as the history does. */
export function listStoredMornings({ storage }: FakePhone): Morning[] {
  const monthKeys = [...storage.items.keys()].filter((key) => key.startsWith("mornings/"));
  const mornings = monthKeys.flatMap(storage.getDocument);
  const unarchivedMorning = storage.getDocument("progress")?.unarchivedMorning;
  return unarchivedMorning ? upsertRecord(mornings, unarchivedMorning) : mornings;
}
