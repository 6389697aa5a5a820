import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { IconAction } from "../../../components/IconAction";
import { Fill, Row } from "../../../components/layout";
import { radius, spacing } from "../../../theme/tokens";
import { ONBOARDING_STEPS } from "../services/onboardingSteps";

const VISIBLE_STEPS = ONBOARDING_STEPS.slice(0, -1);

const Bar = styled(Row)`
  height: 56px;
  padding: 0 ${spacing.xs}px;
`;

const Dot = styled.View<{ $isCurrent: boolean }>`
  width: ${({ $isCurrent }) => ($isCurrent ? 24 : 8)}px;
  height: 8px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isCurrent }) => ($isCurrent ? theme.colors.primary : theme.colors.outlineVariant)};
`;

export function StepHeader({
  stepIndex,
  onBack,
}: {
  stepIndex: number;
  onBack: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Bar>
      <Fill>
        {stepIndex > 0 && (
          <IconAction icon="arrow-left" label={t("common.back")} onPress={onBack} />
        )}
      </Fill>
      <Row
        $gap="sm"
        accessible
        role="img"
        aria-label={t("onboarding.step", { number: stepIndex + 1, total: VISIBLE_STEPS.length })}
      >
        {VISIBLE_STEPS.map((step, index) => (
          <Dot key={step} $isCurrent={index === stepIndex} />
        ))}
      </Row>
      <Fill />
    </Bar>
  );
}
