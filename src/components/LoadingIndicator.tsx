import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "styled-components/native";

/** `label` names what is loading. */
export function LoadingIndicator({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      aria-busy
      aria-label={label}
      size="large"
      color={colors.primary}
    />
  );
}
