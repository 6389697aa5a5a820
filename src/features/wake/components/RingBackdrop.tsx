import { atom, useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";

import { userSettingsAtom } from "../../../atoms/settings";
import { sessionResultAtom } from "../../../atoms/wake";
import type { SceneId } from "../../../models/artIds";
import { CallBackdrop } from "../../collection";
import { ScreenPulse } from "./ScreenPulse";

const isPulsingAtom = atom(
  (get) => get(userSettingsAtom).strongAlerts && get(sessionResultAtom) === null,
);

export const RingBackdrop = memo(function RingBackdrop({
  backgroundId,
}: {
  backgroundId: SceneId;
}): ReactNode {
  const isPulsing = useAtomValue(isPulsingAtom);

  return (
    <>
      <CallBackdrop backgroundId={backgroundId} />
      {isPulsing && <ScreenPulse />}
    </>
  );
});
