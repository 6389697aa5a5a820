import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { callStateAtom, sessionResultAtom, shownSessionAtom } from "../../../atoms/wake";
import { useRingVibration } from "../hooks/useRingVibration";
import { ProofScreen } from "./ProofScreen";
import { ResultScreen } from "./ResultScreen";
import { WakeCallScreen } from "./WakeCallScreen";

const hasCallAtom = atom((get) => get(callStateAtom) !== null);

/** Derives the screen from the wake state, so that no navigation can leave a ring. */
export function WakeScreen(): ReactNode {
  const session = useAtomValue(shownSessionAtom);
  const result = useAtomValue(sessionResultAtom);
  const hasCall = useAtomValue(hasCallAtom);
  useRingVibration();

  if (session === null) return null;
  if (result !== null && !hasCall) return <ResultScreen result={result} />;
  if (session.mode === "call" && session.test !== null) {
    return (
      <WakeCallScreen key={session.id} session={session} test={session.test} result={result} />
    );
  }
  return <ProofScreen key={session.id} session={session} />;
}
