import type { ReactElement } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import type { Point } from "../drawing/geometry";
import { useSvgId } from "../drawing/useSvgId";

interface GlowProps {
  center: Point;
  radius: number;
  color: string;
  opacity?: number;
}

export function Glow({ center: [x, y], radius, color, opacity = 0.7 }: GlowProps): ReactElement {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="50%" r="50%">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}
