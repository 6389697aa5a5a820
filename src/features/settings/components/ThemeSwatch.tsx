import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, Rect } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import type { ThemeId } from "../../../models/Settings";
import { getTheme } from "../../../theme/getTheme";
import { THEME_DEFINITIONS } from "../../../theme/themeDefinitions";
import { spacing } from "../../../theme/tokens";

interface ThemeSwatchProps {
  themeId: ThemeId;
  isSelected: boolean;
  onSelect: () => void;
}

const Target = styled(Touchable)`
  align-items: center;
  gap: ${spacing.xs}px;
  width: 25%;
  padding: ${spacing.sm}px 0;
`;

/** A miniature of Home in the theme's colors. */
export function ThemeSwatch({ themeId, isSelected, onSelect }: ThemeSwatchProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = getTheme(themeId, useTheme().dark ? "dark" : "light");

  return (
    <Target role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Svg width={72} height={104}>
        <Rect
          x={2}
          y={2}
          width={68}
          height={100}
          rx={14}
          fill={colors.background}
          stroke={isSelected ? colors.primary : colors.outlineVariant}
          strokeWidth={isSelected ? 4 : 1.5}
        />
        <Rect x={10} y={11} width={52} height={26} rx={7} fill={colors.primary} />
        <Rect x={16} y={21} width={26} height={6} rx={3} fill={colors.onPrimary} />
        <Rect x={10} y={42} width={52} height={22} rx={7} fill={colors.primaryContainer} />
        <Rect x={16} y={50} width={18} height={6} rx={3} fill={colors.onPrimaryContainer} />
        <Circle cx={52} cy={53} r={5} fill={colors.primary} />
        <Rect x={42} y={73} width={20} height={20} rx={7} fill={colors.tertiary} />
      </Svg>
      <AppText
        variant="bodySmall"
        color={isSelected ? "onSurface" : "onSurfaceVariant"}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {t(`themes.${THEME_DEFINITIONS[themeId].name}`)}
      </AppText>
    </Target>
  );
}
