import type { Services } from "../../../atoms/Services";
import type { StoredAtom } from "../../../atoms/storedAtom";

/** Maps the records of `listAtom`, and writes them only if `updateRecord` replaced any. */
export async function updateRecords<T>(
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
