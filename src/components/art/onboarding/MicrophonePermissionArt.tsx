import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

import { getRoundedRectPath, repeatPath } from "../drawing/geometry";
import { AQUA, CORAL, CREAM, GOLD, SKIES, TEAL, WOOD } from "../drawing/palette";
import { CylinderPath } from "../drawing/shading";
import { Stroke } from "../drawing/Stroke";
import { Sun } from "../shapes/Sun";
import { Porthole } from "./Porthole";

const LEVEL_HEIGHTS = [5, 14, 26, 12];

/** A studio microphone that picks up a voice. */
export function MicrophonePermissionArt(): ReactElement {
  return (
    <>
      <Porthole skyColors={SKIES.harbor}>
        <Sun center={[60, 48]} radius={26} color={AQUA.shade} />
        <Stroke
          d={LEVEL_HEIGHTS.map(
            (height, index) =>
              `M${15 + index * 6} ${54 - height / 2}v${height}M${105 - index * 6} ${54 - height / 2}v${height}`,
          ).join("")}
          color={GOLD.light}
          width={3}
        />
        <Rect y={98} width={120} height={22} fill={WOOD.shade} />
        <Rect y={96} width={120} height={7} fill={WOOD.base} />
      </Porthole>
      <Stroke d="M41 53v7a19 19 0 0 0 38 0v-7M60 80v12" color={GOLD.base} width={3.6} />
      <CylinderPath d="M42 100c0-12 36-12 36 0z" ramp={CORAL} />
      <CylinderPath d="M46 54V33a14 14 0 0 1 28 0v21z" ramp={CREAM} />
      <Stroke
        d={
          repeatPath(4, (row) => `M47 ${32 + row * 5}h8M65 ${32 + row * 5}h8`) +
          "M55 22.5v4M60 21v5M65 22.5v4"
        }
        color={TEAL.deep}
        width={2}
      />
      <CylinderPath d="M46 54h28v6a14 14 0 0 1-28 0z" ramp={CORAL} />
      <CylinderPath d={getRoundedRectPath([38, 51], 44, 5, 2.5)} ramp={GOLD} />
    </>
  );
}
