import type { ReactNode } from "react";
import { View } from "react-native";
import styled from "styled-components/native";

import { AppIcon, type IconName } from "../../../../components/AppIcon";
import { AppText, type ColorName, TabularText } from "../../../../components/AppText";
import { Fill } from "../../../../components/layout";
import { Touchable } from "../../../../components/Touchable";
import { radius, spacing } from "../../../../theme/tokens";
import { typography } from "../../../../theme/typography";
import { PulseRings } from "../PulseRings";

const DIAMETER = 68;

const VARIANT_COLORS = {
  neutral: { container: "scenePanel", content: "onScene" },
  active: { container: "primary", content: "onPrimary" },
  destructive: { container: "error", content: "onError" },
} as const;

interface RoundControlProps {
  icon: IconName;
  label: string;
  /** The time until the control is enabled. It is shown below the icon. */
  countdownText?: string | null;
  variant?: keyof typeof VARIANT_COLORS;
  onPress: () => void;
}

const Target = styled(Touchable)`
  align-items: center;
  gap: ${spacing.sm}px;
`;

const Circle = styled.View<{ $color: ColorName; $isLocked: boolean }>`
  width: ${DIAMETER}px;
  height: ${DIAMETER}px;
  align-items: center;
  justify-content: center;
  padding-bottom: ${({ $isLocked }) => ($isLocked ? spacing.xl : 0)}px;
  border: 1px solid ${({ theme }) => theme.colors.onSurfaceDisabled};
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Countdown = styled(TabularText)`
  position: absolute;
  top: ${DIAMETER / 2}px;
  width: 100%;
  line-height: ${typography.labelLarge.lineHeight}px;
  pointer-events: none;
`;

/** A labelled round button, as on the phone's own call screen. */
export function RoundControl({
  icon,
  label,
  countdownText = null,
  variant = "neutral",
  onPress,
}: RoundControlProps): ReactNode {
  const { container, content } = VARIANT_COLORS[variant];
  const isLocked = countdownText !== null;

  return (
    <Fill>
      <Target aria-label={label} disabled={isLocked} $keepsOpacity onPress={onPress}>
        <View>
          {variant === "active" && <PulseRings color={container} />}
          <Circle $color={container} $isLocked={isLocked}>
            <AppIcon name={icon} size={isLocked ? 20 : 32} color={content} />
          </Circle>
        </View>
        <AppText variant="labelLarge" color="onScene" isCentered maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Target>
      {isLocked && (
        <Countdown
          role="timer"
          variant="titleMedium"
          color="onScene"
          isCentered
          allowFontScaling={false}
        >
          {countdownText}
        </Countdown>
      )}
    </Fill>
  );
}
