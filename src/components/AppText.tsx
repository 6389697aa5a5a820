import styled from "styled-components/native";

import type { ThemeColors } from "../theme/createColors";
import { type TextVariant, typography } from "../theme/typography";

export type ColorName = Exclude<keyof ThemeColors, "elevation">;

interface AppTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const STYLE_PROP_NAMES = ["variant", "color", "isCentered"];

export const AppText = styled.Text.withConfig({
  shouldForwardProp: (name) => !STYLE_PROP_NAMES.includes(name),
})<AppTextProps>`
  color: ${({ theme, color = "onSurface" }) => theme.colors[color]};
  text-align: ${({ isCentered }) => (isCentered ? "center" : "start")};
  ${({ variant = "bodyMedium" }) => `
    font-family: ${typography[variant].fontFamily};
    font-size: ${typography[variant].fontSize}px;
    font-variant: ${variant.startsWith("display") ? "tabular-nums" : "proportional-nums"};
    font-weight: ${typography[variant].fontWeight};
    line-height: ${typography[variant].lineHeight}px;
  `}
`;
