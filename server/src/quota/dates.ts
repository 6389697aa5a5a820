export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns YYYY-MM-DD. */
export function toUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns whether `date` is the current date in some time zone. */
export function isCurrentDate(date: string, nowMs: number): boolean {
  return (
    date >= toUtcDate(nowMs + MIN_UTC_OFFSET_MS) && date <= toUtcDate(nowMs + MAX_UTC_OFFSET_MS)
  );
}
