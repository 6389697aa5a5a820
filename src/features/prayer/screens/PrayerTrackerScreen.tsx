import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import type { PrayerConfig } from "../../../models/PrayerConfig";
import { DayChecklist } from "../components/tracker/DayChecklist";
import { TrackerGrid } from "../components/tracker/TrackerGrid";
import { useLocationClock } from "../hooks/useLocationClock";

export function PrayerTrackerScreen({ config }: { config: PrayerConfig }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocationClock(config);
  const [pressedDate, setPressedDate] = useState<string | null>(null);
  const selectedDate = pressedDate ?? today;

  return (
    <Screen
      title={t("prayerTracker.title")}
      footer={<DayChecklist date={selectedDate} today={today} />}
    >
      <ScrollContent>
        <TrackerGrid today={today} selectedDate={selectedDate} onSelect={setPressedDate} />
      </ScrollContent>
    </Screen>
  );
}
