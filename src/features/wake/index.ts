import { atom } from "jotai";

import {
  mathSkillAtom,
  pendingProofsAtom,
  shownSessionAtom,
  wakeRecordAtom,
} from "../../atoms/wake";
import { planProof } from "../../core/wake/planProof";
import type { Feature } from "../Feature";
import { PracticeCallScreen } from "./screens/PracticeCallScreen";
import { WakeScreen } from "./screens/WakeScreen";
import { createWakeServices } from "./services/createWakeServices";
import { refreshWakeRecord } from "./services/session/refreshWakeRecord";
import { startWakeRunner } from "./services/session/startWakeRunner";

export { hasPendingWakeAtom } from "../../atoms/wake";
export { PendingProofNotice } from "./components/PendingProofNotice";
export { ScreenPulse } from "./components/ScreenPulse";

const isOverlayVisibleAtom = atom((get) => {
  const session = get(shownSessionAtom);
  return session !== null && session.kind !== "practice";
});

export const wakeFeature: Feature = {
  stackScreens: { PracticeCall: PracticeCallScreen },
  overlay: { isVisibleAtom: isOverlayVisibleAtom, Component: WakeScreen },
  storedAtoms: [wakeRecordAtom, mathSkillAtom],
  scheduleSources: [
    {
      name: "proof",
      inputs: [wakeRecordAtom],
      plan: (get, context) => get(pendingProofsAtom).map((proof) => planProof(proof, context)),
    },
  ],
  refresh: refreshWakeRecord,
  start: (services) => startWakeRunner(createWakeServices(services)),
};
