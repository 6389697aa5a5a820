import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconAction } from "../../../components/IconAction";
import { Fill } from "../../../components/layout";
import { MonthSelector } from "../../../components/MonthSelector";
import { Screen } from "../../../components/Screen";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { EstimateNote } from "../components/EstimateNote";
import { MonthTable } from "../components/month/MonthTable";
import { useMonthTable } from "../hooks/useMonthTable";
import { formatHijriMonthRange } from "../services/prayerTexts";

export function PrayerMonthScreen({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { today, month, previousMonth, nextMonth, rows, selectMonth } = useMonthTable(config);
  const hijriDates = rows.map(({ hijriDate }) => hijriDate);
  const hasEstimate = rows.some(({ isEstimate }) => Object.values(isEstimate).includes(true));

  return (
    <Screen
      title={t("prayer.month")}
      actions={
        !today.startsWith(month) && (
          <IconAction
            icon="calendar-today"
            label={t("time.today")}
            onPress={() => selectMonth(undefined)}
          />
        )
      }
      footer={hasEstimate && <EstimateNote ruleId={config.highLatitudeRule} />}
    >
      <Fill $gap="md">
        <MonthSelector
          month={month}
          previousMonth={previousMonth}
          nextMonth={nextMonth}
          description={formatHijriMonthRange(t, hijriDates)}
          onSelect={selectMonth}
        />
        <MonthTable key={month} rows={rows} today={today} />
      </Fill>
    </Screen>
  );
}
