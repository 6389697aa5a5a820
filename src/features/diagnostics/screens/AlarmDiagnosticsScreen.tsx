import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { LoadingIndicator } from "../../../components/LoadingIndicator";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { Section } from "../../../components/Section";
import { ManufacturerSteps } from "../components/ManufacturerSteps";
import { TestAlarmButton } from "../components/TestAlarmButton";
import { useReadiness } from "../hooks/useReadiness";
import type { ReadinessCheck } from "../services/runReadinessChecks";

function CheckRow({ check, onFix }: { check: ReadinessCheck; onFix: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t(`diagnostics.${check.name}.name`);

  if (check.hasPassed) {
    return (
      <ListRow
        leading={<AppIcon name="check-circle" color="primary" />}
        title={title}
        trailing={
          <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
            {t("diagnostics.passed")}
          </AppText>
        }
      />
    );
  }
  return (
    <ListRow
      leading={
        check.isCritical ? (
          <AppIcon name="alert-circle" color="error" />
        ) : (
          <AppIcon name="information-outline" />
        )
      }
      title={title}
      description={t(`diagnostics.${check.name}.problem`)}
      trailing={<AppIcon name="open-in-new" color="primary" />}
      onPress={onFix}
    />
  );
}

export function AlarmDiagnosticsScreen(): ReactNode {
  const { t } = useTranslation();
  const { checks, fixProblem } = useReadiness();

  return (
    <Screen title={t("diagnostics.title")} footer={<TestAlarmButton />}>
      {checks === null ? (
        <LoadingIndicator label={t("diagnostics.title")} />
      ) : (
        <ScrollContent>
          {checks.every(({ hasPassed }) => hasPassed) && (
            <Notice severity="info" icon="weather-night" message={t("diagnostics.ready")} />
          )}
          <Section>
            {checks.map((check) => (
              <CheckRow key={check.name} check={check} onFix={() => fixProblem(check)} />
            ))}
          </Section>
          {checks.some(({ name }) => name === "battery") && <ManufacturerSteps />}
        </ScrollContent>
      )}
    </Screen>
  );
}
