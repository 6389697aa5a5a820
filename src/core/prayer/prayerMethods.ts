import type { HighLatitudeRuleId, PrayerMethodId, PrayerTimeName } from "../../models/PrayerConfig";

/** Angles are degrees of the sun below the horizon. */
export interface PrayerMethod {
  /** The publisher or its country, in English. */
  name: string;
  fajrAngle: number;
  /** An angle, or a delay after sunset. A delay needs the same offset for Isha as for Maghrib. */
  isha: { angle: number } | { delayMin: number; ramadanDelayMin?: number };
  /** Maghrib is at sunset when this is absent. */
  maghribAngle?: number;
  /** Added before rounding to the nearest minute, so 0.5 rounds up. */
  offsetsMin?: Partial<Record<PrayerTimeName, number>>;
  /** How much earlier sunrise is, and how much later Maghrib, for each kilometre of elevation. */
  elevationMinPerKm?: number;
  defaultHighLatitudeRule: HighLatitudeRuleId;
}

function defineMethod(
  name: string,
  fajrAngle: number,
  isha: number | PrayerMethod["isha"],
  options: Partial<PrayerMethod> = {},
): PrayerMethod {
  return {
    name,
    fajrAngle,
    isha: typeof isha === "number" ? { angle: isha } : isha,
    defaultHighLatitudeRule: "twilightAngle",
    ...options,
  };
}

const DIYANET_OFFSETS_MIN = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };

