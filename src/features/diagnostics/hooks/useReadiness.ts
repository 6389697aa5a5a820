import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { callLocaleAtom } from "../../../atoms/localization";
import { useAsyncData } from "../../../hooks/useAsyncData";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useRunAction } from "../../../hooks/useRunAction";
import { useRunExclusive } from "../../../hooks/useRunExclusive";
import { useServices } from "../../../hooks/useServices";
import { resolveProblem } from "../services/resolveProblem";
import { type ReadinessCheck, runReadinessChecks } from "../services/runReadinessChecks";

interface Readiness {
  /** Null until the first run completes. */
  checks: ReadinessCheck[] | null;
  fixProblem: (check: ReadinessCheck) => Promise<void>;
}

/** Runs the checks whenever the screen becomes visible or the user returns from system settings. */
export function useReadiness(): Readiness {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useRunAction();
  const locale = useAtomValue(callLocaleAtom);
  const runExclusive = useRunExclusive();
  const runChecks = useCallback(() => runReadinessChecks(services, locale), [services, locale]);
  const { data: checks, retry: rerunChecks } = useAsyncData(runChecks, {
    isEnabled: useIsScreenVisible(),
  });

  async function fixProblem({ name }: ReadinessCheck): Promise<void> {
    // A second request would open the system settings over the first one's prompt.
    await runExclusive(() =>
      runAction(({ permissions }) => resolveProblem(permissions, name), t("common.actionFailed")),
    );
    rerunChecks();
    await services.syncSchedule();
  }

  return { checks, fixProblem };
}
