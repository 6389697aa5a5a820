import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import styled from "styled-components/native";

import type { ThemeColors } from "../theme/createColors";
import { type TextVariant, typography } from "../theme/typography";

export type ColorName = Exclude<keyof ThemeColors, "elevation">;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const StyledText = styled.Text<{ $variant: TextVariant; $color: ColorName; $isCentered: boolean }>`
  color: ${({ theme, $color }) => theme.colors[$color]};
  font-family: ${({ $variant }) => typography[$variant].fontFamily};
  font-size: ${({ $variant }) => typography[$variant].fontSize}px;
  font-variant: ${({ $variant }) => ($variant.startsWith("display") ? "tabular-nums" : "proportional-nums")};
  font-weight: ${({ $variant }) => typography[$variant].fontWeight};
  line-height: ${({ $variant }) => typography[$variant].lineHeight}px;
  text-align: ${({ $isCentered }) => ($isCentered ? "center" : "start")};
`;

export function AppText({
  variant = "bodyMedium",
  color = "onSurface",
  isCentered = false,
  ...props
}: AppTextProps): ReactNode {
  return <StyledText $variant={variant} $color={color} $isCentered={isCentered} {...props} />;
}
