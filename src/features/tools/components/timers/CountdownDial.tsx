import type { ReactNode } from "react";

import { SECOND_MS } from "../../../../core/time/units";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { Timer } from "../../../../models/Timer";
import { useRemainingMs } from "../../hooks/useElapsedMs";
import { formatCountdown } from "../../services/toolTexts";
import { FittedDigits } from "../FittedDigits";
import { ProgressRing } from "../ProgressRing";

const DIAL_SIZE = 140;

export function CountdownDial({ timer }: { timer: Timer }): ReactNode {
  const formatter = useFormatter();
  const remainingMs = useRemainingMs(timer, SECOND_MS);

  return (
    <ProgressRing
      size={DIAL_SIZE}
      fraction={remainingMs / timer.targetMs}
      isRunning={timer.runningSince !== null}
    >
      <FittedDigits variant="displaySmall" fittingLength={5}>
        {formatCountdown(formatter, remainingMs)}
      </FittedDigits>
    </ProgressRing>
  );
}
