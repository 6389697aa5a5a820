import { useAtomValue } from "jotai";

import { subscriptionAtom } from "../../../atoms/premium";
import { installationAtom } from "../../../atoms/settings";
import { type Access, computeAccess } from "../../../core/premium/access";
import { MINUTE_MS } from "../../../core/time/units";
import { useNowMs } from "../../../hooks/useNowMs";

export function useAccess(): Access {
  return computeAccess(
    useAtomValue(installationAtom),
    useAtomValue(subscriptionAtom),
    useNowMs(MINUTE_MS),
  );
}
