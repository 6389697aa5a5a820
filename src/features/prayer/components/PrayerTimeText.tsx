import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "../../../components/AppText";
import { TimeText } from "../../../components/TimeText";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";
import type { TextVariant } from "../../../theme/typography";
import { ESTIMATE_MARK } from "../services/prayerTexts";

interface PrayerTimeTextProps {
  epochMs: number;
  timeZone: string;
  isEstimate: boolean;
  variant: TextVariant;
  color?: ColorName;
}

/** A time at the prayer location, marked if it is an estimate. */
export function PrayerTimeText({
  epochMs,
  timeZone,
  isEstimate,
  ...textProps
}: PrayerTimeTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const time = toLocalTime(epochMs, timeZone);

  return (
    <TimeText
      aria-label={isEstimate ? `${formatTime(time)}, ${t("prayer.estimate")}` : undefined}
      time={time}
      prefix={isEstimate ? ESTIMATE_MARK : undefined}
      {...textProps}
    />
  );
}
