import type { Feature } from "../Feature";

export const toolsFeature: Feature = {};
