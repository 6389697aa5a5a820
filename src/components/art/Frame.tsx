import { memo, type ReactElement, type ReactNode } from "react";
import styled from "styled-components/native";

import type { FrameId } from "../../models/artIds";
import { Artboard } from "./drawing/Artboard";
import { CrystalFrame } from "./frames/CrystalFrame";
import { LaurelFrame } from "./frames/LaurelFrame";
import { MosaicFrame } from "./frames/MosaicFrame";
import { RopeFrame } from "./frames/RopeFrame";
import { SunburstFrame } from "./frames/SunburstFrame";

/** The diameter of a frame's child, as a fraction of the frame's `size`. */
export const FRAME_INNER_RATIO = 0.76;

const DRAWINGS: Record<FrameId, ReactElement> = {
  rope: <RopeFrame />,
  laurel: <LaurelFrame />,
  mosaic: <MosaicFrame />,
  sunburst: <SunburstFrame />,
  crystal: <CrystalFrame />,
};

const Container = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
`;

const RingLayer = styled.View`
  position: absolute;
  pointer-events: none;
`;

interface FrameProps {
  frameId: FrameId;
  size: number;
  children?: ReactNode;
}

/** A ring around a round child of `size * FRAME_INNER_RATIO`. Screen readers reach the child. */
export const Frame = memo(function Frame({ frameId, size, children }: FrameProps): ReactElement {
  return (
    <Container $size={size}>
      {children}
      <RingLayer>
        <Artboard size={size}>{DRAWINGS[frameId]}</Artboard>
      </RingLayer>
    </Container>
  );
});
