import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { Deferred } from "../../Deferred";
import type { Point } from "./geometry";

export const ARTBOARD_SIZE = 120;
export const CENTER: Point = [ARTBOARD_SIZE / 2, ARTBOARD_SIZE / 2];

interface ArtboardProps {
  size: number;
  children: ReactNode;
}

/** A decorative square of `size` dp whose children draw in `ARTBOARD_SIZE` units. */
export function Artboard({ size, children }: ArtboardProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${ARTBOARD_SIZE} ${ARTBOARD_SIZE}`}>
        <Deferred>{children}</Deferred>
      </Svg>
    </View>
  );
}
