import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { timeZoneAtom } from "../../../atoms/system";
import { AppText } from "../../../components/AppText";
import { Card, Column } from "../../../components/layout";
import { joinDetails } from "../../../core/i18n/joinDetails";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useFormatter } from "../../../hooks/useFormatter";
import type { ToolRing } from "../hooks/useToolRings";
import { ExtendButton } from "./timers/ExtendButton";

export function RingSummary({ occurrence, extendTimer }: ToolRing): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { dueAtMs, kind, title } = occurrence;
  const dueTime = formatTime(toLocalTime(dueAtMs, useAtomValue(timeZoneAtom)));
  const status = joinDetails([kind === "timer" && t("timers.finished"), dueTime]);
  useAnnouncement(`${title}\n${status}`);

  return (
    <Card $gap="lg">
      <Column>
        <AppText role="heading" variant="headlineMedium" isCentered>
          {title}
        </AppText>
        <AppText variant="titleLarge" color="tertiary" isCentered>
          {status}
        </AppText>
      </Column>
      {extendTimer && <ExtendButton size="ringing" timerTitle={title} onPress={extendTimer} />}
    </Card>
  );
}
