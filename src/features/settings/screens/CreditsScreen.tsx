import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { AppText } from "../../../components/AppText";
import { LeftToRight } from "../../../components/layout";
import { ListRow } from "../../../components/ListRow";
import { ModalScreen } from "../../../components/ModalScreen";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import notices from "../generated/notices.json";

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<(typeof notices)[number] | null>(null);

  return (
    <Screen title={t("settings.credits")}>
      <FlatList
        data={notices}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            description={item.license}
            onPress={() => setOpenNotice(item)}
          />
        )}
      />
      {openNotice && (
        <ModalScreen title={openNotice.name} onClose={() => setOpenNotice(null)}>
          <ScrollContent>
            <LeftToRight>
              <AppText variant="bodySmall" selectable>
                {openNotice.text}
              </AppText>
            </LeftToRight>
          </ScrollContent>
        </ModalScreen>
      )}
    </Screen>
  );
}
