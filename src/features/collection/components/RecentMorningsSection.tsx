import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { ListRow } from "../../../components/ListRow";
import { Section } from "../../../components/Section";
import type { Morning } from "../../../models/Morning";
import { useHistoryQuery } from "../hooks/useHistoryQuery";
import { type HistoryServices, listRecentMornings } from "../services/morningHistory";
import { MorningRow } from "./mornings/MorningRow";
import { QueryStatus } from "./mornings/QueryStatus";
import { LABELED_BAR_COUNT, WakeTimeChart } from "./mornings/WakeTimeChart";

const ROW_COUNT = 3;

function loadChartedMornings(services: HistoryServices): Promise<Morning[]> {
  return listRecentMornings(services, LABELED_BAR_COUNT);
}

export function RecentMorningsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useHistoryQuery(loadChartedMornings);
  const mornings = query.data;

  if (mornings === null) return <QueryStatus query={query} />;
  return (
    <Section title={t("mornings.recent")}>
      {mornings.length === 0 ? (
        <EmptyState subject="mornings" message={t("mornings.empty")} />
      ) : (
        <>
          <WakeTimeChart mornings={mornings} />
          {mornings.slice(0, ROW_COUNT).map((morning) => (
            <MorningRow key={morning.id} morning={morning} />
          ))}
          <ListRow
            title={t("mornings.all")}
            onPress={() => navigation.navigate("MorningHistory")}
          />
        </>
      )}
    </Section>
  );
}
