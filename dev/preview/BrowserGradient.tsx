import type { ReactNode } from "react";
import styled from "styled-components/native";

import type { GradientProps } from "../../src/core/platform/AppDependencies";

const GradientView = styled.View<{ $stops: string }>`
  background-image: linear-gradient(${({ $stops }) => $stops});
`;

export function BrowserGradient({ colors, locations, style, children }: GradientProps): ReactNode {
  const stops = colors.map(
    (color, index) => `${color} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`,
  );
  return (
    <GradientView $stops={stops.join(", ")} style={style}>
      {children}
    </GradientView>
  );
}
