import { prayerConfigAtom } from "../../atoms/prayer";
import type { Feature } from "../Feature";

export const prayerFeature: Feature = { storedAtoms: [prayerConfigAtom] };
