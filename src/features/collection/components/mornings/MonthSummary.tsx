import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "../../../../components/layout";
import { MonthSelector } from "../../../../components/MonthSelector";
import { Section } from "../../../../components/Section";
import { joinDetails } from "../../../../core/i18n/joinDetails";
import { countStars } from "../../../../core/progress/morningMetrics";
import type { HistoryPage } from "../../services/loadHistoryPage";
import { WakeTimeChart } from "./WakeTimeChart";

interface MonthSummaryProps {
  page: HistoryPage;
  onSelectMonth: (month: string | undefined) => void;
}

export function MonthSummary({ page, onSelectMonth }: MonthSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { month, mornings, previousMonth, nextMonth } = page;
  if (month === undefined) return null;

  const starCount = mornings.reduce((total, morning) => total + countStars(morning), 0);
  const totals = [
    t("mornings.morningCount", { value: mornings.length }),
    t("mornings.starCount", { value: starCount }),
  ];
  return (
    <Column $gap="sm">
      <MonthSelector
        month={month}
        previousMonth={previousMonth}
        nextMonth={nextMonth}
        description={joinDetails(totals)}
        onSelect={onSelectMonth}
      />
      {mornings.some(({ gaveUp }) => !gaveUp) && (
        <Section>
          <WakeTimeChart mornings={mornings} />
        </Section>
      )}
    </Column>
  );
}
