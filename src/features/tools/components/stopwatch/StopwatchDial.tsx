import type { ReactNode } from "react";

import { TabularText } from "../../../../components/AppText";
import { MINUTE_MS, SECOND_MS } from "../../../../core/time/units";
import { useFormatter } from "../../../../hooks/useFormatter";
import type { Stopwatch } from "../../../../models/Stopwatch";
import { useElapsedMs } from "../../hooks/useElapsedMs";
import { formatWithHundredths } from "../../services/toolTexts";
import { FittedDigits } from "../FittedDigits";
import { ProgressRing } from "../ProgressRing";

const DIAL_SIZE = 256;
/** In steps of three hundredths, the last digit takes every value. */
const DIGITS_INTERVAL_MS = 30;

function StopwatchDigits({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const formatter = useFormatter();
  const elapsedMs = useElapsedMs(stopwatch, DIGITS_INTERVAL_MS);
  const lastSplitMs = stopwatch.splitsMs.at(-1);

  return (
    <>
      <FittedDigits variant="displayLarge" fittingLength={6}>
        {formatWithHundredths(formatter, elapsedMs)}
      </FittedDigits>
      {lastSplitMs !== undefined && (
        <TabularText
          variant="titleLarge"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {formatWithHundredths(formatter, elapsedMs - lastSplitMs)}
        </TabularText>
      )}
    </>
  );
}

/** The total and the current lap, inside a ring that fills once a minute. */
export function StopwatchDial({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const fraction = (useElapsedMs(stopwatch, SECOND_MS) % MINUTE_MS) / MINUTE_MS;

  return (
    <ProgressRing size={DIAL_SIZE} fraction={fraction} isRunning={stopwatch.runningSince !== null}>
      <StopwatchDigits stopwatch={stopwatch} />
    </ProgressRing>
  );
}
