import type { Feature } from "../Feature";

export const onboardingFeature: Feature = {};
