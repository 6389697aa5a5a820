import { removeRecord, upsertRecord } from "../core/storage/records";
import type { Services } from "./Services";
import type { StoredAtom } from "./storedAtom";

export interface ListRecord {
  id: string;
}

/** A stored list to which the user can add up to `limit` records. */
export interface RecordList<T extends ListRecord> {
  listAtom: StoredAtom<T[]>;
  limit: number;
}

export function saveListRecord<T extends ListRecord>(
  services: Services,
  listAtom: StoredAtom<T[]>,
  record: T,
): Promise<void> {
  return listAtom.update(services, (records) => upsertRecord(records, record));
}

export function deleteListRecord<T extends ListRecord>(
  services: Services,
  listAtom: StoredAtom<T[]>,
  recordId: string,
): Promise<void> {
  return listAtom.update(services, (records) => removeRecord(records, recordId));
}

/** Maps the records of `listAtom`, and writes them only if `updateRecord` replaced any. */
export async function updateListRecords<T>(
  services: Services,
  listAtom: StoredAtom<T[]>,
  updateRecord: (record: T) => T,
): Promise<void> {
  const records = services.store.get(listAtom);
  const updatedRecords = records.map(updateRecord);
  if (updatedRecords.some((record, index) => record !== records[index])) {
    await listAtom.update(services, () => updatedRecords);
  }
}
