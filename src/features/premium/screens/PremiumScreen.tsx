import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { OnboardingArt } from "../../../components/art/OnboardingArt";
import { CenteredColumn, Column } from "../../../components/layout";
import { ListRow } from "../../../components/ListRow";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { Section } from "../../../components/Section";
import { PurchaseControls } from "../components/PurchaseControls";
import { useAccess } from "../hooks/useAccess";
import { useRemainingCallCount } from "../hooks/useRemainingCallCount";
import { describeAccess } from "../services/accessTexts";

export function PremiumScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCallCount = useRemainingCallCount();
  const access = useAccess();

  return (
    <Screen title={t("premium.title")}>
      <ScrollContent>
        <CenteredColumn $gap="xs">
          <OnboardingArt subject="premium" size={128} />
          <AppText variant="headlineSmall" isCentered>
            {describeAccess(t, access)}
          </AppText>
          {access.hasPremium && (
            <AppText color="onSurfaceVariant" isCentered>
              {t("premium.callsLeft", { value: remainingCallCount })}
            </AppText>
          )}
        </CenteredColumn>
        <Section>
          <ListRow
            icon="phone-in-talk-outline"
            title={t("premium.liveCalls")}
            description={t("premium.liveCallsDescription")}
          />
          <ListRow icon="crown-outline" title={t("premium.rewards")} />
        </Section>
        <Column $gap="sm">
          <PurchaseControls />
        </Column>
        <Section>
          <ListRow
            icon="alarm-check"
            title={t("premium.freeTitle")}
            description={t("premium.free")}
          />
          <ListRow
            icon="lock-outline"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
