import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/Notice";
import { useReadiness } from "../hooks/useReadiness";

/** Shows the most serious problem that can keep an alarm from waking the sleeper. */
export function ReadinessNotice(): ReactNode {
  const { t } = useTranslation();
  const { checks, fixProblem } = useReadiness();
  const problem = checks?.find(({ hasPassed, isCritical }) => isCritical && !hasPassed);
  if (problem === undefined) return null;

  return (
    <Notice
      severity="error"
      message={t(`diagnostics.${problem.name}.problem`)}
      actions={[{ label: t("diagnostics.fix"), onPress: () => fixProblem(problem) }]}
    />
  );
}
