import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppIcon } from "../../../../components/AppIcon";
import { AppSlider } from "../../../../components/AppSlider";
import { Row } from "../../../../components/layout";
import { spacing } from "../../../../theme/tokens";

const MIN_PERCENT = 10;
const MAX_PERCENT = 100;
const STEP_PERCENT = 5;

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

  return (
    <SliderRow>
      <AppIcon name="weather-night" size={20} color="outline" />
      <AppSlider
        label={t("bedsideClock.brightness")}
        color="onSurfaceVariant"
        minimumValue={MIN_PERCENT}
        maximumValue={MAX_PERCENT}
        step={STEP_PERCENT}
        value={Math.round(value * MAX_PERCENT)}
        onValueChange={(percent) => onChange(percent / MAX_PERCENT)}
        onSlidingComplete={(percent) => onRelease(percent / MAX_PERCENT)}
      />
      <AppIcon name="white-balance-sunny" size={20} color="outline" />
    </SliderRow>
  );
}
