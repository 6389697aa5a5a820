import type { ReactElement, ReactNode } from "react";
import { ClipPath, Defs, G, Path } from "react-native-svg";

import { useSvgId } from "./useSvgId";

interface ClipProps {
  d: string;
  children: ReactNode;
}

/** Clips `children` to `d`. Android may not antialias the edge, so callers draw a rim over it. */
export function Clip({ d, children }: ClipProps): ReactElement {
  const id = useSvgId();
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>{children}</G>
    </>
  );
}
