import type { ReactElement, ReactNode } from "react";
import { Path } from "react-native-svg";

import { getCirclePath } from "../drawing/geometry";
import type { ColorRamp } from "../drawing/palette";
import { SpherePath } from "../drawing/shading";

export const SKIN_TONES = {
  fair: { light: "#FFE3CE", base: "#FBCFB0", shade: "#E9AC8A", deep: "#C47F62" },
  tan: { light: "#F5C79A", base: "#E6A974", shade: "#CC8754", deep: "#9E5E38" },
  brown: { light: "#C98A5C", base: "#B06F44", shade: "#915533", deep: "#693821" },
} satisfies Record<string, ColorRamp>;

const HEAD_PATHS = {
  oval: "M40 48c0-13 8-21 20-21s20 8 20 21v12c0 14-9 24-20 24S40 74 40 60z",
  tapered: "M40 48c0-13 8-21 20-21s20 8 20 21v9c0 13-11 26-20 26S40 70 40 57z",
  square: "M40 46c0-12 8-19 20-19s20 7 20 19l2 26c0 10-9 17-22 17s-22-7-22-17z",
};

interface BustProps {
  skin: ColorRamp;
  jacket: ColorRamp;
  headShape: keyof typeof HEAD_PATHS;
  /** The collar and other clothing, drawn over the neck and under the chin. */
  children: ReactNode;
}

/** The shoulders, head and nose that every portrait starts from. */
export function Bust({ skin, jacket, headShape, children }: BustProps): ReactElement {
  return (
    <>
      <SpherePath d="M16 120c1-20 12-28 33-33h22c21 5 32 13 33 33z" ramp={jacket} />
      <Path d="M51 72h18v17l-9 11-9-11z" fill={skin.shade} />
      {children}
      <Path d={getCirclePath([39.5, 59], 4.6) + getCirclePath([80.5, 59], 4.6)} fill={skin.shade} />
      <SpherePath d={HEAD_PATHS[headShape]} ramp={skin} />
      <Path d="M60 54l4.5 11.5q-4 3-8.5.5l4-1.5z" fill={skin.deep} fillOpacity={0.7} />
    </>
  );
}
