import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../../components/ListRow";
import { Sheet } from "../../../../components/Sheet";
import { useFormatter } from "../../../../hooks/useFormatter";
import { DatePicker, type DatePickerProps } from "./DatePicker";

/** A row that shows a date and opens a sheet with a calendar. */
export function DateRow({ value, today, onChange }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t("events.date")}
        description={formatDate(value, "full")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("events.date")} onClose={() => setIsOpen(false)}>
          <DatePicker value={value} today={today} onChange={selectDate} />
        </Sheet>
      )}
    </>
  );
}
