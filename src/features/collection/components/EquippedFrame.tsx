import type { ReactNode } from "react";

import { Frame, FRAME_INNER_RATIO } from "../../../components/art/Frame";
import type { FrameId } from "../../../models/artIds";
import { useEquipment } from "../hooks/useEquipment";

export interface EquippedFrameProps {
  size: number;
  /** Replaces the equipped frame. */
  previewFrameId?: FrameId;
  /** Renders the round content. Without a frame, `innerSize` is `size`. */
  children: (innerSize: number) => ReactNode;
}

export function EquippedFrame({ size, previewFrameId, children }: EquippedFrameProps): ReactNode {
  const { frame } = useEquipment();
  const frameId = previewFrameId ?? frame;
  if (frameId === null) return children(size);

  return (
    <Frame frameId={frameId} size={size}>
      {children(size * FRAME_INNER_RATIO)}
    </Frame>
  );
}
