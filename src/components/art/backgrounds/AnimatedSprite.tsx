import { type ReactElement, useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Artboard } from "../drawing/Artboard";
import type { Size } from "../drawing/geometry";
import type { Sprite } from "./Sprite";

function interpolateKeyframes(keyframes: number[] | undefined, position: number): number {
  "worklet";
  if (keyframes === undefined) return 0;
  const indexes = keyframes.map((_, index) => index);
  return interpolate(position * (keyframes.length - 1), indexes, keyframes);
}

interface AnimatedSpriteProps {
  sprite: Sprite;
  overlaySize: Size;
  isPlaying: boolean;
}

/** Moves `sprite` relative to the center of its parent, so the layout direction has no effect. */
export function AnimatedSprite({
  sprite,
  overlaySize: { width, height },
  isPlaying,
}: AnimatedSpriteProps): ReactElement {
  const { drawing, sizeRatio, durationMs, phase, x, y, opacity, rotationDeg, travel } = sprite;
  const loopProgress = useSharedValue(phase);

  useEffect(() => {
    if (!isPlaying) return;
    loopProgress.set(
      withRepeat(withTiming(phase + 1, { duration: durationMs, easing: Easing.linear }), -1),
    );
    return () => {
      cancelAnimation(loopProgress);
      loopProgress.set(phase);
    };
  }, [durationMs, isPlaying, loopProgress, phase]);

  const animatedStyle = useAnimatedStyle(() => {
    const position = loopProgress.get() % 1;
    return {
      opacity: interpolateKeyframes(opacity, position),
      transform: [
        { translateX: (interpolateKeyframes(x, position) - 0.5) * width },
        { translateY: (interpolateKeyframes(y, position) - 0.5) * height },
        { rotate: `${interpolateKeyframes(rotationDeg, position)}deg` },
        { translateX: interpolateKeyframes(travel, position) * width },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: "absolute" }, animatedStyle]}>
      <Artboard size={sizeRatio * width}>{drawing}</Artboard>
    </Animated.View>
  );
}
