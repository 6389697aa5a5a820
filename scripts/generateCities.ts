import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { buildCityData } from "./cities/buildCityData";
import { readGeoNames } from "./cities/readGeoNames";
import { selectCities } from "./cities/selectCities";
import { updateRegionCodes } from "./cities/updateRegionCodes";

const CITY_COUNT = 34_000;
const MAX_BYTE_COUNT = 7_000_000;
const OUTPUT_PATH = join(__dirname, "../src/core/cities/generated/cities.json");

const cities = updateRegionCodes(selectCities(readGeoNames(), CITY_COUNT));
const json = `${JSON.stringify(buildCityData(cities))}\n`;
const byteCount = Buffer.byteLength(json);
if (byteCount > MAX_BYTE_COUNT) {
  throw new RangeError(`City data must not exceed ${MAX_BYTE_COUNT} bytes, generated ${byteCount}`);
}
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${cities.length} cities (${byteCount} bytes) to ${OUTPUT_PATH}`);
