import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Column } from "../../../components/layout";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { BedsideClockLink } from "../components/overview/BedsideClockLink";
import { EventsLink } from "../components/overview/EventsLink";
import { HabitsLink } from "../components/overview/HabitsLink";
import { StopwatchLink } from "../components/overview/StopwatchLink";
import { TimersLink } from "../components/overview/TimersLink";

export function ToolsOverviewScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t("tabs.Tools")}>
      <ScrollContent>
        <Column $gap="md">
          <BedsideClockLink />
          <TimersLink />
          <StopwatchLink />
          <EventsLink />
          <HabitsLink />
        </Column>
      </ScrollContent>
    </Screen>
  );
}
