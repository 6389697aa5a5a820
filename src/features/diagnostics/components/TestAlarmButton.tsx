import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { testAlarmDueAtAtom } from "../../../atoms/testAlarm";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { SECOND_MS } from "../../../core/time/units";
import { useFormatter } from "../../../hooks/useFormatter";
import { useNowMs } from "../../../hooks/useNowMs";
import { useRunAction } from "../../../hooks/useRunAction";
import { scheduleTestAlarm } from "../services/testAlarm";

export function TestAlarmButton(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const runAction = useRunAction();
  const dueAtMs = useAtomValue(testAlarmDueAtAtom) ?? 0;
  const remainingMs = dueAtMs - (dueAtMs % SECOND_MS) - useNowMs(SECOND_MS);
  const label =
    remainingMs > 0
      ? t("alarms.rings", { duration: formatDuration(remainingMs, SECOND_MS) })
      : t("diagnostics.test");

  return (
    <>
      <AppText variant="bodySmall" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.3}>
        {t("diagnostics.testDescription")}
      </AppText>
      <AppButton
        icon="bell-ring-outline"
        label={label}
        onPress={() => runAction(scheduleTestAlarm, t("alarms.scheduleFailed"))}
      />
    </>
  );
}
