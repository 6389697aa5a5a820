import { TRIAL_DAY_COUNT } from "@wakeline/common/protocol/limits";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { OnboardingArt } from "../../../components/art/OnboardingArt";
import { CenteredColumn } from "../../../components/layout";
import { Section } from "../../../components/Section";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { MIN_TALL_WINDOW_HEIGHT } from "../../../theme/tokens";
import { InterfaceLanguageRow, NameField, PrivacySummary, ThemePicker } from "../../settings";
import type { OnboardingStep } from "../services/onboardingSteps";

interface IntroductionProps {
  art?: ComponentProps<typeof OnboardingArt>;
  title: string;
  message?: string;
}

const IntroductionColumn = styled(CenteredColumn)`
  flex-grow: 1;
  justify-content: center;
`;

function Introduction({ art, title, message }: IntroductionProps): ReactNode {
  // The screen reader's focus stays on Continue when the step changes.
  useAnnouncement([title, message].filter(Boolean).join("\n"));

  return (
    <IntroductionColumn $gap="md">
      {art && <OnboardingArt {...art} />}
      <AppText role="heading" variant="headlineMedium" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      )}
    </IntroductionColumn>
  );
}

export function StepContent({ step }: { step: OnboardingStep }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  switch (step) {
    case "welcome":
      return (
        <>
          <Introduction
            art={{ subject: step, size: height < MIN_TALL_WINDOW_HEIGHT ? 120 : 200 }}
            title={t("onboarding.welcomeTitle")}
            message={t("onboarding.welcomeMessage", { days: TRIAL_DAY_COUNT })}
          />
          <Section>
            <InterfaceLanguageRow />
          </Section>
          <NameField />
        </>
      );
    case "appearance":
      return (
        <>
          <Introduction title={t("onboarding.appearanceTitle")} />
          <ThemePicker />
          <IntroductionColumn />
        </>
      );
    case "privacy":
      return (
        <>
          <Introduction art={{ subject: step, size: 128 }} title={t("privacy.title")} />
          <PrivacySummary />
        </>
      );
    case "alarmPermission":
      return (
        <Introduction
          art={{ subject: step, size: 240 }}
          title={t("onboarding.alarmTitle")}
          message={t("onboarding.alarmMessage")}
        />
      );
    case "microphonePermission":
      return (
        <Introduction
          art={{ subject: step, size: 240 }}
          title={t("onboarding.microphoneTitle")}
          message={t("onboarding.microphoneMessage")}
        />
      );
    case "done":
      return null;
  }
}
