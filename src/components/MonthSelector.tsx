import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../hooks/useFormatter";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Fill, Row } from "./layout";

/** Each month is YYYY-MM. An undefined neighbor disables its button. */
interface MonthSelectorProps {
  month: string;
  previousMonth: string | undefined;
  nextMonth: string | undefined;
  description?: string;
  onSelect: (month: string | undefined) => void;
}

export function MonthSelector({
  month,
  previousMonth,
  nextMonth,
  description,
  onSelect,
}: MonthSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <Row>
      <IconAction
        icon="chevron-left"
        label={t("monthSelector.previous")}
        disabled={previousMonth === undefined}
        onPress={() => onSelect(previousMonth)}
      />
      <Fill>
        <AppText role="heading" aria-live="polite" variant="titleMedium" isCentered>
          {formatDate(`${month}-01`, "monthYear")}
        </AppText>
        {description !== undefined && (
          <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
            {description}
          </AppText>
        )}
      </Fill>
      <IconAction
        icon="chevron-right"
        label={t("monthSelector.next")}
        disabled={nextMonth === undefined}
        onPress={() => onSelect(nextMonth)}
      />
    </Row>
  );
}
