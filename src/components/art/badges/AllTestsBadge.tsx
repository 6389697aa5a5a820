import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import {
  getPolarPolygonPath,
  getRadialLinePath,
  getRegularPolygonPath,
  repeatPath,
} from "../drawing/geometry";
import { BLUE, CREAM, GOLD, GREEN, PLUM, SILVER, SKIES, TEAL, WINE } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";
import { Medal } from "./Medal";

const TEST_COLORS = [TEAL.base, BLUE.shade, PLUM.shade, WINE.base, GREEN.shade];

/** A lit bulb over one color for each test. */
export function AllTestsBadge(): ReactElement {
  return (
    <Medal
      outline={getRegularPolygonPath(CENTER, 57, 5)}
      metal={SILVER}
      ribbon={WINE}
      enamelColors={SKIES.harbor}
      digits={[5]}
    >
      {TEST_COLORS.map((color, index) => (
        <Path
          key={color}
          d={getPolarPolygonPath(CENTER, [
            [0, 0],
            [57, index * 72],
            [57, index * 72 + 72],
          ])}
          fill={color}
        />
      ))}
      <Stroke
        d={repeatPath(7, (index) => getRadialLinePath([60, 54], 24, 28, index * 36 - 108))}
        color={GOLD.light}
        width={2.6}
      />
      <SpherePath d="M52 77c0-9-11-11-11-23a19 19 0 0 1 38 0c0 12-11 14-11 23z" ramp={GOLD} />
      <Stroke d="M52 55l6 6 10-12" color={CREAM.light} width={4.4} />
      <CylinderPath d="M51 77h18v7l-6 5h-6l-6-5z" ramp={SILVER} />
    </Medal>
  );
}
