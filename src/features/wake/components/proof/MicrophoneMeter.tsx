import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import styled from "styled-components/native";

import { microphoneLevelAtom } from "../../../../atoms/wake";
import { Row } from "../../../../components/layout";
import { radius, touchTarget } from "../../../../theme/tokens";

const BAR_COUNT = 20;
const MIN_BAR_HEIGHT = 12;
const BAR_HEIGHT_STEP = 1.5;

const activeBarCountAtom = atom((get) => Math.round(get(microphoneLevelAtom) * BAR_COUNT));

// As tall as the Listen button that it replaces, so that the number pad does not move.
const Meter = styled(Row)`
  height: ${touchTarget.ringing}px;
`;

const Bar = styled.View<{ $height: number; $isActive: boolean }>`
  flex: 1;
  height: ${({ $height }) => $height}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? "primary" : "onSurfaceDisabled"]};
`;

export function MicrophoneMeter(): ReactNode {
  const activeBarCount = useAtomValue(activeBarCountAtom);

  return (
    <Meter aria-hidden $gap="sm">
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <Bar
          key={index}
          $height={MIN_BAR_HEIGHT + index * BAR_HEIGHT_STEP}
          $isActive={index < activeBarCount}
        />
      ))}
    </Meter>
  );
}
