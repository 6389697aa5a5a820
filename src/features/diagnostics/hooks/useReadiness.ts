import { useAtomValue } from "jotai";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { callLocaleAtom } from "../../../atoms/localization";
import { useIsScreenVisible } from "../../../hooks/useIsScreenVisible";
import { useRunAction } from "../../../hooks/useRunAction";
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
  const isVisible = useIsScreenVisible();
  const [checks, setChecks] = useState<ReadinessCheck[] | null>(null);

  const refreshChecks = useCallback(
    async () => setChecks(await runReadinessChecks(services, locale)),
    [services, locale],
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    void refreshChecks();
    return services.lifecycle.addForegroundListener(refreshChecks);
  }, [isVisible, refreshChecks, services]);

  async function fixProblem({ name }: ReadinessCheck): Promise<void> {
    await runAction(
      ({ permissions }) => resolveProblem(permissions, name),
      t("common.actionFailed"),
    );
    await Promise.all([refreshChecks(), services.syncSchedule()]);
  }

  return { checks, fixProblem };
}
