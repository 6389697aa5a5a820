import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { EmptyState } from "../../../components/EmptyState";

export function CityDataFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState subject="search" message={t("common.actionFailed")}>
      <AppButton variant="tonal" label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
