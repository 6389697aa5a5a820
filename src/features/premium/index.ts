import type { Feature } from "../Feature";

export const premiumFeature: Feature = {};
