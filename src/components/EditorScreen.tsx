import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type EditorAction, useEditorExit } from "../hooks/useEditorExit";
import { AppButton } from "./AppButton";
import { IconAction } from "./IconAction";
import { Screen } from "./Screen";
import { ScrollContent } from "./ScrollContent";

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
  const { discardDialog, submitAction } = useEditorExit({ hasUnsavedChanges });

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
      {discardDialog}
    </Screen>
  );
}
