import type { ReactNode } from "react";
import styled from "styled-components/native";

import { radius, touchTarget } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import type { ColorName } from "./AppText";
import { Touchable } from "./Touchable";

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  containerColor?: ColorName;
  /** The diameter of the touch target. The icon is half of it. */
  size?: number;
  disabled?: boolean;
}

const Target = styled(Touchable)<{ $size: number; $color?: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => ($color ? theme.colors[$color] : "transparent")};
`;

export function IconAction({
  icon,
  label,
  color,
  containerColor,
  size = touchTarget.standard,
  ...props
}: IconActionProps): ReactNode {
  return (
    <Target aria-label={label} $size={size} $color={containerColor} {...props}>
      <AppIcon name={icon} size={size / 2} color={color} />
    </Target>
  );
}
