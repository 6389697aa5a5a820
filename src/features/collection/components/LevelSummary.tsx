import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { levelAtom } from "../../../atoms/progress";
import { Card } from "../../../components/layout";
import { ListRow } from "../../../components/ListRow";
import { useEquippedTitle } from "../hooks/useEquipment";
import { FramedClock } from "./FramedClock";

const RowCard = styled(Card)`
  padding: 0;
`;

/** A compact card for Home that opens the Collection tab. */
export function LevelSummary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useEquippedTitle();
  const levelText = t("collection.level", { level: useAtomValue(levelAtom) });

  return (
    <RowCard>
      <ListRow
        leading={<FramedClock size={48} />}
        title={title ?? levelText}
        description={title === null ? undefined : levelText}
        onPress={() => navigation.navigate("Tabs", { screen: "Collection" })}
      />
    </RowCard>
  );
}
