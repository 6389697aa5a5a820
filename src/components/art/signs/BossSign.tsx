import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { getCirclePath, getPolarPoint, getRectPath, repeatPath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { AQUA, CORAL, CREAM, GOLD, INK, NAVY, SILVER, WHITE, WINE } from "../drawing/palette";
import { getSparklePath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { Bust, SKIN_TONES } from "./Bust";

/** A sharp bob and a stare over red glasses, in front of an office skyline. */
export function BossSign(): ReactElement {
  return (
    <>
      <GradientPath d="M0 0h120v120H0z" colors={[AQUA.shade, AQUA.light]} />
      <Path d="M6 120V54h11V40h13v30h58V34l14 7v21h12v58z" fill={AQUA.deep} />
      <Path
        d={[20, 25, 92, 97]
          .map((x) => repeatPath(7, (row) => getRectPath([x, 46 + row * 7], 2.4, 3.6)))
          .join("")}
        fill={AQUA.light}
      />
      <Path d="M33 80V50c0-19 11-29 27-29s27 10 27 29v30l-14-3H47z" fill={INK} />
      <Bust skin={SKIN_TONES.fair} jacket={NAVY} headShape="tapered">
        <Path d="M50 87l10 11 10-11-6 33h-8z" fill={CREAM.light} />
        <Path d="M50 84l9 34-18-16 5-4-6-5zM70 84l-9 34 18-16-5-4 6-5z" fill={NAVY.light} />
        <Path
          d={repeatPath(5, (index) =>
            getCirclePath(getPolarPoint([60, 82], 10, 132 + index * 24), 1.9),
          )}
          fill={WHITE}
        />
        <Path d={getSparklePath([82, 99], 4)} fill={GOLD.base} />
      </Bust>
      <Path
        d="M34 78V50c0-18 10-27 26-27s26 9 26 27v28l-11 4c4-13 4-30-5-45-6 7-16 10-27 11-2 11-1 23 2 34z"
        fill={INK}
      />
      <Path d="M39 42c2-10 10-16 22-16-9 4-15 9-22 16z" fill={NAVY.light} />
      <Path d="M69 26c-2 10-12 17-24 20 11-1 21-5 25-10z" fill={SILVER.base} />
      <Path d="M46 56h10q-1 4.5-5 4.5T46 56zM64 56h10q-1 4.5-5 4.5T64 56z" fill={WHITE} />
      <Path d="M49 56h5a2.5 3.4 0 0 1-5 0zM66 56h5a2.5 3.4 0 0 1-5 0z" fill={INK} />
      <Stroke d="M46 48.5l10 3.5M74 47.5L64 52" color={INK} width={2} />
      <Stroke
        d="M42 53l15.5 2.5c0 11-15 11-15.5-2.5zM78 53l-15.5 2.5c0 11 15 11 15.5-2.5zM57.5 56.5h5"
        color={CORAL.shade}
        width={2.1}
      />
      <Path d="M53 74q4-5 7-3 3-2 7 3-7 5-14 0z" fill={CORAL.shade} />
      <Stroke d="M53 74q7-1.4 14 0" color={WINE.deep} width={0.9} />
    </>
  );
}
