import type { ReactElement } from "react";
import { G } from "react-native-svg";

import { getArcPath, getCirclePath, type Point } from "../drawing/geometry";
import type { ColorRamp } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";
import { ClockFace } from "./ClockFace";

const DIAL_CENTER: Point = [60, 70];

interface TwinBellClockProps {
  body: ColorRamp;
  bells: ColorRamp;
}

export function TwinBellClock({ body, bells }: TwinBellClockProps): ReactElement {
  return (
    <>
      <Stroke d="M36 26c2-20 46-20 48 0" color={bells.shade} width={3.5} />
      <Stroke d="M42 98l-7 11.5M78 98l7 11.5M60 36v-9M56 26h8" color={bells.deep} width={5} />
      {[-36, 36].map((angleDeg) => (
        <G key={angleDeg} transform={`rotate(${angleDeg} 60 70)`}>
          <Stroke d="M60 36V14" color={bells.deep} width={4.5} />
          <CylinderPath d="M42 32c0-22 36-22 36 0z" ramp={bells} />
        </G>
      ))}
      <SpherePath d={getCirclePath(DIAL_CENTER, 36)} ramp={body} />
      <Stroke d={getArcPath(DIAL_CENTER, 32.2, -85, -20)} color={body.light} width={2.6} />
      <ClockFace center={DIAL_CENTER} radius={28} markColor={body.shade} />
    </>
  );
}
