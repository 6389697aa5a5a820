import type { ReactNode } from "react";
import { View } from "react-native";
import styled from "styled-components/native";

import { useIsTextLarge } from "../hooks/useIsTextLarge";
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

const Content = styled.View`
  justify-content: center;
  min-height: 56px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

/** A row's layout, for a parent that supplies the role. Large text takes the icon's width. */
export function ListRowContent({
  title,
  description,
  icon,
  leading,
  trailing,
  color,
}: Omit<ListRowProps, "disabled" | "onPress">): ReactNode {
  const isTextLarge = useIsTextLarge();
  const descriptionText = description !== undefined && (
    <AppText color="onSurfaceVariant">{description}</AppText>
  );

  return (
    <Content>
      <Row $gap="lg">
        {leading ?? (icon && !isTextLarge && <AppIcon name={icon} color={color} />)}
        <Fill>
          <AppText variant="bodyLarge" color={color}>
            {title}
          </AppText>
          {!isTextLarge && descriptionText}
        </Fill>
        {trailing}
      </Row>
      {isTextLarge && descriptionText}
    </Content>
  );
}

export function ListRow({ disabled, onPress, ...contentProps }: ListRowProps): ReactNode {
  if (onPress === undefined) {
    return (
      <View accessible>
        <ListRowContent {...contentProps} />
      </View>
    );
  }

  return (
    <Touchable disabled={disabled} $keepsOpacity onPress={onPress}>
      <ListRowContent
        trailing={!disabled && <AppIcon name="chevron-right" />}
        {...contentProps}
        color={disabled ? "onSurfaceDisabled" : contentProps.color}
      />
    </Touchable>
  );
}
