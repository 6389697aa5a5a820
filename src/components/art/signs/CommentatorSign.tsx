import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { getCirclePath, getEllipsePath, getRoundedRectPath, repeatPath } from "../drawing/geometry";
import {
  BLUE,
  BRONZE,
  CORAL,
  CREAM,
  GOLD,
  GREEN,
  INK,
  NAVY,
  WHITE,
  WINE,
} from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";
import { Bust, SKIN_TONES } from "./Bust";

/** A headset and a wide-eyed call, in front of a full stadium. */
export function CommentatorSign(): ReactElement {
  return (
    <>
      <Rect width={120} height={120} fill={BLUE.base} />
      <Path d="M20 34l70-34h30v40zM100 34L30 0H0v40z" fill={BLUE.light} fillOpacity={0.4} />
      <Stroke d="M22 38v24M98 38v24" color={BLUE.deep} width={1.8} />
      <Path
        d={[18, 94]
          .map((x) =>
            repeatPath(6, (index) =>
              getCirclePath([x + (index % 3) * 4, 35 + (index % 2) * 4], 1.8),
            ),
          )
          .join("")}
        fill={CREAM.light}
      />
      <Path d="M0 52q60 20 120 0v40H0z" fill={BLUE.deep} />
      {[GOLD.base, CREAM.base, CORAL.light].map((color, row) => (
        <Path
          key={color}
          d={repeatPath(22, (index) =>
            getCirclePath(
              [7 + index * 5 + (row % 2) * 2, 69 + row * 6 - Math.abs(index - 10.5) * 0.9],
              1.5,
            ),
          )}
          fill={color}
        />
      ))}
      <Path d="M0 78q60 16 120 0v42H0z" fill={GREEN.base} />
      <Stroke d="M35 56c-3-46 53-46 50 0" color={INK} width={4.5} />
      <Bust skin={SKIN_TONES.fair} jacket={CORAL} headShape="oval">
        <Path d="M49 85l11 7 11-7-4 35H53z" fill={CREAM.light} />
        <Path d="M56.5 92h7l-1.5 5 3 18H55l3-18z" fill={NAVY.base} />
        <Path d="M49 85l7 32-14-16 4-3-5-6zM71 85l-7 32 14-16-4-3 5-6z" fill={CORAL.deep} />
      </Bust>
      <Path
        d="M40 53c-4-12-2-19 3-23-2-9 8-15 20-13 6 1 11 0 15-2 2 5 1 10-2 13 7 5 7 15 4 25l-4-14c-9 3-21 2-30-1z"
        fill={BRONZE.shade}
      />
      <Path d="M46 32c-1-9 8-13 17-11q6 1 11-1c-3 9-18 4-28 12z" fill={GOLD.shade} />
      <Path
        d={getEllipsePath([51, 55], 4.4, 4.8) + getEllipsePath([69, 55], 4.4, 4.8)}
        fill={WHITE}
      />
      <Path d={getCirclePath([51.6, 55], 2.5) + getCirclePath([68.4, 55], 2.5)} fill={INK} />
      <Stroke d="M46 47.5q4-4.5 9-2.5M65 45q5-2 9 2.5" color={BRONZE.deep} width={2.3} />
      <Path d="M49.5 68q10.5 2 21 0c0 17-21 17-21 0z" fill={WINE.deep} />
      <Path d="M51 69q9 1.6 18 0l-.5 3q-8.5 2-17 0z" fill={WHITE} />
      <Path d="M54.5 79q5.5-6 11 0-5.5 3.4-11 0z" fill={CORAL.base} />
      <Path
        d={getRoundedRectPath([30, 47], 12, 22, 5.5) + getRoundedRectPath([78, 47], 12, 22, 5.5)}
        fill={INK}
      />
      <Path
        d={getRoundedRectPath([28, 51], 6, 14, 3) + getRoundedRectPath([86, 51], 6, 14, 3)}
        fill={GOLD.base}
      />
      <Stroke d="M85 67q0 10-9 11" color={INK} width={2.2} />
      <Rect x={69} y={74} width={11} height={8} rx={4} fill={INK} />
    </>
  );
}
