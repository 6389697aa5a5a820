import { z } from "zod";

export const PRAYER_NAMES = ["fajr", "dhuhr", "asr", "maghrib", "isha"] as const;

/** The columns of a timetable, in order: the five prayers and sunrise. */
export const PRAYER_TIME_NAMES = ["fajr", "sunrise", "dhuhr", "asr", "maghrib", "isha"] as const;

/** In picker order: the international methods, then the national ones. */
export const PRAYER_METHOD_IDS = [
  "muslimWorldLeague",
  "northAmerica",
  "moonsighting",
  "karachi",
  "egypt",
  "ummAlQura",
  "jafari",
  "afghanistan",
  "algeria",
  "azerbaijan",
  "bahrain",
  "bangladesh",
  "belgium",
  "bosnia",
  "brunei",
  "france",
  "germany",
  "indonesia",
  "iran",
  "jordan",
  "kazakhstan",
  "kuwait",
  "lebanon",
  "libya",
  "london",
  "malaysia",
  "maldives",
  "morocco",
  "norway",
  "oman",
  "palestine",
  "paris",
  "portugal",
  "qatar",
  "russia",
  "singapore",
  "sriLanka",
  "sweden",
  "tunisia",
  "turkey",
  "unitedArabEmirates",
  "uzbekistan",
  "yemen",
] as const;

export const ASR_SCHOOLS = ["standard", "hanafi"] as const;

export const HIGH_LATITUDE_RULE_IDS = [
  "twilightAngle",
  "seventhOfNight",
  "fifthOfNight",
  "middleOfNight",
  "seasonal",
] as const;

export const MAX_PRAYER_OFFSET_MIN = 60;
export const MAX_HIJRI_ADJUSTMENT_DAYS = 2;
export const MIN_SUHOOR_OFFSET_MIN = -60;
export const MAX_DEGREES = { lat: 90, lng: 180 } as const;

const prayerLocationSchema = z
  .object({
    lat: z.number().min(-MAX_DEGREES.lat).max(MAX_DEGREES.lat),
    lng: z.number().min(-MAX_DEGREES.lng).max(MAX_DEGREES.lng),
    /** An IANA zone. */
    timeZone: z.string().min(1),
    /** ISO 3166-1 alpha-2. */
    countryCode: z.string().regex(/^[A-Z]{2}$/),
    elevationM: z.number().optional(),
    /** Absent for typed coordinates, as is `name`. */
    cityId: z.int().optional(),
    name: z.string().optional(),
  })
  .readonly();

export const prayerConfigSchema = z
  .object({
    location: prayerLocationSchema,
    method: z.enum(PRAYER_METHOD_IDS),
    asrSchool: z.enum(ASR_SCHOOLS),
    highLatitudeRule: z.enum(HIGH_LATITUDE_RULE_IDS),
    /** The user's corrections, added to the method's own. */
    offsetsMin: z
      .record(
        z.enum(PRAYER_TIME_NAMES),
        z.int().min(-MAX_PRAYER_OFFSET_MIN).max(MAX_PRAYER_OFFSET_MIN),
      )
      .readonly(),
    /** Added to the Hijri date, so -1 starts each month a day later. */
    hijriAdjustmentDays: z.int().min(-MAX_HIJRI_ADJUSTMENT_DAYS).max(MAX_HIJRI_ADJUSTMENT_DAYS),
    /** Added to Fajr by the alarms that ring for suhoor. */
    suhoorOffsetMin: z.int().min(MIN_SUHOOR_OFFSET_MIN).max(0),
    reminders: z.record(z.enum(PRAYER_NAMES), z.boolean()).readonly(),
  })
  .readonly();

export type PrayerName = (typeof PRAYER_NAMES)[number];
export type PrayerTimeName = (typeof PRAYER_TIME_NAMES)[number];
export type PrayerMethodId = (typeof PRAYER_METHOD_IDS)[number];
export type AsrSchool = (typeof ASR_SCHOOLS)[number];
export type HighLatitudeRuleId = (typeof HIGH_LATITUDE_RULE_IDS)[number];
export type PrayerLocation = z.infer<typeof prayerLocationSchema>;
export type PrayerConfig = z.infer<typeof prayerConfigSchema>;
