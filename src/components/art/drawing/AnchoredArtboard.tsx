import type { ReactElement, ReactNode } from "react";
import { G } from "react-native-svg";

import { ARTBOARD_SIZE } from "./Artboard";
import type { Point } from "./geometry";

/** Pieces, clocks and other free-standing objects rest on this line of their `Artboard`. */
const BASELINE_Y = 112;

interface AnchoredArtboardProps {
  /** Where the center of the object's base goes. */
  base: Point;
  scale: number;
  children: ReactNode;
}

/** Places a free-standing object, drawn to fill an `Artboard`, inside another drawing. */
export function AnchoredArtboard({ base, scale, children }: AnchoredArtboardProps): ReactElement {
  return (
    <G
      transform={`translate(${base}) scale(${scale}) translate(${-ARTBOARD_SIZE / 2} ${-BASELINE_Y})`}
    >
      {children}
    </G>
  );
}
