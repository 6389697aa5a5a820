import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../components/ConfirmDialog";

/** Resolves true if the editor should close. */
export type EditorAction = () => Promise<boolean>;

type EditorStatus = "editing" | "submitting" | "confirmingDiscard" | "closing";

interface EditorExit {
  /** Ignores `action` while another one is running. */
  submitAction: (action: EditorAction) => Promise<void>;
  /** The screen must render this. */
  discardDialog: ReactNode;
}

/** Closes an editor after a successful action, and asks before leaving it with unsaved changes. */
export function useEditorExit({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): EditorExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<EditorStatus>("editing");

  usePreventRemove(hasUnsavedChanges && status !== "closing", () => setStatus("confirmingDiscard"));

  useEffect(() => {
    if (status === "closing") navigation.goBack();
  }, [navigation, status]);

  return {
    async submitAction(action) {
      if (status !== "editing") return;
      setStatus("submitting");
      setStatus((await action()) ? "closing" : "editing");
    },
    discardDialog: status === "confirmingDiscard" && (
      <ConfirmDialog
        title={t("common.discardTitle")}
        confirmLabel={t("common.discard")}
        cancelLabel={t("common.keepEditing")}
        onConfirm={() => setStatus("closing")}
        onCancel={() => setStatus("editing")}
      />
    ),
  };
}
