import type { ReactElement } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getArcPath, getCirclePath, getEllipsePath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { AQUA, BRONZE, CORAL, CREAM, GOLD, SKIES, TEAL, WOOD } from "../drawing/palette";
import { CylinderPath, SpherePath } from "../drawing/shading";
import { getCloudPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Glow } from "../shapes/Glow";
import { Porthole } from "./Porthole";

/** A ship's bell in full swing. */
export function AlarmPermissionArt(): ReactElement {
  return (
    <>
      <Porthole skyColors={[...SKIES.twilight, GOLD.light]}>
        <Glow center={CENTER} radius={52} color={CREAM.light} opacity={0.5} />
        <Path
          d={getCloudPath([-4, 88], 48) + getCloudPath([78, 90], 44)}
          fill={CREAM.base}
          fillOpacity={0.7}
        />
        <GradientPath d="M0 94h120v26H0z" colors={[TEAL.base, TEAL.deep]} />
        <Stroke d="M30 100h18M68 101h20M50 107h20" color={AQUA.base} width={1.2} opacity={0.7} />
        <Rect y={15} width={120} height={8} fill={WOOD.base} />
        <Rect y={21} width={120} height={3} fill={WOOD.deep} />
      </Porthole>
      <G transform="rotate(12 60 22)">
        <Stroke d={getEllipsePath([60, 26], 4, 6)} color={GOLD.shade} width={2.8} />
        <Ellipse cx={60} cy={77} rx={27} ry={5.5} fill={GOLD.deep} />
        <Stroke d="M68 82q5 8 16 9" color={CORAL.base} width={3} />
        <SpherePath d={getCirclePath([66, 81], 5.5)} ramp={BRONZE} />
        <CylinderPath
          d="M33 77c0-6 9-7 10-27 0-25 34-25 34 0 1 20 10 21 10 27q-27-5-54 0z"
          ramp={GOLD}
        />
        <Stroke
          d="M39.5 67q20.5-4 41 0M44.5 46q15.5-3 31 0"
          color={GOLD.deep}
          width={1.4}
          opacity={0.6}
        />
      </G>
      <Stroke
        d={[33, 41]
          .map(
            (radius) =>
              getArcPath([55, 58], radius, -92, -58) + getArcPath([57, 58], radius, 66, 108),
          )
          .join("")}
        color={CREAM.light}
        width={2.6}
      />
    </>
  );
}
