import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import styled from "styled-components/native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Scene } from "../../../components/art/Scene";
import { Card, Column } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { spacing } from "../../../theme/tokens";

const SetupCard = styled(Card)`
  flex-grow: 1;
  padding: 0;
  overflow: hidden;
`;

const Illustration = styled.View`
  flex-grow: 1;
  min-height: 180px;
`;

const Content = styled(Column)`
  gap: ${spacing.lg}px;
  padding: ${spacing.xxl}px ${spacing.lg}px;
`;

export function PrayerSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t("tabs.Prayer")}>
      <ScrollContent>
        <SetupCard>
          <Illustration>
            <Scene sceneId="dawnMosque" />
          </Illustration>
          <Content>
            <AppText role="heading" variant="headlineSmall" isCentered>
              {t("prayer.setupTitle")}
            </AppText>
            <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
              {t("prayer.setupMessage")}
            </AppText>
            <AppButton
              icon="map-marker-outline"
              label={t("prayerLocation.choose")}
              onPress={() => navigation.navigate("PrayerLocation")}
            />
            <AppText variant="bodySmall" color="onSurfaceVariant" isCentered>
              {t("prayerLocation.privacy")}
            </AppText>
          </Content>
        </SetupCard>
      </ScrollContent>
    </Screen>
  );
}
