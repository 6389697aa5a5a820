import { normalizeDigits } from "@wakeline/common/text/normalizeDigits";

const MAX_TEXT_LENGTH = 32;

// Matches 5:07, 05.07, 5h07, 5 07 and 507, each with an optional am or pm.
const TIME_PATTERN = /^(\d{1,2})\s*[:.,٫h-]?\s*([0-5]\d)\s*(?:([ap])\.?\s*(?:m\.?)?)?$/;

function normalizeTimeText(text: string): string {
  return normalizeDigits(text.normalize("NFKC"))
    .toLowerCase()
    .replace(/\p{Cf}/gu, "")
    .replace("ص", "am")
    .replace("م", "pm")
    .trim();
}

function listPossibleHours(hours: number, period: string | undefined): number[] {
  if (hours > 23) return [];
  const isTwelveHourValue = hours >= 1 && hours <= 12;
  const candidates = isTwelveHourValue ? [hours % 12, (hours % 12) + 12] : [hours];
  if (period === undefined) return candidates;
  return candidates.filter((candidate) => (period === "a" ? candidate < 12 : candidate >= 12));
}

/**
 * Returns each HH:mm that `text` can mean, or none when it is not a time. Mosques often print
 * 12-hour times without am or pm, so "1:15" gives both 01:15 and 13:15.
 */
export function parseTimetableTime(text: string): string[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  const match = TIME_PATTERN.exec(normalizeTimeText(text));
  if (match === null) return [];
  const [, hoursText, minutesText, period] = match;
  return listPossibleHours(Number(hoursText), period).map(
    (hours) => `${String(hours).padStart(2, "0")}:${minutesText}`,
  );
}
