import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, type ViewProps } from "react-native";
import styled from "styled-components/native";

import { AppIcon, type IconName } from "../components/AppIcon";
import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";
import { radius, spacing } from "../theme/tokens";
import type { TabParamList } from "./types";

export const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: "Alarms", icon: "alarm" },
  { name: "Collection", icon: "trophy-variant-outline" },
  { name: "Prayer", icon: "mosque-outline" },
  { name: "Tools", icon: "timer-sand" },
  { name: "Settings", icon: "cog-outline" },
];

// VoiceOver says "tab, 1 of 5" only inside an unflattened view with the tab bar trait.
const BAR_ACCESSIBILITY_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar", collapsable: false },
  default: { role: "tablist" },
});

const Bar = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const TabButton = styled(Touchable)`
  flex: 1 1 auto;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px 2px;
`;

const Indicator = styled.View<{ $isSelected: boolean }>`
  margin: 0 -2px;
  padding: ${spacing.xs}px ${spacing.lg}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primaryContainer : theme.colors.card)};
`;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Bar {...BAR_ACCESSIBILITY_PROPS} $bottomInset={insets.bottom}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const label = t(`tabs.${name}`);
        return (
          <TabButton
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
          >
            <Indicator $isSelected={isSelected}>
              <AppIcon name={icon} color={isSelected ? "onPrimaryContainer" : "onSurfaceVariant"} />
            </Indicator>
            <AppText
              variant="labelMedium"
              color={isSelected ? "onSurface" : "onSurfaceVariant"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </TabButton>
        );
      })}
    </Bar>
  );
}
