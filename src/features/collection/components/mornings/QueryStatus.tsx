import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "styled-components/native";

import { Card } from "../../../../components/layout";
import { Notice } from "../../../../components/Notice";
import type { AsyncData } from "../../../../hooks/useAsyncData";

/** Replaces the data of a query that is loading or has failed. */
export function QueryStatus({ query }: { query: AsyncData<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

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
      <ActivityIndicator aria-label={t("mornings.recent")} color={colors.primary} />
    </Card>
  );
}
