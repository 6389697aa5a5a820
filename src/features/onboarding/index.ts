import type { Feature } from "../Feature";
import { OnboardingScreen } from "./screens/OnboardingScreen";
import { repairInstallation } from "./services/onboardingSteps";

export const onboardingFeature: Feature = {
  stackScreens: { Onboarding: OnboardingScreen },
  start: repairInstallation,
};
