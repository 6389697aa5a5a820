import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppIcon } from "../../../../components/AppIcon";
import { AppText } from "../../../../components/AppText";
import { Row } from "../../../../components/layout";
import type { PlanningWindow } from "../../../../core/scheduling/planningWindow";
import { toLocalDate, toLocalTime } from "../../../../core/time/zonedTime";
import { useFormatter } from "../../../../hooks/useFormatter";
import { useNextRingMs } from "../../../alarms";
import { formatDueTime } from "../../services/toolTexts";

export function NextAlarmLine({ window }: { window: PlanningWindow }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nextRingMs = useNextRingMs();

  function describeRing(epochMs: number): string {
    const date = toLocalDate(epochMs, window.timeZone);
    const time = toLocalTime(epochMs, window.timeZone);
    return formatDueTime(formatter, { date, time }, window.today);
  }

  const text = nextRingMs === null ? t("alarms.allOff") : describeRing(nextRingMs);
  return (
    <Row $gap="sm">
      <AppIcon name={nextRingMs === null ? "alarm-off" : "alarm"} size={20} color="tertiary" />
      <AppText
        maxFontSizeMultiplier={1.5}
        aria-label={`${t("alarms.next")}: ${text}`}
        variant="bodyLarge"
        color="tertiary"
      >
        {text}
      </AppText>
    </Row>
  );
}
