import type { PrayerConfig } from "../../models/PrayerConfig";
import { findNextTime } from "../prayer/upcomingTimes";
import { HOUR_MS } from "../time/units";

/** After sunrise the next Fajr is most of a day away, which tells the sleeper nothing. */
const MAX_COUNTDOWN_MS = 12 * HOUR_MS;

interface FajrCountdown {
  name: "fajr" | "sunrise";
  remainingMs: number;
}

/** Returns the time left until Fajr or, once it has begun, until sunrise. */
export function findFajrCountdown(
  config: PrayerConfig | null,
  nowMs: number,
): FajrCountdown | null {
  if (config === null) return null;

  const { name, epochMs } = findNextTime(config, nowMs, ["fajr", "sunrise"]);
  const remainingMs = epochMs - nowMs;
  return remainingMs <= MAX_COUNTDOWN_MS ? { name, remainingMs } : null;
}
