import type { TFunction } from "i18next";

import type { Formatter } from "../../../core/i18n/createFormatter";
import { joinDetails } from "../../../core/i18n/joinDetails";
import type { HijriDate } from "../../../core/prayer/hijriDate";
import { PRAYER_METHODS } from "../../../core/prayer/prayerMethods";
import {
  PRAYER_NAMES,
  type PrayerConfig,
  type PrayerLocation,
  type PrayerMethodId,
  type PrayerName,
} from "../../../models/PrayerConfig";
import { listAdjustedTimeNames } from "./listAdjustedTimeNames";

export const ESTIMATE_MARK = "~";

const HIJRI_MONTH_IDS = [
  "muharram",
  "safar",
  "rabiAlAwwal",
  "rabiAlThani",
  "jumadaAlUla",
  "jumadaAlAkhirah",
  "rajab",
  "shaban",
  "ramadan",
  "shawwal",
  "dhuAlQadah",
  "dhuAlHijjah",
] as const;

function getHijriMonthName(t: TFunction, month: number): string {
  const monthId = HIJRI_MONTH_IDS[month - 1];
  if (monthId === undefined) throw new RangeError(`month must be from 1 to 12, received ${month}`);
  return t(`hijri.months.${monthId}`);
}

export function formatHijriDate(t: TFunction, { day, month, year }: HijriDate): string {
  return t("hijri.date", { day, month: getHijriMonthName(t, month), year });
}

/** Names the first and the last month of `dates`, which are in order. */
export function formatHijriMonthRange(t: TFunction, dates: HijriDate[]): string {
  const months = dates.map(({ month, year }) =>
    t("hijri.monthYear", { month: getHijriMonthName(t, month), year }),
  );
  return [...new Set([months[0], months.at(-1)])].join(" – ");
}

/** Returns "+3 min" or "−1 d". */
export function formatOffset(t: TFunction, offset: number, unit: "minutes" | "days"): string {
  return `${offset < 0 ? "−" : "+"}${t(`time.${unit}`, { value: Math.abs(offset) })}`;
}

/** The left-to-right isolate keeps the minus and degree signs in position in right-to-left text. */
function formatDegrees(degrees: number): string {
  return `\u2066${degrees.toFixed(2)}°\u2069`;
}

/** Returns the city's name, or else the coordinates. */
export function getLocationName(
  { localizeDigits }: Formatter,
  { name, lat, lng }: PrayerLocation,
): string {
  if (name !== undefined) return name;
  return localizeDigits(`${formatDegrees(lat)}, ${formatDegrees(lng)}`);
}

/** Returns "Fajr 18° · Isha 17°". */
export function describeMethod(
  t: TFunction,
  { localizeDigits }: Formatter,
  methodId: PrayerMethodId,
): string {
  const { fajrAngle, isha } = PRAYER_METHODS[methodId];
  const ishaText = "angle" in isha ? `${isha.angle}°` : formatOffset(t, isha.delayMin, "minutes");
  return localizeDigits(
    joinDetails([`${t("prayerNames.fajr")} ${fajrAngle}°`, `${t("prayerNames.isha")} ${ishaText}`]),
  );
}

/** Returns undefined when no time has an offset. */
export function describeMosqueOffsets(t: TFunction, config: PrayerConfig): string | undefined {
  const offsets = listAdjustedTimeNames(config).map(
    (name) => `${t(`prayerNames.${name}`)} ${formatOffset(t, config.offsetsMin[name], "minutes")}`,
  );
  return joinDetails(offsets) || undefined;
}

export function describeSuhoorOffset(t: TFunction, suhoorOffsetMin: number): string {
  if (suhoorOffsetMin === 0) return t("common.off");
  return t("alarmForm.beforeFajr", { duration: t("time.minutes", { value: -suhoorOffsetMin }) });
}

export function describeReminders(t: TFunction, { reminders }: PrayerConfig): string {
  const names = PRAYER_NAMES.filter((name) => reminders[name]);
  return joinDetails(names.map((name) => t(`prayerNames.${name}`))) || t("common.off");
}

export function describeDoneCount(t: TFunction, donePrayers: PrayerName[]): string {
  return t("prayerTracker.count", { done: donePrayers.length, total: PRAYER_NAMES.length });
}
