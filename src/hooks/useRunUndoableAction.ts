import { useSetAtom } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { Services } from "../atoms/Services";
import { snackbarMessageAtom } from "../atoms/snackbar";
import { useRunAction } from "./useRunAction";

interface UndoableAction {
  apply: (services: Services) => Promise<void>;
  undo: (services: Services) => Promise<void>;
  confirmationText: string;
}

/** Like `useRunAction`, and on success offers to undo the action in a snackbar. */
export function useRunUndoableAction(): (action: UndoableAction) => Promise<boolean> {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showMessage = useSetAtom(snackbarMessageAtom);

  return useCallback(
    async ({ apply, undo, confirmationText }) => {
      const isApplied = await runAction(apply);
      if (isApplied) {
        showMessage({
          text: confirmationText,
          action: { label: t("common.undo"), onPress: () => runAction(undo) },
        });
      }
      return isApplied;
    },
    [runAction, showMessage, t],
  );
}
