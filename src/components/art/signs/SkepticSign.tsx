import type { ReactElement } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";

import { getCirclePath, repeatPath } from "../drawing/geometry";
import { CREAM, GOLD, INK, PLUM, TEAL, WHITE, WINE, WOOD } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";
import { Bust, SKIN_TONES } from "./Bust";

/** One raised eyebrow, a turtleneck and a coffee, in front of window blinds. */
export function SkepticSign(): ReactElement {
  return (
    <>
      <Rect width={120} height={120} fill={PLUM.base} />
      <Path
        d={repeatPath(9, (index) => `M0 ${index * 13 - 6}l120 22v6L0 ${index * 13}z`)}
        fill={PLUM.light}
        fillOpacity={0.4}
      />
      <Bust skin={SKIN_TONES.fair} jacket={GOLD} headShape="oval">
        <Path d="M46 89h28v14H46z" fill={GOLD.base} />
        <Rect x={47} y={78} width={26} height={17} rx={5} fill={GOLD.shade} />
        <Stroke
          d={repeatPath(5, (index) => `M${51 + index * 4.5} 84v8`)}
          color={GOLD.deep}
          width={1}
          opacity={0.6}
        />
      </Bust>
      <Path
        d="M39 57c-7-16-3-30 9-33 5-7 17-9 25-4l8-3-2 7c8 6 7 20 2 33l-3-19c-9 0-17-1-23-5-3 5-8 8-13 9z"
        fill={WOOD.deep}
      />
      <Path d="M42 34c3-7 8-7 10-7 5-6 12-7 18-5-7 1-12 4-15 8-5 0-9 1-13 4z" fill={WOOD.shade} />
      <Path d="M45 55.5h11a5.5 4.6 0 0 1-11 0zM64 54.5h11a5.5 5.4 0 0 1-11 0z" fill={WHITE} />
      <Path d="M49.5 55.5h5.4a2.7 3 0 0 1-5.4 0zM68.5 54.5h5.4a2.7 3.4 0 0 1-5.4 0z" fill={INK} />
      <Stroke d="M45 55.5h11M64 54.5h11" color={INK} width={1.3} />
      <Stroke
        d={`${getCirclePath([50, 56.5], 8.2)}${getCirclePath([70, 56.5], 8.2)}M58.2 55.5h3.6`}
        color={INK}
        width={1.7}
      />
      <Stroke d="M45 46.5l11 1M64 44q6-7 12-1" color={WOOD.deep} width={2.8} />
      <Stroke d="M53 74.5q7-.5 14-3" color={WINE.shade} width={1.9} />
      <G transform="translate(5 2)">
        <Path d="M12 94l13 2 2 20H8z" fill={GOLD.shade} />
        <Stroke d="M42 85c8-1 8 12 0 11" color={TEAL.shade} width={3} />
        <CylinderPath d="M23 81h20v16q0 6-6 6h-8q-6 0-6-6z" ramp={TEAL} />
        <Ellipse cx={21} cy={93} rx={5} ry={7.5} fill={SKIN_TONES.fair.shade} />
        <Stroke d="M21 88h9M21 92.4h11M21 96.8h9" color={SKIN_TONES.fair.base} width={4} />
        <Stroke
          d="M28 77c-4-5 3-7-1-13M34 77c-2-3 1-4 0-7"
          color={CREAM.base}
          width={1.8}
          opacity={0.85}
        />
      </G>
    </>
  );
}
