// The history has one storage key for each month. A `month` is YYYY-MM.
import { progressAtom } from "../../../atoms/progress";
import type { Services } from "../../../atoms/Services";
import { defineCollection, type DocumentDefinition } from "../../../core/storage/documents";
import { upsertRecord } from "../../../core/storage/records";
import { getMonthOfDate } from "../../../core/time/calendarMonth";
import { type Morning, morningSchema } from "../../../models/Morning";

const KEY_PREFIX = "mornings/";

export type HistoryServices = Pick<Services, "documents" | "logError" | "store">;

function defineMonthDocument(month: string): DocumentDefinition<Morning[]> {
  return defineCollection(KEY_PREFIX + month, morningSchema);
}

/** Moves the progress record's `unarchivedMorning`, if any, into the history. It is idempotent. */
export async function archiveMorning(services: HistoryServices): Promise<void> {
  const morning = services.store.get(progressAtom).unarchivedMorning;
  if (morning === null) return;

  await services.documents.update(defineMonthDocument(getMonthOfDate(morning.date)), (mornings) =>
    upsertRecord(mornings, morning),
  );
  await progressAtom.update(services, (progress) => ({ ...progress, unarchivedMorning: null }));
}

/** Lists the months that have mornings, newest first. */
export async function listHistoryMonths({ documents, store }: HistoryServices): Promise<string[]> {
  const { unarchivedMorning } = store.get(progressAtom);
  const keys = (await documents.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const months = keys.map((key) => key.slice(KEY_PREFIX.length));
  if (unarchivedMorning && !months.includes(getMonthOfDate(unarchivedMorning.date))) {
    months.push(getMonthOfDate(unarchivedMorning.date));
  }
  return months.sort().reverse();
}

/** Newest first. */
export async function listMonthMornings(
  { documents, store }: HistoryServices,
  month: string,
): Promise<Morning[]> {
  const { unarchivedMorning } = store.get(progressAtom);
  const archivedMornings = await documents.read(defineMonthDocument(month));
  const mornings = unarchivedMorning?.date.startsWith(month)
    ? upsertRecord(archivedMornings, unarchivedMorning)
    : archivedMornings;
  return [...mornings].sort((left, right) => right.startedAt - left.startedAt);
}

export async function findSavedVersion(
  services: HistoryServices,
  morning: Morning,
): Promise<Morning | undefined> {
  const mornings = await listMonthMornings(services, getMonthOfDate(morning.date));
  return mornings.find(({ id }) => id === morning.id);
}

/** Lists at most `count` mornings, newest first, and reads only the months that hold them. */
export async function listRecentMornings(
  services: HistoryServices,
  count: number,
): Promise<Morning[]> {
  const mornings: Morning[] = [];
  for (const month of await listHistoryMonths(services)) {
    if (mornings.length >= count) break;
    mornings.push(...(await listMonthMornings(services, month)));
  }
  return mornings.slice(0, count);
}
