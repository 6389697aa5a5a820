import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { getCirclePath, getRectPath, repeatPath } from "../drawing/geometry";
import { type ColorRamp, CREAM, GOLD, INK, SILVER, WHITE, WINE } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { getSparklePath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Bust, SKIN_TONES } from "./Bust";

const TAILCOAT: ColorRamp = { light: "#46566B", base: "#263445", shade: INK, deep: INK };

/** A white moustache, a bow tie and a covered dish, in front of striped wallpaper. */
export function ButlerSign(): ReactElement {
  return (
    <>
      <Rect width={120} height={120} fill={WINE.base} />
      <Path
        d={repeatPath(8, (index) => getRectPath([index * 16 + 8, 0], 8, 120))}
        fill={WINE.light}
        fillOpacity={0.4}
      />
      <Path
        d={repeatPath(35, (index) =>
          getSparklePath([20 + (index % 7) * 16, 20 + Math.floor(index / 7) * 15], 2.4),
        )}
        fill={GOLD.base}
        fillOpacity={0.6}
      />
      <Bust skin={SKIN_TONES.tan} jacket={TAILCOAT} headShape="oval">
        <Path d="M49 81l11 6 11-6 1 9-9 30h-6l-9-30z" fill={CREAM.light} />
        <Path d="M48 86l9 32-16-17 4-3-4-6zM72 86l-9 32 16-17-4-3 4-6z" fill={TAILCOAT.light} />
        <Path
          d={`M60 92l10-5v12l-10-4-10 4V87z${getCirclePath([60, 93.5], 2.8)}${getCirclePath([60, 104], 1.3)}`}
          fill={INK}
        />
      </Bust>
      <Path d="M45 35c-9 3-12 13-7 22l4 5c-1-10 3-15 3-27z" fill={CREAM.light} />
      <Path d="M75 35c9 3 12 13 7 22l-4 5c1-10-3-15-3-27z" fill={SILVER.light} />
      <Stroke d="M50 35q3-4 9-4" color={SKIN_TONES.tan.light} width={2.8} />
      <Stroke d="M45.5 48q4-5 10-3M64.5 44q6-3 10 2" color={CREAM.light} width={3} />
      <Stroke d="M46.5 55q4 4 8.5 0M65 55q4.5 4 8.5 0" color={INK} width={1.8} />
      <Circle
        cx={69.3}
        cy={56}
        r={7}
        fill={WHITE}
        fillOpacity={0.28}
        stroke={GOLD.light}
        strokeWidth={1.6}
      />
      <Stroke d="M76 59q6 18-1 33" color={GOLD.base} width={0.9} />
      <Path
        d="M60 68c-6-5-10 4-18-2 0 10 13 11 18 5 5 6 18 5 18-5-8 6-12-3-18 2z"
        fill={CREAM.light}
      />
      <Stroke d="M57 77.5h6" color={SKIN_TONES.tan.deep} width={1.6} />
      <G transform="translate(5 3)">
        <Path d="M17 91h20q1 3-3 4l-2 7h-9l1-5q-7-1-7-6z" fill={CREAM.light} />
        <Path d="M22 100h11v12H22z" fill={INK} />
        <Circle cx={28} cy={74.5} r={2.2} fill={SILVER.light} />
        <SpherePath d="M15 89a13 13 0 0 1 26 0z" ramp={SILVER} />
        <Stroke d="M20 85q1-4 6-5.5M13 90.5h30" color={SILVER.light} width={2.4} />
      </G>
    </>
  );
}
