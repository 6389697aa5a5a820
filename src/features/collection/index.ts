import { progressAtom } from "../../atoms/progress";
import type { Feature } from "../Feature";
import { CollectionScreen } from "./screens/CollectionScreen";
import { MorningHistoryScreen } from "./screens/MorningHistoryScreen";
import { StarterPassScreen } from "./screens/StarterPassScreen";
import { recoverProgress } from "./services/recoverProgress";

export { CallBackdrop } from "./components/CallBackdrop";
export { EquippedFrame } from "./components/EquippedFrame";
export { LevelSummary } from "./components/LevelSummary";
export { SceneRow } from "./components/SceneRow";
export { useEquippedTitle } from "./hooks/useEquipment";
export { MorningResult } from "./screens/MorningResult";
export { listRecentMornings } from "./services/morningHistory";
export { saveMorning } from "./services/saveMorning";

export const collectionFeature: Feature = {
  tabScreens: { Collection: CollectionScreen },
  stackScreens: { StarterPass: StarterPassScreen, MorningHistory: MorningHistoryScreen },
  storedAtoms: [progressAtom],
  // Not awaited: recovery reads the whole history, which must not delay a ring.
  start: async (services) => void recoverProgress(services),
};
