import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { getCirclePath, getPolarPoint, repeatPathRadially } from "../drawing/geometry";
import { AQUA, CORAL, CREAM, GOLD, GREEN, TEAL, WHITE, WINE } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";
import { Sun } from "../shapes/Sun";
import { Bust, SKIN_TONES } from "./Bust";

const HAIR_COLOR = "#33201F";

/** A smile, a headband and a whistle, in front of the morning sun. */
export function CoachSign(): ReactElement {
  return (
    <>
      <Rect width={120} height={120} fill={GOLD.base} />
      <Sun center={[60, 62]} radius={33} color={CREAM.base} />
      <Path d="M0 84q22-14 48-2t72-6v44H0z" fill={GREEN.light} />
      <Path d="M0 96q50-18 120-6v30H0z" fill={GREEN.base} />
      <Path
        d={repeatPathRadially(9, (angleDeg) =>
          getCirclePath(getPolarPoint([62, 25], 8, angleDeg), 6.5),
        )}
        fill={HAIR_COLOR}
      />
      <Circle cx={60} cy={46} r={24} fill={HAIR_COLOR} />
      <Bust skin={SKIN_TONES.brown} jacket={TEAL} headShape="tapered">
        <Stroke d="M45 91q-15 4-21 14M75 91q15 4 21 14" color={CREAM.base} width={2.6} />
        <Path d="M50 81l10 18-15-8zM70 81L60 99l15-8z" fill={AQUA.shade} />
        <Stroke d="M51 88l9 14 9-14" color={CORAL.base} width={1.8} />
        <Path d="M58 99h15v4.5l-9 1a5.6 5.6 0 1 1-6-6.5z" fill={GOLD.base} />
        <Circle cx={58.5} cy={104.6} r={2} fill={GOLD.deep} />
      </Bust>
      <Path d="M39 46c0-14 9-21 21-21s21 7 21 21q-21-16-42 0z" fill={HAIR_COLOR} />
      <SpherePath d="M38.5 42q21.5-17 43 0l.5 8q-22-16-44 0z" ramp={CORAL} />
      <Stroke d="M39 45.6q21-16 42 0" color={CREAM.base} width={1.5} />
      <Stroke d="M46.5 57.5q4-5 8.5 0M65 57.5q4.5-5 8.5 0" color={HAIR_COLOR} width={2.1} />
      <Stroke d="M46 50q4-3 9-1.5M65 48.5q5-1.5 9 1.5" color={HAIR_COLOR} width={1.5} />
      <Path
        d={getCirclePath([47, 64], 3.8) + getCirclePath([73, 64], 3.8)}
        fill={CORAL.base}
        fillOpacity={0.45}
      />
      <Path d="M51 69q9 2 18 0c-1 11-17 11-18 0z" fill={WINE.shade} />
      <Path d="M52.5 70q7.5 1.6 15 0c-1 5.5-14 5.5-15 0z" fill={WHITE} />
      <Stroke
        d={getCirclePath([38.5, 67], 3.6) + getCirclePath([81.5, 67], 3.6)}
        color={GOLD.shade}
        width={1.6}
      />
    </>
  );
}
