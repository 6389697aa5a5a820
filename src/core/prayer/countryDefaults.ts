import type { AsrSchool, PrayerMethodId } from "../../models/PrayerConfig";

const METHOD_BY_COUNTRY: Partial<Record<string, PrayerMethodId>> = {
  AE: "unitedArabEmirates",
  AF: "afghanistan",
  AL: "turkey",
  AZ: "azerbaijan",
  BA: "bosnia",
  BD: "bangladesh",
  BE: "belgium",
  BG: "turkey",
  BH: "bahrain",
  BN: "brunei",
  CA: "northAmerica",
  CY: "turkey",
  DE: "germany",
  DZ: "algeria",
  EG: "egypt",
  EH: "morocco",
  FR: "paris",
  GB: "london",
  GE: "turkey",
  GY: "karachi",
  HR: "bosnia",
  ID: "indonesia",
  IL: "palestine",
  IN: "karachi",
  IR: "iran",
  JO: "jordan",
  KW: "kuwait",
  KZ: "kazakhstan",
  LB: "lebanon",
  LK: "sriLanka",
  LY: "libya",
  MA: "morocco",
  ME: "bosnia",
  MK: "turkey",
  MM: "karachi",
  MV: "maldives",
  MY: "malaysia",
  NE: "egypt",
  NO: "norway",
  NP: "karachi",
  OM: "oman",
  PK: "karachi",
  PS: "palestine",
  PT: "portugal",
  QA: "qatar",
  RS: "bosnia",
  RU: "russia",
  SA: "ummAlQura",
  SD: "egypt",
  SE: "sweden",
  SG: "singapore",
  SJ: "norway",
  SS: "egypt",
  TN: "tunisia",
  TR: "turkey",
  US: "northAmerica",
  UZ: "uzbekistan",
  XK: "turkey",
  YE: "yemen",
};

// These are the countries whose timetables print the Hanafi Asr. Türkiye and the Balkans follow
// the Hanafi school but print the standard Asr.
const HANAFI_ASR_COUNTRIES = "AF AZ BD GY IN KG KZ MM NP PK TJ TM UZ ZA".split(" ");

export function getDefaultMethod(countryCode: string): PrayerMethodId {
  return METHOD_BY_COUNTRY[countryCode] ?? "muslimWorldLeague";
}

export function getDefaultAsrSchool(countryCode: string): AsrSchool {
  return HANAFI_ASR_COUNTRIES.includes(countryCode) ? "hanafi" : "standard";
}
