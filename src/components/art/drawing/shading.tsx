import type { ReactElement } from "react";
import { Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";

import type { ColorRamp } from "./palette";
import { useSvgId } from "./useSvgId";

// Adjacent stops are 1% apart: the tones read as flat inks, and their edge is still antialiased.

interface ShadedPathProps {
  d: string;
  ramp: ColorRamp;
}

/** Fills `d` as a rounded body that is lit from the upper left. */
export function SpherePath({ d, ramp }: ShadedPathProps): ReactElement {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx="14%" cy="42%" fx="14%" fy="42%" r="100%">
          <Stop offset={0.68} stopColor={ramp.base} />
          <Stop offset={0.69} stopColor={ramp.shade} />
        </RadialGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}

/** Fills `d` as an upright glossy cylinder that is lit from the left. */
export function CylinderPath({ d, ramp }: ShadedPathProps): ReactElement {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0%" y1="0%" x2="100%" y2="0%">
          <Stop offset={0.17} stopColor={ramp.base} />
          <Stop offset={0.18} stopColor={ramp.light} />
          <Stop offset={0.31} stopColor={ramp.light} />
          <Stop offset={0.32} stopColor={ramp.base} />
          <Stop offset={0.67} stopColor={ramp.base} />
          <Stop offset={0.68} stopColor={ramp.shade} />
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}
