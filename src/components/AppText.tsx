import styled from "styled-components/native";

import type { ThemeColors } from "../theme/createColors";
import type { LocaleTypography } from "../theme/localeTypography";
import { getMaxFontScale, type TextVariant, typography } from "../theme/typography";

export type ColorName = Exclude<keyof ThemeColors, "elevation">;

interface AppTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const STYLE_PROP_NAMES = ["variant", "color", "isCentered"];

function createFontCss(variant: TextVariant, locale: LocaleTypography): string {
  const { fontFamily, fontSize, fontWeight, lineHeight } = typography[variant];
  const isNumeric = variant.startsWith("display");
  const sizeScale = variant.startsWith("headline") ? locale.headlineScale : 1;
  const lineHeightScale = isNumeric ? 1 : sizeScale * locale.lineHeightScale;

  return `
    ${isNumeric || !locale.usesSystemFont ? `font-family: ${fontFamily};` : ""}
    font-size: ${Math.round(fontSize * sizeScale)}px;
    font-variant: ${isNumeric ? "tabular-nums" : "proportional-nums"};
    font-weight: ${fontWeight};
    line-height: ${Math.round(lineHeight * lineHeightScale)}px;
  `;
}

export const AppText = styled.Text.withConfig({
  shouldForwardProp: (name) => !STYLE_PROP_NAMES.includes(name),
}).attrs<AppTextProps>(
  ({ variant = "bodyMedium", maxFontSizeMultiplier = getMaxFontScale(variant) }) => ({
    maxFontSizeMultiplier,
  }),
)`
  flex-shrink: 1;
  color: ${({ theme, color = "onSurface" }) => theme.colors[color]};
  text-align: ${({ isCentered }) => (isCentered ? "center" : "start")};
  ${({ theme, variant = "bodyMedium" }) => createFontCss(variant, theme)}
`;

/** Digits of equal width, which neither jitter while they count nor misalign in a column. */
export const TabularText = styled(AppText)`
  font-variant: tabular-nums;
`;
