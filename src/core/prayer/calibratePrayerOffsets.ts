import {
  type AsrSchool,
  MAX_PRAYER_OFFSET_MIN,
  PRAYER_TIME_NAMES,
  type PrayerConfig,
  type PrayerTimeName,
} from "../../models/PrayerConfig";
import { addDaysToDate, listDates } from "../time/localDate";
import { MINUTE_MS } from "../time/units";
import { toEpochMs } from "../time/zonedTime";
import { computePrayerTimes } from "./computePrayerTimes";
import { parseTimetableTime } from "./parseTimetableTime";
import { mapTimeNames, NO_OFFSETS, type PrayerTimes } from "./timeRecords";

export type CalibrationError =
  | { cause: "noTimes" }
  | { cause: "invalidTime"; name: PrayerTimeName }
  /** More than MAX_PRAYER_OFFSET_MIN from the method's time; positive when the mosque's is later. */
  | { cause: "tooFar"; name: PrayerTimeName; differenceMin: number }
  | { cause: "outOfOrder"; name: PrayerTimeName };

export type CalibrationResult =
  { isOk: true; config: PrayerConfig } | { isOk: false; errors: CalibrationError[] };

interface MosqueTime {
  name: PrayerTimeName;
  epochMs: number;
}

const ASR_SCHOOL_TOLERANCE_MS = 10 * MINUTE_MS;

/** Returns the reading of `text` that is nearest to `expectedMs`, on `date` or a day beside it. */
function parseNearestTime(
  text: string,
  expectedMs: number,
  date: string,
  timeZone: string,
): number | undefined {
  const dates = listDates(addDaysToDate(date, -1), 3);
  return parseTimetableTime(text)
    .flatMap((time) => dates.map((candidateDate) => toEpochMs(candidateDate, time, timeZone)))
    .sort((leftMs, rightMs) => Math.abs(leftMs - expectedMs) - Math.abs(rightMs - expectedMs))[0];
}

// The gap between the schools changes with the season, so an offset cannot stand in for a school.
function inferAsrSchool(config: PrayerConfig, date: string, mosqueTimes: MosqueTime[]): AsrSchool {
  const asr = mosqueTimes.find(({ name }) => name === "asr");
  if (asr === undefined) return config.asrSchool;

  const getErrorMs = (asrSchool: AsrSchool): number =>
    Math.abs(computePrayerTimes({ ...config, asrSchool }, date).asr - asr.epochMs);
  const otherSchool = config.asrSchool === "hanafi" ? "standard" : "hanafi";
  const maxErrorMs = Math.min(getErrorMs(config.asrSchool), ASR_SCHOOL_TOLERANCE_MS);
  return getErrorMs(otherSchool) < maxErrorMs ? otherSchool : config.asrSchool;
}

function isInOrder(name: PrayerTimeName, times: PrayerTimes): boolean {
  const index = PRAYER_TIME_NAMES.indexOf(name);
  return (
    PRAYER_TIME_NAMES.slice(0, index).every((earlierName) => times[earlierName] < times[name]) &&
    PRAYER_TIME_NAMES.slice(index + 1).every((laterName) => times[laterName] > times[name])
  );
}

/**
 * Returns `config` with the offsets, and the Asr school, that reproduce the times that a mosque
 * publishes for `date`. A blank or absent entry of `typedTimes` keeps its current offset.
 */
export function calibratePrayerOffsets(
  config: PrayerConfig,
  date: string,
  typedTimes: Partial<Record<PrayerTimeName, string>>,
): CalibrationResult {
  const baseConfig = { ...config, offsetsMin: NO_OFFSETS };
  const expectedTimes = computePrayerTimes(baseConfig, date);
  const errors: CalibrationError[] = [];
  const mosqueTimes: MosqueTime[] = [];
  for (const name of PRAYER_TIME_NAMES) {
    const text = typedTimes[name]?.trim();
    if (!text) continue;
    const epochMs = parseNearestTime(text, expectedTimes[name], date, config.location.timeZone);
    if (epochMs === undefined) errors.push({ cause: "invalidTime", name });
    else mosqueTimes.push({ name, epochMs });
  }

  const asrSchool = inferAsrSchool(baseConfig, date, mosqueTimes);
  const methodTimes = computePrayerTimes({ ...baseConfig, asrSchool }, date);
  const offsetsMin = { ...config.offsetsMin };
  for (const { name, epochMs } of mosqueTimes) {
    const differenceMin = (epochMs - methodTimes[name]) / MINUTE_MS;
    if (Math.abs(differenceMin) <= MAX_PRAYER_OFFSET_MIN) offsetsMin[name] = differenceMin;
    else errors.push({ cause: "tooFar", name, differenceMin });
  }

  const times = mapTimeNames((name) => methodTimes[name] + offsetsMin[name] * MINUTE_MS);
  for (const { name } of mosqueTimes) {
    if (!isInOrder(name, times)) errors.push({ cause: "outOfOrder", name });
  }

  if (errors.length > 0) return { isOk: false, errors };
  if (mosqueTimes.length === 0) return { isOk: false, errors: [{ cause: "noTimes" }] };
  return { isOk: true, config: { ...config, asrSchool, offsetsMin } };
}
