import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PickerRow } from "../../../../components/PickerRow";
import { Sheet } from "../../../../components/Sheet";
import { useFormatter } from "../../../../hooks/useFormatter";
import { DatePicker, type DatePickerProps } from "./DatePicker";

/** A row that shows a date and opens a sheet with a calendar. */
export function DateRow({ value, today, onChange }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <PickerRow
      icon="calendar-outline"
      title={t("events.date")}
      description={formatDate(value, "full")}
      onChange={onChange}
      renderPicker={(selectDate, closePicker) => (
        <Sheet title={t("events.date")} onClose={closePicker}>
          <DatePicker value={value} today={today} onChange={selectDate} />
        </Sheet>
      )}
    />
  );
}
