import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import styled from "styled-components/native";

import { displayName } from "../../../../app.json";
import { AppText } from "../../../components/AppText";
import { AppLogo } from "../../../components/art/AppLogo";
import { CenteredColumn, LeftToRight } from "../../../components/layout";
import { ListRow } from "../../../components/ListRow";
import { ModalScreen } from "../../../components/ModalScreen";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { spacing } from "../../../theme/tokens";
import notices from "../generated/notices.json";

const Header = styled(CenteredColumn)`
  padding: ${spacing.lg}px;
`;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<(typeof notices)[number] | null>(null);

  return (
    <Screen title={t("settings.credits")}>
      <FlatList
        ListHeaderComponent={
          <Header $gap="sm">
            <AppLogo size={72} />
            <AppText variant="titleLarge">{displayName}</AppText>
          </Header>
        }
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
            <LeftToRight tabIndex={0}>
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
