import type { ReactElement, ReactNode } from "react";

import { CENTER } from "../drawing/Artboard";
import { Clip } from "../drawing/Clip";
import { getCirclePath } from "../drawing/geometry";
import { GradientPath } from "../drawing/GradientPath";
import { WOOD } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";

const GLASS_PATH = getCirclePath(CENTER, 55);

interface PortholeProps {
  skyColors: string[];
  children: ReactNode;
}

/** A round view whose sky keeps the subject legible on any page color. */
export function Porthole({ skyColors, children }: PortholeProps): ReactElement {
  return (
    <>
      <GradientPath d={GLASS_PATH} colors={skyColors} />
      <Clip d={GLASS_PATH}>{children}</Clip>
      <Stroke d={GLASS_PATH} color={WOOD.light} width={2.6} />
    </>
  );
}
