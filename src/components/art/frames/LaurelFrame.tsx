import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { CENTER } from "../drawing/Artboard";
import { getCirclePath } from "../drawing/geometry";
import { CORAL, GOLD, GREEN } from "../drawing/palette";
import { Stroke } from "../drawing/Stroke";
import { FacetedStar } from "../shapes/FacetedStar";
import { Laurel } from "../shapes/Laurel";

export function LaurelFrame(): ReactElement {
  return (
    <>
      <Stroke d={getCirclePath(CENTER, 47)} color={GOLD.shade} width={4} />
      <Laurel center={CENTER} radius={50.3} pairCount={13} ramp={{ ...GREEN, light: "#86C877" }} />
      <Path d="M59 109l-9 10-2-5-5-1zM61 109l9 10 2-5 5-1z" fill={CORAL.deep} />
      <Path d="M60 109c-18-16-20 8 0 1 20 7 18-17 0-1z" fill={CORAL.base} />
      <Circle cx={60} cy={109} r={3.4} fill={CORAL.shade} />
      <FacetedStar center={[60, 10]} radius={7.5} />
    </>
  );
}
