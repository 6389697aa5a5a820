import type { Services } from "../../../atoms/Services";
import type { StoredAtom } from "../../../atoms/storedAtom";
import { eventListAtom, habitListAtom, timerListAtom } from "../../../atoms/tools";
import { removeRecord, upsertRecord } from "../../../core/storage/records";
import { MAX_HABIT_COUNT } from "../../../models/Habit";
import { MAX_EVENT_COUNT } from "../../../models/OneOffEvent";
import { MAX_TIMER_COUNT } from "../../../models/Timer";

export interface ListRecord {
  id: string;
}

export interface RecordList<T extends ListRecord> {
  listAtom: StoredAtom<T[]>;
  limit: number;
}

export const TIMER_LIST = { listAtom: timerListAtom, limit: MAX_TIMER_COUNT };
export const EVENT_LIST = { listAtom: eventListAtom, limit: MAX_EVENT_COUNT };
export const HABIT_LIST = { listAtom: habitListAtom, limit: MAX_HABIT_COUNT };

export function saveListRecord<T extends ListRecord>(
  services: Services,
  { listAtom }: RecordList<T>,
  record: T,
): Promise<void> {
  return listAtom.update(services, (records) => upsertRecord(records, record));
}

export function deleteListRecord<T extends ListRecord>(
  services: Services,
  { listAtom }: RecordList<T>,
  recordId: string,
): Promise<void> {
  return listAtom.update(services, (records) => removeRecord(records, recordId));
}
