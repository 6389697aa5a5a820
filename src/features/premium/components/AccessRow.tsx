import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppIcon } from "../../../components/AppIcon";
import { ListRow } from "../../../components/ListRow";
import { useAccess } from "../hooks/useAccess";
import { describeAccess } from "../services/accessTexts";

export function AccessRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<AppIcon name="crown-outline" color="tertiary" />}
      title={t("premium.title")}
      description={describeAccess(t, useAccess())}
      onPress={() => navigation.navigate("Premium")}
    />
  );
}
