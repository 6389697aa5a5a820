import type { ReactNode } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import styled from "styled-components/native";

import { GOLD } from "../../../components/art/drawing/palette";
import { radius } from "../../../theme/tokens";

const SCENE_TRACK_COLOR = "#ffffff40";

interface MeterBarProps {
  label: string;
  value: number;
  max: number;
  /** Drives the fill instead of `value`. */
  animatedValue?: Pick<SharedValue<number>, "get">;
  isOnScene?: boolean;
}

const Track = styled.View<{ $isOnScene: boolean }>`
  overflow: hidden;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isOnScene }) => ($isOnScene ? SCENE_TRACK_COLOR : theme.colors.surfaceVariant)};
`;

const Indicator = styled.View<{ $isOnScene: boolean }>`
  height: ${({ $isOnScene }) => ($isOnScene ? 8 : 6)}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isOnScene }) => ($isOnScene ? GOLD.base : theme.colors.primary)};
`;

export function MeterBar({
  label,
  value,
  max,
  animatedValue,
  isOnScene = false,
}: MeterBarProps): ReactNode {
  const widthStyle = useAnimatedStyle(() => ({
    width: `${(100 * (animatedValue?.get() ?? value)) / max}%`,
  }));

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      $isOnScene={isOnScene}
    >
      <Animated.View style={widthStyle}>
        <Indicator $isOnScene={isOnScene} />
      </Animated.View>
    </Track>
  );
}
