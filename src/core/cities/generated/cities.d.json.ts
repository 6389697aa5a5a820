// Spares the compiler from inferring a type for megabytes of JSON.
import type { CityData } from "../CityData";

declare const cityData: CityData;
export default cityData;
