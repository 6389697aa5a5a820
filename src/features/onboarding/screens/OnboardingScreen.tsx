import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { SafeAreaFrame } from "../../../components/SafeAreaFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import { StepContent } from "../components/StepContent";
import { StepHeader } from "../components/StepHeader";
import { useOnboarding } from "../hooks/useOnboarding";

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { step, stepIndex, goBack, goForward } = useOnboarding();

  return (
    <SafeAreaFrame
      footer={<AppButton size="ringing" label={t("common.continue")} onPress={goForward} />}
    >
      <StepHeader stepIndex={stepIndex} onBack={goBack} />
      <ScrollContent key={step}>
        <StepContent step={step} />
      </ScrollContent>
    </SafeAreaFrame>
  );
}
