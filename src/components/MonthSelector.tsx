import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../hooks/useFormatter";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Fill, Row } from "./layout";
import { LiveText } from "./LiveText";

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
        <LiveText role="heading" variant="titleMedium" isCentered maxFontSizeMultiplier={1.5}>
          {formatDate(`${month}-01`, "monthYear")}
        </LiveText>
        {description !== undefined && (
          <AppText
            variant="bodySmall"
            color="onSurfaceVariant"
            isCentered
            maxFontSizeMultiplier={1.5}
          >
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
