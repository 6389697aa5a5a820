import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import { Fill, Row } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { useFormatter } from "../../../hooks/useFormatter";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { spacing } from "../../../theme/tokens";
import { EstimateNote } from "../components/EstimateNote";
import { MonthTable } from "../components/month/MonthTable";
import { useMonthTable } from "../hooks/useMonthTable";
import { formatHijriMonthRange } from "../services/prayerTexts";

const MonthSelector = styled(Row)`
  padding: 0 ${spacing.xs}px ${spacing.md}px;
`;

export function PrayerMonthScreen({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today, month, rows, monthOffset, setMonthOffset } = useMonthTable(config);
  const hijriDates = rows.map(({ hijriDate }) => hijriDate);
  const hasEstimate = rows.some(({ isEstimate }) => Object.values(isEstimate).includes(true));

  return (
    <Screen
      title={t("prayer.month")}
      actions={
        monthOffset !== 0 && (
          <IconAction
            icon="calendar-today"
            label={t("time.today")}
            onPress={() => setMonthOffset(0)}
          />
        )
      }
      footer={hasEstimate && <EstimateNote ruleId={config.highLatitudeRule} />}
    >
      <MonthSelector>
        <IconAction
          icon="chevron-left"
          label={t("prayer.previousMonth")}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Fill>
          <AppText role="heading" aria-live="polite" variant="titleMedium" isCentered>
            {formatDate(`${month}-01`, "monthYear")}
          </AppText>
          <AppText variant="bodySmall" color="tertiary" isCentered>
            {formatHijriMonthRange(t, hijriDates)}
          </AppText>
        </Fill>
        <IconAction
          icon="chevron-right"
          label={t("prayer.nextMonth")}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </MonthSelector>
      <MonthTable key={month} rows={rows} today={today} />
    </Screen>
  );
}
