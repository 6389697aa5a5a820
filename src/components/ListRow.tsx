import type { ReactNode } from "react";
import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText, type ColorName } from "./AppText";
import { Fill, Row } from "./layout";
import { Touchable } from "./Touchable";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has by default. */
  trailing?: ReactNode;
  color?: ColorName;
  disabled?: boolean;
  onPress?: () => void;
}

const Content = styled(Row)`
  gap: ${spacing.lg}px;
  min-height: 56px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  color,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Content>
      {leading ?? (icon && <AppIcon name={icon} color={color} />)}
      <Fill>
        <AppText variant="bodyLarge" color={color}>
          {title}
        </AppText>
        {description !== undefined && <AppText color="onSurfaceVariant">{description}</AppText>}
      </Fill>
      {trailing ?? (onPress && <AppIcon name="chevron-right" />)}
    </Content>
  );

  return onPress ? (
    <Touchable disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
