import { type ReactElement, type ReactNode, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import styled from "styled-components/native";

import type { Size } from "./geometry";

const Overlay = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  overflow: hidden;
  pointer-events: none;
`;

interface MeasuredOverlayProps {
  /** Also fills the frame before the first layout, when the children are not rendered yet. */
  backgroundColor?: string;
  children: (size: Size) => ReactNode;
}

/** A decorative layer that fills its parent and renders `children` once its size is known. */
export function MeasuredOverlay({ backgroundColor, children }: MeasuredOverlayProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout. The last size stays valid for its return.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <Overlay aria-hidden onLayout={updateSize} style={{ backgroundColor }}>
      {size && children(size)}
    </Overlay>
  );
}
