import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { timeZoneAtom } from "../../../atoms/system";
import { AppText } from "../../../components/AppText";
import { Card, Column } from "../../../components/layout";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useFormatter } from "../../../hooks/useFormatter";
import type { ToolRing } from "../hooks/useToolRings";
import { ExtendButton } from "./timers/ExtendButton";

export function RingSummary({ occurrence, extendTimer }: ToolRing): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { dueAtMs, kind, title } = occurrence;
  const dueTime = formatTime(toLocalTime(dueAtMs, useAtomValue(timeZoneAtom)));

  return (
    <Card $gap="lg">
      <Column>
        <AppText role="heading" variant="headlineLarge" isCentered maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="titleLarge" color="tertiary" isCentered>
          {kind === "timer" ? `${t("timers.finished")} · ${dueTime}` : dueTime}
        </AppText>
      </Column>
      {extendTimer && <ExtendButton size="ringing" timerTitle={title} onPress={extendTimer} />}
    </Card>
  );
}
