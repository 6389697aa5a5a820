/** Replaces the record that has `record.id`, or else appends `record`. */
export function upsertRecord<T extends { id: string }>(records: T[], record: T): T[] {
  if (!records.some(({ id }) => id === record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

export function removeRecord<T extends { id: string }>(records: T[], recordId: string): T[] {
  return records.filter(({ id }) => id !== recordId);
}
