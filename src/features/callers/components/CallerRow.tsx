import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PickerRow } from "../../../components/PickerRow";
import { getCallerName } from "../services/callerTexts";
import { CallerAvatar } from "./CallerAvatar";
import { CallerGallery, type CallerSelectionProps } from "./CallerGallery";

/** A form row that shows the chosen caller and opens the gallery. */
export function CallerRow({ value, isFajr, onChange }: CallerSelectionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PickerRow
      icon="phone-outline"
      title={t("alarmForm.caller")}
      description={getCallerName(t, value)}
      trailing={<CallerAvatar callerId={value} isFajr={isFajr} size={48} />}
      onChange={onChange}
      renderPicker={(selectCaller, closeGallery) => (
        <CallerGallery
          value={value}
          isFajr={isFajr}
          onChange={selectCaller}
          onClose={closeGallery}
        />
      )}
    />
  );
}
