import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";

interface HandsetProps {
  ramp: ColorRamp;
  transform: string;
}

/** A telephone receiver, 96 units wide. The origin is centered under it. */
export function Handset({ ramp, transform }: HandsetProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-47-6h26v3q0 3-3 3h-20q-3 0-3-3zM21-6h26v3q0 3-3 3H24q-3 0-3-3z" fill={ramp.deep} />
      <SpherePath
        d="M-48-5c-1-18 18-26 48-26s49 8 48 26H20q0-9-4-12-16-3-32 0-4 3-4 12z"
        ramp={ramp}
      />
      <Stroke d="M-40-15q7-10 28-11" color={ramp.light} width={2.8} />
    </G>
  );
}
