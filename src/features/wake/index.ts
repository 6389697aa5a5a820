import type { Feature } from "../Feature";

export const wakeFeature: Feature = {};