/** docs/prayer-times.md gives the source and the measured error of each method. */
export const PRAYER_METHODS: Record<PrayerMethodId, PrayerMethod> = {
  muslimWorldLeague: defineMethod("Muslim World League", 18, 17, { offsetsMin: { dhuhr: 1 } }),
  northAmerica: defineMethod("ISNA, North America", 15, 15, { offsetsMin: { dhuhr: 1 } }),
  moonsighting: defineMethod("Moonsighting Committee", 18, 18, {
    offsetsMin: { dhuhr: 5, maghrib: 3 },
    defaultHighLatitudeRule: "seasonal",
  }),
  karachi: defineMethod("University of Islamic Sciences, Karachi", 18, 18, {
    offsetsMin: { dhuhr: 1 },
  }),
  egypt: defineMethod("Egyptian General Authority of Survey", 19.5, 17.5),
  ummAlQura: defineMethod(
    "Umm al-Qura, Makkah",
    18.5,
    { delayMin: 90, ramadanDelayMin: 120 },
    { offsetsMin: { sunrise: -0.5, dhuhr: 0.5, asr: 0.5, maghrib: 0.5, isha: 0.5 } },
  ),
  jafari: defineMethod("Leva Institute, Qum (Jafari)", 16, 14, { maghribAngle: 4 }),
  afghanistan: defineMethod("Afghanistan", 18, 18, { offsetsMin: { dhuhr: 0.5, maghrib: 3 } }),
  algeria: defineMethod("Algeria", 18, 17, { offsetsMin: { dhuhr: 0.5, asr: 0.5, maghrib: 3 } }),
  azerbaijan: defineMethod("Azerbaijan (Caucasus Muslim Board)", 16, 15, { maghribAngle: 4 }),
  bahrain: defineMethod("Bahrain", 18, 18, {
    offsetsMin: { fajr: -1, sunrise: -1, dhuhr: 1, maghrib: 0.5 },
  }),
  bangladesh: defineMethod("Bangladesh", 18, 18, {
    offsetsMin: { sunrise: -3, dhuhr: 3, maghrib: 3, isha: 1 },
  }),
  belgium: defineMethod("Belgium (EMB)", 18, 18, {
    offsetsMin: { sunrise: -3, asr: 2, maghrib: 3.5, isha: 0.5 },
  }),
  bosnia: defineMethod("Bosnia and Herzegovina (Islamska zajednica)", 18, 16, {
    offsetsMin: { sunrise: -5.5, dhuhr: 1, maghrib: 5.5 },
  }),
  brunei: defineMethod("Brunei", 20, 18, { offsetsMin: { dhuhr: 1 } }),
  france: defineMethod("France (UOIF)", 12, 12),
  germany: defineMethod("Germany (IGMG)", 18, 16, {
    offsetsMin: DIYANET_OFFSETS_MIN,
    defaultHighLatitudeRule: "fifthOfNight",
  }),
  indonesia: defineMethod("Indonesia (Kemenag)", 20, 18, {
    offsetsMin: { fajr: 2.5, sunrise: -3.5, dhuhr: 3.5, asr: 2.5, maghrib: 3.5, isha: 2.5 },
    elevationMinPerKm: 5,
  }),
  iran: defineMethod("Iran (University of Tehran)", 17.7, 14, { maghribAngle: 4.5 }),
  jordan: defineMethod("Jordan", 18, 18, {
    offsetsMin: { sunrise: -2.5, maghrib: 2.5 },
    elevationMinPerKm: 5.5,
  }),
  kazakhstan: defineMethod("Kazakhstan (QMDB)", 15, 15, {
    offsetsMin: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 },
  }),
  kuwait: defineMethod("Kuwait", 18, 17.5),
  lebanon: defineMethod("Lebanon", 19.5, 17.5, { offsetsMin: { maghrib: 4 } }),
  libya: defineMethod("Libya", 18.5, 18.5, { offsetsMin: { dhuhr: 4, maghrib: 4 } }),
  london: defineMethod("London Unified Prayer Timetable", 18, 18, {
    offsetsMin: { fajr: -0.5, sunrise: -3, dhuhr: 5, maghrib: 3, isha: 3 },
    defaultHighLatitudeRule: "seasonal",
  }),
  malaysia: defineMethod("Malaysia (JAKIM)", 18, 18, {
    offsetsMin: { fajr: 1.7, sunrise: -0.5, dhuhr: 2.5, asr: 1.5, maghrib: 2, isha: 1.5 },
  }),
  maldives: defineMethod("Maldives", 19, 19, {
    offsetsMin: { sunrise: -1, dhuhr: 4, asr: 1, maghrib: 1, isha: 1 },
  }),
  morocco: defineMethod("Morocco (Habous)", 19, 17, {
    offsetsMin: { fajr: -0.5, sunrise: -3.5, dhuhr: 5, maghrib: 4.5 },
    elevationMinPerKm: 2.7,
  }),
  norway: defineMethod("Norway (Bønnetid)", 16, 15, {
    offsetsMin: { sunrise: -2.5, dhuhr: 9, maghrib: 4.5 },
    defaultHighLatitudeRule: "fifthOfNight",
  }),
  oman: defineMethod("Oman", 18, 18, {
    offsetsMin: { fajr: 0.5, sunrise: 0.5, dhuhr: 5.5, asr: 5.5, maghrib: 5.5, isha: 0.5 },
  }),
  palestine: defineMethod("Palestine (Al-Aqsa)", 18, 17, {
    offsetsMin: { fajr: -0.5, sunrise: -5, maghrib: 5 },
  }),
  paris: defineMethod("Paris (Grande Mosquée)", 18, 18, {
    offsetsMin: { fajr: -11, dhuhr: 1, maghrib: 3, isha: 16 },
    defaultHighLatitudeRule: "seasonal",
  }),
  portugal: defineMethod(
    "Portugal",
    18,
    { delayMin: 77 },
    { offsetsMin: { fajr: -1, dhuhr: 5, maghrib: 3.5, isha: 3.5 } },
  ),
  qatar: defineMethod(
    "Qatar",
    18,
    { delayMin: 90 },
    { offsetsMin: { fajr: -0.5, maghrib: 2, isha: 2 } },
  ),
  russia: defineMethod("Russia (DUM)", 18, 15, {
    offsetsMin: { sunrise: -5, dhuhr: 5, maghrib: 5 },
  }),
  singapore: defineMethod("Singapore (MUIS)", 20, 18, {
    offsetsMin: { fajr: 0.5, sunrise: 0.5, dhuhr: 1.5, asr: 0.5, maghrib: 0.5, isha: 0.5 },
  }),
  sriLanka: defineMethod("Sri Lanka", 20, 18, {
    offsetsMin: { fajr: 1, dhuhr: 1.5, asr: 1.5, maghrib: 1.5, isha: 1 },
  }),
  sweden: defineMethod("Sweden (Islamiska förbundet)", 18, 16, {
    offsetsMin: DIYANET_OFFSETS_MIN,
    defaultHighLatitudeRule: "fifthOfNight",
  }),
  tunisia: defineMethod("Tunisia", 18, 18, {
    offsetsMin: { fajr: -1, sunrise: -1, dhuhr: 7, maghrib: 2.5, isha: 1 },
  }),
  turkey: defineMethod("Türkiye (Diyanet)", 18, 17, { offsetsMin: DIYANET_OFFSETS_MIN }),
  unitedArabEmirates: defineMethod("United Arab Emirates (Awqaf)", 18.2, 18.2, {
    offsetsMin: { sunrise: -3.5, dhuhr: 3, asr: 1, maghrib: 3.5 },
  }),
  uzbekistan: defineMethod("Uzbekistan (Muslim Board)", 15.5, 15.5, { offsetsMin: { maghrib: 3 } }),
  yemen: defineMethod("Yemen", 18, 16, { offsetsMin: { dhuhr: 10, maghrib: 10 } }),
};
