import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { prayerConfigAtom } from "../../../atoms/prayer";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { SceneChip } from "../../../components/sceneSurfaces";
import { MINUTE_MS } from "../../../core/time/units";
import { findFajrCountdown } from "../../../core/wake/findFajrCountdown";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNowMs } from "../../../hooks/useNowMs";

const COUNTDOWN_ICONS = { fajr: "moon-waning-crescent", sunrise: "weather-sunset-up" } as const;

export const FajrCountdownChip = memo(function FajrCountdownChip(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const countdown = findFajrCountdown(useAtomValue(prayerConfigAtom), useNowMs(MINUTE_MS));
  if (countdown === null) return null;

  const { name, remainingMs } = countdown;
  return (
    <SceneChip>
      <AppIcon name={COUNTDOWN_ICONS[name]} size={18} color="tertiary" />
      <AppText variant="titleSmall" color="onScene" maxFontSizeMultiplier={1.3}>
        {t(`wakeCall.countdown.${name}`, { duration: formatDuration(remainingMs) })}
      </AppText>
    </SceneChip>
  );
});
