import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { timeZoneAtom } from "../../../atoms/system";
import { CenteredColumn } from "../../../components/layout";
import { TimeText } from "../../../components/TimeText";
import { MINUTE_MS } from "../../../core/time/units";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useNowMs } from "../../../hooks/useNowMs";
import type { WakeSession } from "../../../models/WakeRecord";
import { MIN_TALL_WINDOW_HEIGHT } from "../../../theme/tokens";
import { RingLabels } from "./RingLabels";

/** A short window needs its height for the prompt, so only its status bar shows the time. */
export function RingClock({ session }: { session: WakeSession }): ReactNode {
  const time = toLocalTime(useNowMs(MINUTE_MS), useAtomValue(timeZoneAtom));
  const { height, fontScale } = useWindowDimensions();

  return (
    <CenteredColumn>
      {height >= MIN_TALL_WINDOW_HEIGHT * fontScale && <TimeText time={time} color="onScene" />}
      <RingLabels session={session} />
    </CenteredColumn>
  );
}
