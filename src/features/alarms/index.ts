import type { Feature } from "../Feature";

export const alarmsFeature: Feature = {};
