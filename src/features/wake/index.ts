import type { Feature } from "../Feature";

export { hasPendingWakeAtom } from "../../atoms/wake";
export { PendingProofNotice } from "./components/PendingProofNotice";

export const wakeFeature: Feature = {};
