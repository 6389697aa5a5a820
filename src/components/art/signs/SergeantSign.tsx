import type { ReactElement } from "react";
import { Ellipse, Path, Rect } from "react-native-svg";

import { getCirclePath } from "../drawing/geometry";
import { type ColorRamp, CORAL, GOLD, INK, WHITE, WINE, WOOD } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { getRaysPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { FacetedStar } from "../shapes/FacetedStar";
import { Bust, SKIN_TONES } from "./Bust";

const OLIVE: ColorRamp = { light: "#97A35A", base: "#6B7B3C", shade: "#4E5E2F", deep: "#303C21" };

/** A shout from under a campaign hat. */
export function SergeantSign(): ReactElement {
  return (
    <>
      <Rect width={120} height={120} fill={CORAL.base} />
      <Path d={getRaysPath([60, 74], 90, 14)} fill={CORAL.light} fillOpacity={0.55} />
      <Bust skin={SKIN_TONES.tan} jacket={OLIVE} headShape="square">
        <Path d="M45 80h30v10l-15 9-15-9z" fill={SKIN_TONES.tan.deep} />
        <Path d="M57 97h6l3 20H54z" fill={OLIVE.deep} />
        <Path d="M44 85l16 12-10 7-10-14zM76 85L60 97l10 7 10-14z" fill={OLIVE.light} />
        <Stroke
          d="M29 99l6-4 4 6M32 104l3-3 3 5M91 99l-6-4-4 6M88 104l-3-3-3 5"
          color={GOLD.base}
          width={1.8}
        />
      </Bust>
      <Path d="M40 44h40l.5 9q-20.5-4-41 0z" fill={SKIN_TONES.tan.deep} fillOpacity={0.55} />
      <Path d="M45 54l11 3q-8 6-11-3zM75 54l-11 3q8 6 11-3z" fill={WHITE} />
      <Path d={getCirclePath([51.5, 57], 2) + getCirclePath([68.5, 57], 2)} fill={INK} />
      <Path d="M43 49l15 5-1 4-15-4zM77 49l-15 5 1 4 15-4z" fill={INK} />
      <Path d="M52 69h16q4 0 4.5 5l.5 5q0 5-6 5H53q-6 0-6-5l.5-5q.5-5 4.5-5z" fill={WINE.deep} />
      <Path d="M52 84c1-8 15-8 16 0z" fill={CORAL.base} />
      <Path d="M50 70h20v3q-10 2.5-20 0z" fill={WHITE} />
      <Path d="M46 72q1-7 11-6h6q10-1 11 6-14-3-28 0z" fill={WOOD.deep} />
      <Ellipse cx={60} cy={44} rx={40} ry={6.5} fill={OLIVE.deep} />
      <Ellipse cx={60} cy={42} rx={40} ry={5.5} fill={OLIVE.base} />
      <SpherePath d="M39 41l5-17q5-9 16-10 11 1 16 10l5 17q-21 5-42 0z" ramp={OLIVE} />
      <Path
        d="M55 18q-8 5-7 14 6-4 7-14zM65 18q8 5 7 14-6-4-7-14z"
        fill={OLIVE.deep}
        fillOpacity={0.6}
      />
      <Path d="M40.4 36q19.6 4 39.2 0l1.4 5q-21 5-42 0z" fill={OLIVE.deep} />
      <FacetedStar center={[60, 31]} radius={5.6} />
    </>
  );
}
