import type { ReactElement } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { useSvgId } from "./useSvgId";

interface GradientPathProps {
  d: string;
  /** Two or more evenly spaced colors. */
  colors: string[];
  /** The opacity of each entry of `colors`. */
  opacities?: number[];
  direction?: "down" | "right";
}

export function GradientPath({
  d,
  colors,
  opacities,
  direction = "down",
}: GradientPathProps): ReactElement {
  const id = useSvgId();
  const end = direction === "down" ? { x2: "0%", y2: "100%" } : { x2: "100%", y2: "0%" };
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0%" y1="0%" {...end}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}
