import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import styled from "styled-components/native";

import { timeZoneAtom } from "../../../atoms/system";
import { CenteredColumn } from "../../../components/layout";
import { TimeText } from "../../../components/TimeText";
import { MINUTE_MS } from "../../../core/time/units";
import { toLocalTime } from "../../../core/time/zonedTime";
import { useNowMs } from "../../../hooks/useNowMs";
import type { WakeSession } from "../../../models/WakeRecord";
import { spacing } from "../../../theme/tokens";
import { RingLabels } from "./RingLabels";

const Container = styled(CenteredColumn)`
  margin-top: ${spacing.sm}px;
`;

export function RingClock({ session }: { session: WakeSession }): ReactNode {
  const time = toLocalTime(useNowMs(MINUTE_MS), useAtomValue(timeZoneAtom));

  return (
    <Container>
      <TimeText time={time} color="onScene" />
      <RingLabels session={session} />
    </Container>
  );
}
