import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { PrivacySummary } from "../components/PrivacySummary";

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t("privacy.title")}>
      <ScrollContent>
        <PrivacySummary />
      </ScrollContent>
    </Screen>
  );
}
