import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { getCallerName } from "../services/callerTexts";
import { CallerAvatar } from "./CallerAvatar";
import { CallerGallery, type CallerSelectionProps } from "./CallerGallery";

/** A form row that shows the chosen caller and opens the gallery. */
export function CallerRow({ value, isFajr, onChange }: CallerSelectionProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="phone-outline"
        title={t("alarmForm.caller")}
        description={getCallerName(t, value)}
        trailing={<CallerAvatar callerId={value} isFajr={isFajr} size={48} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CallerGallery
          value={value}
          isFajr={isFajr}
          onChange={(callerId) => {
            setIsOpen(false);
            onChange(callerId);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
