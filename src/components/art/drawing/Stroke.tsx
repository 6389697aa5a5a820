import type { ReactElement } from "react";
import { Path } from "react-native-svg";

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  opacity?: number;
}

/** An unfilled path with round caps and joins. */
export function Stroke({ d, color, width, opacity = 1 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
