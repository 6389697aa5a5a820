import { type ReactNode, useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import styled, { useTheme } from "styled-components/native";

import type { ColorName } from "../../../components/AppText";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { radius } from "../../../theme/tokens";

const PULSE_DURATION_MS = 1_800;
/** Under reduced motion the rings rest at these phases, as a halo. */
const RING_PHASES = [0.25, 0.75];
const MAX_GROWTH = 0.4;
const MAX_OPACITY = 0.5;

const RING_STYLE = { position: "absolute", inset: 0, borderRadius: radius.full } as const;

const RingLayer = styled.View`
  position: absolute;
  inset: 0;
  pointer-events: none;
`;

interface PulseRingProps {
  progress: SharedValue<number>;
  phase: number;
  backgroundColor: string;
}

function PulseRing({ progress, phase, backgroundColor }: PulseRingProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const expansion = (progress.get() + phase) % 1;
    return {
      opacity: MAX_OPACITY * (1 - expansion),
      transform: [{ scale: 1 + MAX_GROWTH * expansion }],
    };
  });

  return <Animated.View style={[RING_STYLE, { backgroundColor }, animatedStyle]} />;
}

/** Rings that spread from the edge of a round parent. */
export function PulseRings({ color }: { color: ColorName }): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    const pulse = withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear });
    progress.set(withRepeat(pulse, -1));
    return () => cancelAnimation(progress);
  }, [isVisible, progress]);

  return (
    <RingLayer>
      {RING_PHASES.map((phase) => (
        <PulseRing key={phase} progress={progress} phase={phase} backgroundColor={colors[color]} />
      ))}
    </RingLayer>
  );
}
