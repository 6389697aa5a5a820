import { useAtomValue } from "jotai";

import { prayerLogAtom } from "../../../atoms/prayer";
import { useRunAction } from "../../../hooks/useRunAction";
import type { PrayerName } from "../../../models/PrayerConfig";
import { getDonePrayers, toggleLoggedPrayer } from "../services/prayerLog";

interface DailyPrayerLog {
  donePrayers: PrayerName[];
  togglePrayer: (name: PrayerName) => void;
}

export function usePrayerLog(date: string): DailyPrayerLog {
  const runAction = useRunAction();

  return {
    donePrayers: getDonePrayers(useAtomValue(prayerLogAtom), date),
    togglePrayer: (name) =>
      runAction((services) =>
        prayerLogAtom.update(services, (log) => toggleLoggedPrayer(log, date, name)),
      ),
  };
}
