import type { ReactElement, ReactNode } from "react";
import { Ellipse, Path, Rect } from "react-native-svg";

import { AnchoredArtboard } from "../drawing/AnchoredArtboard";
import { Clip } from "../drawing/Clip";
import { GradientPath } from "../drawing/GradientPath";
import { AQUA, CREAM, GOLD, NAVY, SKIES, TEAL, WOOD } from "../drawing/palette";
import { getCloudPath, getCrescentPath } from "../drawing/silhouettes";
import { Stroke } from "../drawing/Stroke";
import { StarField } from "../shapes/StarField";
import { Sun } from "../shapes/Sun";

const PANE_PATH = "M17 102V49a43 43 0 0 1 86 0v53z";

interface WindowsillProps {
  sky: keyof typeof SKIES;
  /** The object that stands on the sill, drawn to fill an `Artboard`. */
  children: ReactNode;
}

/** An arched window on the harbor. Its sky keeps the subject legible on any page color. */
export function Windowsill({ sky, children }: WindowsillProps): ReactElement {
  const isDaylight = sky === "day" || sky === "sunrise";
  const landscape = isDaylight ? TEAL : NAVY;
  return (
    <>
      <GradientPath d={PANE_PATH} colors={SKIES[sky]} />
      <Clip d={PANE_PATH}>
        {isDaylight ? (
          <>
            <Sun
              center={sky === "day" ? [36, 32] : [38, 62]}
              radius={sky === "day" ? 8 : 15}
              color={CREAM.light}
            />
            <Path d={getCloudPath([70, 36], 38)} fill={CREAM.light} fillOpacity={0.75} />
          </>
        ) : (
          <>
            <StarField bounds={{ x: 22, y: 8, width: 84, height: 56 }} starCount={14} />
            <Path d={getCrescentPath([40, 23], 6)} fill={GOLD.light} />
          </>
        )}
        <Path d="M16 80q14-10 34 0t54-8v20H16z" fill={landscape.light} />
        <Rect x={16} y={86} width={88} height={16} fill={landscape.shade} />
        <Stroke d="M22 91h10M88 92h9M26 96h8" color={AQUA.base} width={1} opacity={0.6} />
      </Clip>
      <Stroke d={PANE_PATH} color={WOOD.light} width={3.5} />
      <Path d="M13 107h94l-3 6H16z" fill={WOOD.shade} />
      <Rect x={7} y={101} width={106} height={7} rx={2.5} fill={WOOD.light} />
      <Ellipse cx={64} cy={103} rx={27} ry={1.8} fill={WOOD.shade} fillOpacity={0.6} />
      <AnchoredArtboard base={[61, 103]} scale={0.68}>
        {children}
      </AnchoredArtboard>
    </>
  );
}
