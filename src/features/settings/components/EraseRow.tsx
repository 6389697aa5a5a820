import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ListRow } from "../../../components/ListRow";
import { useRunAction } from "../../../hooks/useRunAction";
import { hasPendingWakeAtom } from "../../wake";
import { eraseLocalData } from "../services/eraseLocalData";

export function EraseRow(): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const hasPendingWake = useAtomValue(hasPendingWakeAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    void runAction(eraseLocalData, t("common.actionFailed"));
  }

  return (
    <>
      <ListRow
        icon="delete-forever-outline"
        color="error"
        disabled={hasPendingWake}
        description={hasPendingWake ? t("settings.eraseUnavailable") : undefined}
        title={t("settings.erase")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("settings.erase")}
          message={t("settings.eraseMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
