import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import type { Morning } from "../../../models/Morning";
import { spacing } from "../../../theme/tokens";
import { MonthSummary } from "../components/mornings/MonthSummary";
import { MorningRow } from "../components/mornings/MorningRow";
import { QueryStatus } from "../components/mornings/QueryStatus";
import { useHistoryQuery } from "../hooks/useHistoryQuery";
import { loadHistoryPage } from "../services/loadHistoryPage";

const CONTENT_STYLE = { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: 0 };

function renderMorning({ item }: { item: Morning }): ReactElement {
  return (
    <Section>
      <MorningRow morning={item} />
    </Section>
  );
}

export function MorningHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState<string>();
  const query = useHistoryQuery(
    useCallback((services) => loadHistoryPage(services, month), [month]),
  );
  const page = query.data;

  return (
    <Screen title={t("mornings.all")}>
      <FlatList
        data={page?.mornings}
        renderItem={renderMorning}
        initialNumToRender={6}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          page ? <MonthSummary page={page} onSelectMonth={setMonth} /> : undefined
        }
        ListEmptyComponent={
          page ? (
            <EmptyState subject="mornings" message={t("mornings.empty")} />
          ) : (
            <QueryStatus query={query} />
          )
        }
      />
    </Screen>
  );
}
