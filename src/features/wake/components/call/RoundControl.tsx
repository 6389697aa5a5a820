import type { ReactNode } from "react";
import { View } from "react-native";
import styled from "styled-components/native";

import { AppIcon, type IconName } from "../../../../components/AppIcon";
import type { ColorName } from "../../../../components/AppText";
import { Touchable } from "../../../../components/Touchable";
import { radius, spacing } from "../../../../theme/tokens";
import { PulseRings } from "../PulseRings";
import { SceneText } from "../scenePanels";

const DIAMETER = 68;

const VARIANT_COLORS = {
  neutral: { container: "surfaceDisabled", content: "onScene" },
  active: { container: "primary", content: "onPrimary" },
  destructive: { container: "error", content: "onError" },
} as const;

interface RoundControlProps {
  icon: IconName;
  label: string;
  /** A short text below the icon. */
  detail?: string | null;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
  onPress: () => void;
}

const Target = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: ${spacing.sm}px;
`;

const Circle = styled.View<{ $color: ColorName }>`
  width: ${DIAMETER}px;
  height: ${DIAMETER}px;
  align-items: center;
  justify-content: center;
  border: 1px solid ${({ theme }) => theme.colors.surfaceDisabled};
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

/** A labelled round button, as on the phone's own call screen. */
export function RoundControl({
  icon,
  label,
  detail = null,
  variant = "neutral",
  ...props
}: RoundControlProps): ReactNode {
  const { container, content } = VARIANT_COLORS[variant];

  return (
    <Target aria-label={label} {...props}>
      <View>
        {variant === "active" && <PulseRings color={container} />}
        <Circle $color={container}>
          <AppIcon name={icon} size={detail === null ? 32 : 22} color={content} />
          {detail !== null && (
            <SceneText variant="labelLarge" maxFontSizeMultiplier={1.3}>
              {detail}
            </SceneText>
          )}
        </Circle>
      </View>
      <SceneText variant="labelLarge" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </SceneText>
    </Target>
  );
}
