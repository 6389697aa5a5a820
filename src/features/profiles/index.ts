import type { Feature } from "../Feature";

export const profilesFeature: Feature = {};
