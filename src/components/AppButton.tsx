import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { radius, spacing, touchTarget } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText, type ColorName } from "./AppText";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  filled: { container: "primary", content: "onPrimary" },
  tonal: { container: "secondaryContainer", content: "onSecondaryContainer" },
  text: { container: null, content: "primary" },
  destructive: { container: null, content: "error" },
  scene: { container: "scenePanel", content: "onScene" },
} as const;

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof touchTarget;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

const Container = styled(Touchable)<{ $color: ColorName | null; $minHeight: number }>`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-width: ${touchTarget.standard}px;
  min-height: ${({ $minHeight }) => $minHeight}px;
  padding: ${spacing.sm}px ${({ $color }) => ($color ? spacing.xl : spacing.md)}px;
  border-radius: ${radius.xl}px;
  background-color: ${({ theme, $color }) => ($color ? theme.colors[$color] : "transparent")};
`;

/** A Material button whose label wraps. Paper's truncates long translations and large text. */
export function AppButton(props: AppButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = "filled",
    size = "standard",
    icon,
    disabled,
    isLoading,
    accessibilityLabel,
  } = props;
  const { colors } = useTheme();
  const { container, content } = VARIANT_COLORS[variant];

  return (
    <Container
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      $color={container}
      $minHeight={touchTarget[size]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <AppIcon name={icon} size={20} color={content} />
      )}
      <AppText
        maxFontSizeMultiplier={size === "ringing" ? 1.4 : undefined}
        variant={size === "ringing" ? "titleMedium" : "labelLarge"}
        color={content}
        isCentered
      >
        {label}
      </AppText>
    </Container>
  );
}
