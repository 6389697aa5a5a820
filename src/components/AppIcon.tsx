import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactNode } from "react";
import { useTheme } from "styled-components/native";

import { useServices } from "../hooks/useServices";
import type { ColorName } from "./AppText";

export type IconName = MaterialDesignIconsIconName;

const MIRRORED_NAMES: Partial<Record<IconName, IconName>> = {
  "arrow-left": "arrow-right",
  "arrow-right": "arrow-left",
  "chevron-left": "chevron-right",
  "chevron-right": "chevron-left",
};

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Arrows and chevrons are mirrored in a right-to-left layout. */
export function AppIcon({ name, size = 24, color = "onSurfaceVariant" }: AppIconProps): ReactNode {
  const { colors } = useTheme();
  const isRtl = useServices().display.getLayoutDirection() === "rtl";

  return (
    <MaterialDesignIcons
      aria-hidden
      name={(isRtl && MIRRORED_NAMES[name]) || name}
      size={size}
      color={colors[color]}
    />
  );
}
