import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText, type ColorName } from "../../../components/AppText";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";
import { type TextVariant, typography } from "../../../theme/typography";
import { ESTIMATE_MARK } from "../services/prayerTexts";

/** The largest scale at which a prayer's name and time fit in one row at 360 dp. */
export const MAX_TIME_FONT_SCALE = 1.4;

interface PrayerTimeTextProps {
  epochMs: number;
  timeZone: string;
  isEstimate: boolean;
  variant: TextVariant;
  color?: ColorName;
}

export const TabularText = styled(AppText)`
  font-variant: tabular-nums;
`;

const Period = styled.Text`
  font-size: ${typography.bodySmall.fontSize}px;
`;

/** A time at the prayer location, marked if it is an estimate. */
export function PrayerTimeText({
  epochMs,
  timeZone,
  isEstimate,
  ...textProps
}: PrayerTimeTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeParts } = useFormatter();
  const time = toLocalTime(epochMs, timeZone);
  const { digits, period } = formatTimeParts(time);

  return (
    <TabularText
      aria-label={isEstimate ? `${formatTime(time)}, ${t("prayer.estimate")}` : undefined}
      maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
      {...textProps}
    >
      {isEstimate && ESTIMATE_MARK}
      {digits}
      {period !== null && <Period>{` ${period}`}</Period>}
    </TabularText>
  );
}
