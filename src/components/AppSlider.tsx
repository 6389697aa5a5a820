import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { useTheme } from "styled-components/native";

import { touchTarget } from "../theme/tokens";
import type { ColorName } from "./AppText";
import { Fill } from "./layout";

const SLIDER_STYLE = { height: touchTarget.standard };
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The numbers are integers, which is all that accessibility values support on phones. */
interface AppSliderProps {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  color?: ColorName;
  onValueChange: (value: number) => void;
  onSlidingComplete?: (value: number) => void;
}

/** Fills the rest of a `Row`. A screen reader adjusts it in steps, each a completed slide. */
export function AppSlider({ label, color = "primary", ...sliderProps }: AppSliderProps): ReactNode {
  const { colors } = useTheme();
  const { value, minimumValue, maximumValue, step, onValueChange, onSlidingComplete } = sliderProps;

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    const nextValue =
      nativeEvent.actionName === "increment"
        ? Math.min(value + step, maximumValue)
        : Math.max(value - step, minimumValue);
    onValueChange(nextValue);
    onSlidingComplete?.(nextValue);
  }

  // iOS derives its adjustable trait from `accessibilityRole`, and none from role="slider".
  return (
    <Fill
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={label}
      aria-valuemin={minimumValue}
      aria-valuemax={maximumValue}
      aria-valuenow={value}
      onAccessibilityAction={stepValue}
    >
      <View aria-hidden>
        <Slider
          style={SLIDER_STYLE}
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors[color]}
          {...sliderProps}
        />
      </View>
    </Fill>
  );
}
