import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { ThemePicker } from "../components/ThemePicker";

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t("settings.theme")}>
      <ScrollContent>
        <ThemePicker />
      </ScrollContent>
    </Screen>
  );
}
