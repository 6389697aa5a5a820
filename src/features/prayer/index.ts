import type { Feature } from "../Feature";

export const prayerFeature: Feature = {};
