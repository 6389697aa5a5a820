import type { City, Coordinates } from "../../models/City";
import type { PrayerLocation } from "../../models/PrayerConfig";
import { getSupportedTimeZone } from "./locationTimeZone";

/** Takes the zone, the country and the elevation from `nearestCity`. */
export function createCoordinatesLocation(
  { lat, lng }: Coordinates,
  nearestCity: City,
): PrayerLocation {
  const { timeZone, countryCode, elevationM } = nearestCity;
  return { lat, lng, timeZone: getSupportedTimeZone({ lng, timeZone }), countryCode, elevationM };
}

export function createCityLocation(city: City): PrayerLocation {
  return { ...createCoordinatesLocation(city, city), cityId: city.id, name: city.name };
}
