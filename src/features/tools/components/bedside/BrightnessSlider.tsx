import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { Row } from "../../../../components/layout";
import { spacing, touchTarget } from "../../../../theme/tokens";

// The slider counts in percent, because a fractional step can overshoot its maximum.
const MIN_PERCENT = 10;
const MAX_PERCENT = 100;
const STEP_PERCENT = 5;
const SLIDER_STYLE = { flex: 1, height: touchTarget.standard };

interface BrightnessSliderProps {
  /** From 0 to 1. */
  value: number;
  onChange: (value: number) => void;
  onRelease: (value: number) => void;
}

const SliderRow = styled(Row)`
  flex: 1;
  gap: ${spacing.sm}px;
  max-width: 320px;
`;

export function BrightnessSlider({ value, onChange, onRelease }: BrightnessSliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <SliderRow>
      <AppIcon name="weather-night" size={20} color="outline" />
      <Slider
        accessibilityLabel={t("bedsideClock.brightness")}
        style={SLIDER_STYLE}
        minimumValue={MIN_PERCENT}
        maximumValue={MAX_PERCENT}
        step={STEP_PERCENT}
        minimumTrackTintColor={colors.onSurfaceVariant}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.onSurfaceVariant}
        value={value * MAX_PERCENT}
        onValueChange={(percent) => onChange(percent / MAX_PERCENT)}
        onSlidingComplete={(percent) => onRelease(percent / MAX_PERCENT)}
      />
      <AppIcon name="white-balance-sunny" size={20} color="outline" />
    </SliderRow>
  );
}
