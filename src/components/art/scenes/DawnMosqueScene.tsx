import type { ReactElement } from "react";
import { Ellipse, G, Path, Rect } from "react-native-svg";

import { getStarPath, repeatPath } from "../drawing/geometry";
import { type ColorRamp, CORAL, CREAM, GOLD } from "../drawing/palette";
import { getArchPath, getBirdPath, getCloudPath, getCrescentPath } from "../drawing/silhouettes";
import { Glow } from "../shapes/Glow";
import { Mosque } from "../shapes/Mosque";
import { Palm } from "../shapes/Palm";
import { Water } from "./Water";

const STONE: ColorRamp = { light: "#B98BC0", base: "#6F529E", shade: "#4B3A82", deep: "#342A66" };
const TERRACE_COLOR = "#151339";

export function DawnMosqueScene(): ReactElement {
  return (
    <>
      <Glow center={[150, 330]} radius={170} color={GOLD.base} opacity={0.55} />
      <Glow center={[74, 218]} radius={44} color={CREAM.base} opacity={0.25} />
      <Path d={getCrescentPath([74, 218], 17)} fill={CREAM.base} />
      <Path
        d={getCloudPath([96, 274], 90) + getCloudPath([318, 232], 96)}
        fill={CORAL.light}
        fillOpacity={0.45}
      />
      <Path
        d={getBirdPath([160, 232], 13) + getBirdPath([178, 244], 9) + getBirdPath([142, 246], 8)}
        fill={STONE.deep}
      />
      <Water colors={["#E08A80", "#7A5496", "#3B3779", "#252860", "#1A1C4A"]}>
        <Path d="M0 330v-22q60-18 130 0t260-14v36z" fill="#C9788F" />
        <Path
          d="M0 330v-16h22v-6h20v10h14v-8h6a10 10 0 0 1 20 0h6v10h18v-8h10v-20l3-8 3 8v20h14v6h16v-5a8 8 0 0 1 16 0v7h20v-8h202v18z"
          fill="#8F5C94"
        />
        <G transform="translate(286 325) scale(1.06)">
          <Mosque ramp={STONE} windowColor={GOLD.base} />
        </G>
        <Path d="M168 330l8-6h214v6z" fill={STONE.deep} />
      </Water>
      <Palm color={STONE.deep} transform="translate(192 326) scale(-.42 .42)" />
      <Palm color={STONE.deep} transform="translate(376 326) scale(.46)" />

      {/* Dhow */}
      <Path d="M108 414q8-36 44-58-8 30-2 58z" fill="#D995A0" />
      <Path d="M96 416h58l12-5q-5 16-18 17h-38q-10-3-14-12z" fill={STONE.deep} />
      <Ellipse cx={130} cy={431} rx={36} ry={2.5} fill={STONE.deep} fillOpacity={0.4} />

      {/* Terrace */}
      <Palm color="#211E52" transform="translate(362 740) scale(-1.3 1.5)" />
      <Palm color={TERRACE_COLOR} transform="translate(10 740) scale(1.9 2.1)" />
      <Path
        d={`M0 700h390v144H0z${repeatPath(10, (index) => getArchPath([19.5 + index * 39, 764], 25, 50))}`}
        fillRule="evenodd"
        fill={TERRACE_COLOR}
      />
      <Rect y={694} width={390} height={8} fill={STONE.deep} />
      <Path
        d={repeatPath(10, (index) => getStarPath([19.5 + index * 39, 802], 16, 12, 8))}
        fill={STONE.deep}
        fillOpacity={0.55}
      />
      <Glow center={[312, 672]} radius={52} color={CORAL.base} opacity={0.5} />
      <Path d="M300 694l3-6-5-30 5-4q0-8 9-14 9 6 9 14l5 4-5 30 3 6z" fill={TERRACE_COLOR} />
      <Path d={getArchPath([312, 686], 13, 27)} fill={GOLD.shade} />
    </>
  );
}
