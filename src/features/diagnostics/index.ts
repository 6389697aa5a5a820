import { testAlarmDueAtAtom } from "../../atoms/testAlarm";
import type { Feature } from "../Feature";
import { AlarmDiagnosticsScreen } from "./screens/AlarmDiagnosticsScreen";
import { clearStaleTestAlarm, testAlarmSource } from "./services/testAlarm";

export { ReadinessNotice } from "./components/ReadinessNotice";

export const diagnosticsFeature: Feature = {
  stackScreens: { AlarmDiagnostics: AlarmDiagnosticsScreen },
  storedAtoms: [testAlarmDueAtAtom],
  scheduleSources: [testAlarmSource],
  refresh: clearStaleTestAlarm,
};
