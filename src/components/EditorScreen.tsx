import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "./AppButton";
import { ConfirmDialog } from "./ConfirmDialog";
import { IconAction } from "./IconAction";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

/** Resolves true if the editor should close. */
type EditorAction = () => Promise<boolean>;

interface EditorScreenProps {
  title: string;
  hasUnsavedChanges: boolean;
  onSave: EditorAction;
  onDelete?: EditorAction;
  children: ReactNode;
}

/** A form with Save and Delete that asks before it discards changes. */
export function EditorScreen({
  title,
  hasUnsavedChanges,
  onSave,
  onDelete,
  children,
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<"editing" | "submitting" | "confirmingDiscard" | "closing">(
    "editing",
  );

  usePreventRemove(hasUnsavedChanges && status !== "closing", () => setStatus("confirmingDiscard"));

  useEffect(() => {
    if (status === "closing") navigation.goBack();
  }, [navigation, status]);

  async function submitAction(action: EditorAction): Promise<void> {
    if (status !== "editing") return;
    setStatus("submitting");
    setStatus((await action()) ? "closing" : "editing");
  }

  return (
    <Screen
      title={title}
      actions={
        onDelete && (
          <IconAction
            icon="trash-can-outline"
            label={t("common.delete")}
            onPress={() => submitAction(onDelete)}
          />
        )
      }
      footer={<AppButton label={t("common.save")} onPress={() => submitAction(onSave)} />}
    >
      <ScrollContent>{children}</ScrollContent>
      {status === "confirmingDiscard" && (
        <ConfirmDialog
          title={t("common.discardTitle")}
          confirmLabel={t("common.discard")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={() => setStatus("closing")}
          onCancel={() => setStatus("editing")}
        />
      )}
    </Screen>
  );
}
