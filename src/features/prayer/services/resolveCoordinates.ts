import { findNearestCity } from "../../../core/cities/findNearestCity";
import { createCoordinatesLocation } from "../../../core/prayer/createLocation";
import type { Coordinates } from "../../../models/City";
import type { PrayerLocation } from "../../../models/PrayerConfig";

/** About one metre. The form shows stored values in full, so saving them again moves nothing. */
const DECIMAL_COUNT = 5;

const OVERRIDE_RANGE_DEGREES = 0.5;

export interface ResolvedCoordinates {
  location: PrayerLocation;
  nearestCityName: string;
  distanceKm: number;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(DECIMAL_COUNT));
}

function applyOverride(location: PrayerLocation, override: PrayerLocation | null): PrayerLocation {
  const isInRange =
    override !== null &&
    Math.abs(override.lat - location.lat) <= OVERRIDE_RANGE_DEGREES &&
    Math.abs(override.lng - location.lng) <= OVERRIDE_RANGE_DEGREES;
  if (!isInRange) return location;
  return { ...location, timeZone: override.timeZone, countryCode: override.countryCode };
}

/**
 * Takes the zone and the country from the nearest city. Those of `override`, which the user chose,
 * take precedence near its coordinates: they survive a corrected digit, but not a move elsewhere.
 */
export async function resolveCoordinates(
  { lat, lng }: Coordinates,
  override: PrayerLocation | null,
): Promise<ResolvedCoordinates> {
  const coordinates = { lat: roundDegrees(lat), lng: roundDegrees(lng) };
  const { city, distanceKm } = await findNearestCity(coordinates);
  const location = applyOverride(createCoordinatesLocation(coordinates, city), override);
  return { location, nearestCityName: city.name, distanceKm };
}
