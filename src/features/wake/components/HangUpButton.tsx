import type { ReactNode } from "react";
import styled from "styled-components/native";

import { AppIcon } from "../../../components/AppIcon";
import { AppText, TabularText } from "../../../components/AppText";
import { Row } from "../../../components/layout";
import { Touchable } from "../../../components/Touchable";
import type { WakeSession } from "../../../models/WakeRecord";
import { radius, spacing, touchTarget } from "../../../theme/tokens";
import { useHangUp } from "../hooks/useHangUp";

const Container = styled(Row)`
  flex-shrink: 1;
  border: 1px solid ${({ theme }) => theme.colors.outlineVariant};
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;

const Target = styled(Touchable)`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${touchTarget.ringing}px;
  padding: 0 ${spacing.lg}px;
`;

const Countdown = styled(TabularText)`
  flex-shrink: 0;
  margin-inline: -${spacing.sm}px ${spacing.lg}px;
`;

/** The countdown is outside the button, so that the button's name does not change each second. */
export function HangUpButton({ session }: { session: WakeSession }): ReactNode {
  const hangUp = useHangUp(session);
  if (hangUp === null) return null;

  const { label, waitText, onPress } = hangUp;
  return (
    <Container>
      <Target aria-label={label} disabled={waitText !== null} $keepsOpacity onPress={onPress}>
        {waitText === null ? (
          <AppIcon name="phone-hangup" color="error" />
        ) : (
          <AppIcon name="lock-outline" size={20} />
        )}
        <AppText
          variant="titleMedium"
          color={waitText === null ? "onScene" : "onSurfaceVariant"}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </AppText>
      </Target>
      {waitText !== null && (
        <Countdown role="timer" variant="titleMedium" color="onScene" maxFontSizeMultiplier={1.3}>
          {waitText}
        </Countdown>
      )}
    </Container>
  );
}
