import type { Feature } from "../Feature";

export const diagnosticsFeature: Feature = {};
