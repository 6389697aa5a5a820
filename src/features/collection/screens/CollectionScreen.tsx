import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Deferred } from "../../../components/Deferred";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { BadgeSection } from "../components/BadgeSection";
import { CabinetSection } from "../components/CabinetSection";
import { LevelCard } from "../components/LevelCard";
import { PassSection } from "../components/PassSection";
import { RecentMorningsSection } from "../components/RecentMorningsSection";

export function CollectionScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t("tabs.Collection")}>
      <ScrollContent>
        <LevelCard />
        <PassSection />
        <Deferred>
          <CabinetSection />
          <BadgeSection />
          <RecentMorningsSection />
        </Deferred>
      </ScrollContent>
    </Screen>
  );
}
