import { useTranslation } from "react-i18next";

import type { Services } from "../atoms/Services";
import { snackbarMessageAtom } from "../atoms/snackbar";
import { useRunAction } from "./useRunAction";

/** Returns a function that asks for the notification permission, and says so if it is denied. */
export function useRequestNotifications(): () => Promise<unknown> {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const failureText = t("common.actionFailed");

  function openSettings(): void {
    void runAction(({ permissions }) => permissions.openSettings("notifications"), failureText);
  }

  async function requestPermission({ permissions, store, syncSchedule }: Services): Promise<void> {
    if ((await permissions.getStatus("notifications")) === "undetermined") {
      await permissions.request("notifications");
      await syncSchedule();
    }
    if ((await permissions.getStatus("notifications")) === "denied") {
      store.set(snackbarMessageAtom, {
        text: t("diagnostics.notifications.problem"),
        action: { label: t("diagnostics.fix"), onPress: openSettings },
      });
    }
  }

  return () => runAction(requestPermission, failureText);
}
