import { alarmListAtom } from "../../atoms/alarms";
import { prayerConfigAtom } from "../../atoms/prayer";
import { combineSubscriptions } from "../../core/platform/events";
import { planAlarms } from "../../core/scheduling/planAlarms";
import type { Feature } from "../Feature";
import { AlarmEditorScreen } from "./screens/AlarmEditorScreen";
import { HomeScreen } from "./screens/HomeScreen";
import { recordFiredOccurrences } from "./services/recordFiredOccurrences";
import { watchPrayerConfig } from "./services/watchPrayerConfig";

export { FailureNotices } from "./components/FailureNotices";
export { ProofFields } from "./components/ProofFields";
export { ScheduleFields } from "./components/ScheduleFields";
export { WakeFields } from "./components/WakeFields";
export { useNextRingMs } from "./hooks/useAlarmSummaries";
export { switchAlarms } from "./services/alarmActions";
export { describeWakeOptions, getProfileName } from "./services/alarmTexts";
export { dismissMissedOccurrences } from "./services/dismissFailures";

export const alarmsFeature: Feature = {
  tabScreens: { Alarms: HomeScreen },
  stackScreens: { AlarmEditor: AlarmEditorScreen },
  storedAtoms: [alarmListAtom],
  scheduleSources: [
    {
      name: "alarm",
      inputs: [alarmListAtom, prayerConfigAtom],
      plan: (get, context) => planAlarms(get(alarmListAtom), get(prayerConfigAtom), context),
    },
  ],
  refresh: recordFiredOccurrences,
  start: (services) =>
    combineSubscriptions([
      services.ringer.addFiredListener(() => recordFiredOccurrences(services)),
      watchPrayerConfig(services),
    ]),
};
