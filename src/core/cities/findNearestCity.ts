import { DEFAULT_LOCALE_TAG } from "@wakeline/common/locales/locales";

import type { City, Coordinates } from "../../models/City";
import { getItem } from "./CityData";
import { loadCityData } from "./loadCityData";
import { readNumber } from "./numberColumn";
import { readCities } from "./readCities";

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

function getHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    getHaversine(to.lat - from.lat) + cosineProduct * getHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export async function findNearestCity(
  coordinates: Coordinates,
): Promise<{ city: City; distanceKm: number }> {
  const data = await loadCityData();
  const { count, lats, lngs } = data.cities;
  let nearestIndex = 0;
  let nearestDistanceKm = Infinity;
  for (let index = 0; index < count; index += 1) {
    const lat = readNumber(lats, index);
    // The north-south distance alone rules out most cities, without trigonometry.
    if (Math.abs(lat - coordinates.lat) * KM_PER_LATITUDE_DEGREE >= nearestDistanceKm) continue;
    const distanceKm = getDistanceKm(coordinates, { lat, lng: readNumber(lngs, index) });
    if (distanceKm < nearestDistanceKm) {
      nearestIndex = index;
      nearestDistanceKm = distanceKm;
    }
  }
  return {
    city: getItem(readCities(data, [nearestIndex], DEFAULT_LOCALE_TAG), 0),
    distanceKm: nearestDistanceKm,
  };
}
