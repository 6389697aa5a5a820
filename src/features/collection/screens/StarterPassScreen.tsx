import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { Screen } from "../../../components/Screen";
import { REWARDS } from "../../../core/progress/rewards";
import { spacing } from "../../../theme/tokens";
import { LevelCard } from "../components/LevelCard";
import { PassRow } from "../components/rewards/PassRow";

const CONTENT_STYLE = { padding: spacing.lg, paddingTop: spacing.xs };
const HEADER_STYLE = { marginBottom: spacing.md };

export function StarterPassScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t("collection.pass")}>
      <FlatList
        data={REWARDS}
        renderItem={({ item }) => <PassRow reward={item} />}
        initialNumToRender={8}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={<LevelCard />}
        ListHeaderComponentStyle={HEADER_STYLE}
      />
    </Screen>
  );
}
