import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { PIECE_IDS } from "../../../models/artIds";
import { Clip } from "../drawing/Clip";
import { getPolarPoint, getRectPath, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { AQUA, GOLD, TEAL, WINE, WOOD } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { getLeafPath, getRaysPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Glow } from "../shapes/Glow";
import { type Niche, PIECE_NICHES, TOKEN_SHELVES, TOKEN_SPACING } from "./cabinetLayout";

const LINING_COLORS = ["#052A31", TEAL.shade];
const CLOCK_NICHE_PATH = "M114 192V102a66 62 0 0 1 132 0v90z";
const TOKEN_BAYS_PATH = "M22 201h316v92H22zM22 300h84v92H22zM254 300h84v92h-84z";

function getNichePath({ base: [x, y], width, height }: Niche): string {
  const half = width / 2;
  const rise = width / 4;
  return `M${x - half} ${y}v${rise - height}q0 ${-rise} ${half} ${-rise}t${half} ${rise}V${y}z`;
}

/** The empty cabinet: carved wood around teal niches and shelves. */
export function CabinetBody(): ReactElement {
  return (
    <>
      <Path d="M24 408h34l-7 16H29zM302 408h34l-5 16h-22z" fill={WOOD.shade} />
      <GradientPath
        d="M10 404V34h92c30 0 38-26 78-26s48 26 78 26h92v370z"
        colors={[WOOD.base, WOOD.shade]}
      />
      <Path d="M10 38h4v364h-4z" fill={WOOD.light} fillOpacity={0.6} />
      <Path d="M345 38h5v364h-5z" fill={WOOD.deep} fillOpacity={0.45} />
      {[WOOD.shade, WOOD.light].map((color, index) => (
        <Stroke
          key={color}
          d={`M7 ${35 - index * 4}h95c30 0 38-26 78-26s48 26 78 26h95`}
          color={color}
          width={8}
        />
      ))}
      <Path
        d={`M172 33a8 8 0 0 1 16 0z${repeatPath(7, (index) => getLeafPath(getPolarPoint([180, 32], 10, index * 28 - 84), 8 + 2 * Math.abs(index - 3), index * 28 - 84, 26))}`}
        fill={GOLD.base}
      />

      <GradientPath d={CLOCK_NICHE_PATH} colors={LINING_COLORS} />
      <Clip d={CLOCK_NICHE_PATH}>
        <Path d={getRaysPath([180, 134], 120, 18)} fill={AQUA.base} fillOpacity={0.08} />
      </Clip>
      <Glow center={[180, 126]} radius={66} color={GOLD.light} opacity={0.45} />
      <Stroke d={CLOCK_NICHE_PATH} color={GOLD.shade} width={2} />
      <CylinderPath d="M130 182h100l6 10H124z" ramp={WINE} />
      {PIECE_IDS.map((pieceId) => (
        <GradientPath
          key={pieceId}
          d={getNichePath(PIECE_NICHES[pieceId])}
          colors={LINING_COLORS}
        />
      ))}

      <Path d={TOKEN_BAYS_PATH} fill={TEAL.deep} />
      <Path
        d={TOKEN_SHELVES.map(({ x, y, slotCount }) =>
          getRectPath([x - 3, y], slotCount * TOKEN_SPACING + 6, 3),
        ).join("")}
        fill={WOOD.base}
      />
      <Path
        d="M20 116h88v3H20zM252 116h88v3h-88zM8 192h344v4H8zM20 392h320v3H20z"
        fill={WOOD.light}
      />
      <Rect x={3} y={401} width={354} height={10} rx={3} fill={WOOD.base} />
      <Stroke d="M6 402h348" color={WOOD.light} width={2.5} />
    </>
  );
}
