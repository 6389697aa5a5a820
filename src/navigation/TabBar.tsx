import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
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

const Bar = styled.View<{ $bottomInset: number }>`
  flex-direction: row;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const TabButton = styled(Touchable)`
  flex: 1 1 auto;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.md}px 2px;
`;

const Indicator = styled.View<{ $isSelected: boolean }>`
  padding: ${spacing.xs}px ${spacing.lg}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primaryContainer : theme.colors.card)};
`;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Bar role="tablist" $bottomInset={insets.bottom}>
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
