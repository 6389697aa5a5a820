import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../../../components/layout";
import { LoadingIndicator } from "../../../../components/LoadingIndicator";
import { Notice } from "../../../../components/Notice";
import type { AsyncData } from "../../../../hooks/useAsyncData";

/** Replaces the data of a query that is loading or has failed. */
export function QueryStatus({ query }: { query: AsyncData<unknown> }): ReactNode {
  const { t } = useTranslation();

  if (query.hasFailed) {
    return (
      <Notice
        severity="error"
        message={t("mornings.loadFailed")}
        actions={[{ label: t("common.retry"), onPress: query.retry }]}
      />
    );
  }
  return (
    <Card>
      <LoadingIndicator label={t("mornings.recent")} />
    </Card>
  );
}
