import type { ReactElement, ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { Clip } from "../drawing/Clip";
import { getCirclePath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { type ColorRamp, CREAM } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";

/** Strokes in a box of 8 by 12 units. They are drawn so that no font or text size changes them. */
const DIGIT_PATHS = {
  0: "M0 4a4 4 0 0 1 8 0v4a4 4 0 0 1-8 0z",
  1: "M1.5 2L5 0v12",
  3: "M.5 0H7L3.5 4.6c6 0 5 10-3 6.6",
  5: "M7 0H1.5L1 5c8.5-2 8.5 9.5-.5 6.5",
  6: "M5.5 0L.8 6.2a3.8 3.8 0 1 0 1-1.1",
  7: "M0 0h8L3 12",
};
const DIGIT_ADVANCE = 12;

interface MedalProps {
  /** The outline of the medal, which reaches about 56 units from the center. */
  outline: string;
  metal: ColorRamp;
  ribbon: ColorRamp;
  enamelColors: string[];
  /** The milestone that the ribbon shows. */
  digits: (keyof typeof DIGIT_PATHS)[];
  children: ReactNode;
}

const ENAMEL_PATH = getCirclePath(CENTER, 41);

/** An enamel picture set in metal, with a numbered ribbon across its foot. */
export function Medal({
  outline,
  metal,
  ribbon,
  enamelColors,
  digits,
  children,
}: MedalProps): ReactElement {
  const firstDigitX = 62 - (digits.length * DIGIT_ADVANCE) / 2;
  return (
    <>
      <Stroke d={outline} color={metal.shade} width={5} />
      <GradientPath d={outline} colors={[metal.light, metal.base, metal.shade]} />
      <GradientPath d={ENAMEL_PATH} colors={enamelColors} />
      <Clip d={ENAMEL_PATH}>{children}</Clip>
      <Stroke d={ENAMEL_PATH} color={metal.deep} width={2.2} />
      <Path d="M12 99h26v19H12l7-9.5zM108 99H82v19h26l-7-9.5z" fill={ribbon.shade} />
      <Path d="M29 113h9v5zM91 113h-9v5z" fill={ribbon.deep} />
      <Rect x={29} y={91} width={62} height={22} rx={2} fill={ribbon.base} />
      {digits.map((digit, index) => (
        <G key={index} transform={`translate(${firstDigitX + index * DIGIT_ADVANCE} 96)`}>
          <Stroke d={DIGIT_PATHS[digit]} color={CREAM.light} width={2.8} />
        </G>
      ))}
    </>
  );
}
