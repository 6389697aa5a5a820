import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { prayerConfigAtom } from "../../../atoms/prayer";
import { AppIcon } from "../../../components/AppIcon";
import { Row } from "../../../components/layout";
import { MINUTE_MS } from "../../../core/time/units";
import { findFajrCountdown } from "../../../core/wake/findFajrCountdown";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNowMs } from "../../../hooks/useNowMs";
import { radius, spacing } from "../../../theme/tokens";
import { SceneText } from "./scenePanels";

const COUNTDOWN_ICONS = { fajr: "moon-waning-crescent", sunrise: "weather-sunset-up" } as const;

const SceneChip = styled(Row)`
  flex-shrink: 1;
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;

export const FajrCountdownChip = memo(function FajrCountdownChip(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const countdown = findFajrCountdown(useAtomValue(prayerConfigAtom), useNowMs(MINUTE_MS));
  if (countdown === null) return null;

  const { name, remainingMs } = countdown;
  return (
    <SceneChip>
      <AppIcon name={COUNTDOWN_ICONS[name]} size={18} color="tertiary" />
      <SceneText variant="titleMedium">
        {t(`wakeCall.countdown.${name}`, { duration: formatDuration(remainingMs) })}
      </SceneText>
    </SceneChip>
  );
});
