import type { ReactNode } from "react";
import { FAB } from "react-native-paper";
import { useTheme } from "styled-components/native";

import { AppIcon } from "./AppIcon";

function renderIcon(): ReactNode {
  return <AppIcon name="plus" color="onTertiary" />;
}

/** The floating button that adds an item to a screen's list. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <FAB
      icon={renderIcon}
      accessibilityLabel={label}
      style={{ backgroundColor: colors.tertiary }}
      onPress={onPress}
    />
  );
}
