import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { Column } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import type { Morning } from "../../../models/Morning";
import { spacing } from "../../../theme/tokens";
import { MonthPager } from "../components/mornings/MonthPager";
import { MorningRow } from "../components/mornings/MorningRow";
import { QueryStatus } from "../components/mornings/QueryStatus";
import { WakeTimeChart } from "../components/mornings/WakeTimeChart";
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
          page?.month ? (
            <Column $gap="sm">
              <MonthPager page={page} onSelect={setMonth} />
              {page.mornings.some(({ gaveUp }) => !gaveUp) && (
                <Section>
                  <WakeTimeChart mornings={page.mornings} />
                </Section>
              )}
            </Column>
          ) : undefined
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
