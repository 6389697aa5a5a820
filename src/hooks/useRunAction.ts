import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { Services } from "../atoms/Services";
import { snackbarMessageAtom } from "../atoms/snackbar";
import { useServices } from "./useServices";

type RunAction = (
  action: (services: Services) => Promise<unknown>,
  failureText?: string,
) => Promise<boolean>;

/**
 * Returns a function that runs a user's action and resolves with whether it succeeded. A failure
 * is logged and shown as `failureText`, which by default says that saving failed.
 */
export function useRunAction(): RunAction {
  const services = useServices();
  const { t } = useTranslation();

  return useCallback(
    async (action, failureText) => {
      try {
        await action(services);
        return true;
      } catch (error) {
        services.logError("A user action failed", error);
        services.store.set(snackbarMessageAtom, { text: failureText ?? t("common.saveFailed") });
        return false;
      }
    },
    [services, t],
  );
}
