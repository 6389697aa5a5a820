import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import styled from "styled-components/native";

import { levelAtom } from "../../../../atoms/progress";
import { AppText } from "../../../../components/AppText";
import { MAX_LEVEL } from "../../../../core/progress/levels";
import { useFormatter } from "../../../../hooks/useFormatter";
import { radius } from "../../../../theme/tokens";

interface LevelMarkerProps {
  level: number;
  direction: "row" | "column";
}

const Track = styled.View<{ $direction: LevelMarkerProps["direction"] }>`
  flex-direction: ${({ $direction }) => $direction};
  align-items: center;
  align-self: stretch;
`;

const TrackPart = styled.View<{ $isReached: boolean }>`
  background-color: ${({ theme, $isReached }) => ($isReached ? theme.colors.primary : theme.colors.outlineVariant)};
`;

const Line = styled(TrackPart)<{ $isHidden: boolean }>`
  flex-grow: 1;
  width: 3px;
  height: 3px;
  opacity: ${({ $isHidden }) => ($isHidden ? 0 : 1)};
`;

const Disc = styled(TrackPart)`
  width: 28px;
  height: 28px;
  justify-content: center;
  border-radius: ${radius.full}px;
`;

/** One level's part of the pass's track. Adjacent markers join into one line. */
export function LevelMarker({ level, direction }: LevelMarkerProps): ReactNode {
  const { localizeDigits } = useFormatter();
  const currentLevel = useAtomValue(levelAtom);
  const isReached = level <= currentLevel;

  return (
    <Track aria-hidden $direction={direction}>
      <Line $isReached={isReached} $isHidden={level === 1} />
      <Disc $isReached={isReached}>
        <AppText
          variant="labelMedium"
          color={isReached ? "onPrimary" : "onSurface"}
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {localizeDigits(String(level))}
        </AppText>
      </Disc>
      <Line $isReached={level < currentLevel} $isHidden={level === MAX_LEVEL} />
    </Track>
  );
}
