import type { ReactNode } from "react";

import { AppText } from "../../../../components/AppText";
import { Fill, Row } from "../../../../components/layout";
import { ScenePanel } from "../../../../components/sceneSurfaces";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber";
import { useEquippedTitle } from "../../hooks/useEquipment";
import { FramedClock } from "../FramedClock";
import { LevelMeter } from "../LevelMeter";
import { LEVEL_FILL_DELAY_MS, LEVEL_FILL_DURATION_MS } from "./timeline";

export function LevelPanel({ previousXp, xp }: { previousXp: number; xp: number }): ReactNode {
  const title = useEquippedTitle();
  const animatedXp = useAnimatedNumber({
    from: previousXp,
    to: xp,
    delayMs: LEVEL_FILL_DELAY_MS,
    durationMs: LEVEL_FILL_DURATION_MS,
  });

  return (
    <ScenePanel>
      <Row $gap="md">
        <FramedClock size={64} />
        <Fill>
          {title !== null && (
            <AppText variant="titleMedium" color="onScene">
              {title}
            </AppText>
          )}
          <LevelMeter animatedXp={animatedXp} />
        </Fill>
      </Row>
    </ScenePanel>
  );
}
