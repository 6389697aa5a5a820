import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../../components/AppText";
import { IconAction } from "../../../../components/IconAction";
import { Fill, Row } from "../../../../components/layout";
import { countStars } from "../../../../core/progress/morningMetrics";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { HistoryPage } from "../../services/loadHistoryPage";

interface MonthPagerProps {
  page: HistoryPage;
  onSelect: (month: string | undefined) => void;
}

export function MonthPager({ page, onSelect }: MonthPagerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { month, previousMonth, nextMonth, mornings } = page;
  const starCount = mornings.reduce((total, morning) => total + countStars(morning), 0);
  const totals = [
    t("mornings.morningCount", { value: mornings.length }),
    t("mornings.starCount", { value: starCount }),
  ];

  return (
    <Row>
      <IconAction
        icon="chevron-left"
        label={t("mornings.previousMonth")}
        disabled={previousMonth === undefined}
        onPress={() => onSelect(previousMonth)}
      />
      <Fill>
        <AppText role="heading" variant="titleMedium" isCentered>
          {formatDate(`${month}-01`, "monthYear")}
        </AppText>
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
          {totals.join(" · ")}
        </AppText>
      </Fill>
      <IconAction
        icon="chevron-right"
        label={t("mornings.nextMonth")}
        disabled={nextMonth === undefined}
        onPress={() => onSelect(nextMonth)}
      />
    </Row>
  );
}
