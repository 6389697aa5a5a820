import type { Feature } from "../Feature";

export const collectionFeature: Feature = {};
