import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { type Point, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { CORAL, CREAM, GOLD, PLUM, TEAL, WINE, WOOD } from "../drawing/palette";
import { getCloudPath, getLeafPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Sun } from "../shapes/Sun";

const ENVELOPE_PATH =
  "M0-40c22 0 36 16 36 34C36 14 16 30 8 42H-8C-16 30-36 14-36-6c0-18 14-34 36-34z";

interface BalloonProps {
  transform: string;
  color: string;
  stripeColor: string;
}

function Balloon({ transform, color, stripeColor }: BalloonProps): ReactElement {
  return (
    <G transform={transform}>
      {[1, 0.78, 0.5, 0.18].map((widthRatio, index) => (
        <Path
          key={widthRatio}
          d={ENVELOPE_PATH}
          transform={`scale(${widthRatio} 1)`}
          fill={index % 2 === 0 ? color : stripeColor}
        />
      ))}
      <Path
        d="M0-40c22 0 36 16 36 34C36 14 16 30 8 42H0C18 14 34-22 0-40z"
        fill={PLUM.deep}
        fillOpacity={0.28}
      />
      <Stroke d="M-7 43l3 10M7 43L4 53" color={WOOD.deep} width={0.9} />
      <Path d="M-9 40H9l-2 4H-7zM-6 52H6l-1 8H-5z" fill={WOOD.deep} />
      <Path d={getLeafPath([0, 52], 9, 0)} fill={GOLD.shade} />
    </G>
  );
}

/** A row of cypresses that shrink as they recede by `step`. */
function getCypressRowPath([x, y]: Point, step: Point, height: number): string {
  return repeatPath(4, (index) =>
    getLeafPath([x + index * step[0], y + index * step[1]], height * (1 - index * 0.16), 0, 28),
  );
}

export function BalloonValleyScene(): ReactElement {
  return (
    <>
      <Sun center={[150, 306]} radius={26} />
      <Path
        d={getCloudPath([-16, 290], 110) + getCloudPath([196, 276], 84)}
        fill={CREAM.base}
        fillOpacity={0.4}
      />
      <GradientPath
        d="M0 306l20-10h50l16 16 50 6 60-4 18-14h56l14 12 40-4 14-12h52v110H0z"
        colors={["#B9799B", "#CC8088"]}
      />
      <GradientPath
        d="M0 340q70-22 160 4t230-10v510H0z"
        colors={["#8C6AA0", "#3F6F8C", "#1F5568", "#123C52"]}
      />
      <GradientPath
        d="M204 351c-40 14 34 26-4 44-20 10-60 10-90 20v429h190V410c-40-4-70-4-62-20 10-22-50-26-28-39z"
        colors={["#F0B0A0", "#6A86BA", "#35609A", "#22447A"]}
      />

      {/* Hills, from far to near */}
      <GradientPath
        d="M390 362q-90 0-160 62 20 10 34 14-40 10 0 50h126z"
        colors={["#4F7F8F", "#3A6585"]}
      />
      <GradientPath
        d="M0 366q110 0 186 52c-30 20-60 30-44 60s-10 50-10 90H0z"
        colors={["#5F8A8C", "#366482"]}
      />
      <Path
        d={getCypressRowPath([24, 374], [12, 1], 40) + getCypressRowPath([370, 370], [-11, 2], 32)}
        fill="#2B4A6E"
      />
      <GradientPath
        d="M390 440q-110 0-178 76c10 50 70 80 62 130s0 60 0 80h116z"
        colors={["#3F8578", "#1B5060"]}
      />
      <Stroke
        d={repeatPath(
          6,
          (index) => `M390 ${470 + index * 20}q-80 0 ${index * 8 - 150} ${48 - index * 5}`,
        )}
        color="#174858"
        width={5}
        opacity={0.55}
      />
      <Path d="M306 458v-20l11-10 11 10h20v16z" fill="#D99A86" />
      <Path
        d="M302 440l15-15h24l11 15h-23l-12-11-11 11zM314 444h6v9h-6zM334 444h6v6h-6z"
        fill={WINE.shade}
      />
      <Path d={getCypressRowPath([386, 452], [-10, 1], 62)} fill="#143E50" />
      <GradientPath d="M0 510q120 6 190 96c0 50-70 80-50 150H0z" colors={["#2C7468", "#103C4C"]} />
      <Stroke
        d={repeatPath(
          6,
          (index) => `M0 ${544 + index * 28}q90 4 ${160 - index * 11} ${66 - index * 7}`,
        )}
        color="#0F3846"
        width={7}
        opacity={0.55}
      />
      <Path d={getCypressRowPath([16, 528], [24, 4], 104)} fill="#0E3344" />
      <GradientPath
        d="M390 670q-130 10-200 90-90-30-190-30v114h390z"
        colors={["#17504F", "#0A2434"]}
      />
      <Path d={getCypressRowPath([374, 698], [-32, 7], 150)} fill="#0A2434" />

      <Balloon
        transform="translate(312 236) scale(1.05)"
        color={CORAL.base}
        stripeColor={CREAM.base}
      />
      <Balloon transform="translate(66 232) scale(.72)" color={TEAL.base} stripeColor={GOLD.base} />
      <Balloon
        transform="translate(222 218) scale(.34)"
        color={PLUM.shade}
        stripeColor={CORAL.light}
      />
      <Balloon
        transform="translate(120 268) scale(.24)"
        color={WINE.base}
        stripeColor={CORAL.light}
      />
      <Balloon
        transform="translate(120 412) scale(.62)"
        color={WINE.base}
        stripeColor={CORAL.base}
      />
    </>
  );
}
