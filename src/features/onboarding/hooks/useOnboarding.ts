import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";

import { useRunAction } from "../../../hooks/useRunAction";
import { useRunExclusive } from "../../../hooks/useRunExclusive";
import { useSettings } from "../../../hooks/useSettings";
import {
  goToStep,
  ONBOARDING_STEPS,
  type OnboardingStep,
  requestStepPermission,
} from "../services/onboardingSteps";

interface Onboarding {
  step: OnboardingStep;
  stepIndex: number;
  goBack: () => void;
  /** Asks for the permission that the step explains, if any, and advances whatever the answer. */
  goForward: () => void;
}

export function useOnboarding(): Onboarding {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const runExclusive = useRunExclusive();
  const [{ onboardingStep: step }] = useSettings();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);

  const goBack = useCallback(
    () => runAction((services) => goToStep(services, stepIndex - 1)),
    [runAction, stepIndex],
  );

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      void goBack();
      return true;
    });
    return () => subscription.remove();
  }, [goBack, stepIndex]);

  async function completeStep(): Promise<void> {
    await runAction((services) => requestStepPermission(services, step), t("common.actionFailed"));
    await runAction((services) => goToStep(services, stepIndex + 1));
  }

  // On Android, a second request opens the system settings over the first one's prompt.
  return { step, stepIndex, goBack, goForward: () => runExclusive(completeStep) };
}
