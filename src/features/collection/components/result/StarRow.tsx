import type { ReactNode } from "react";
import styled from "styled-components/native";

import { Star } from "../../../../components/art/Star";
import { Row } from "../../../../components/layout";
import type { Morning } from "../../../../models/Morning";
import { STAR_IDS } from "../../../../models/stars";
import { radius, spacing } from "../../../../theme/tokens";
import { EntranceAnimation } from "./EntranceAnimation";
import { getStarDelayMs } from "./timeline";

const STAR_SIZE = 64;

const Container = styled(Row)`
  align-self: center;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px ${spacing.xl}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;

const EarnedLayer = styled.View`
  position: absolute;
`;

export function StarRow({ stars }: Pick<Morning, "stars">): ReactNode {
  return (
    <Container>
      {STAR_IDS.map((starId, index) => (
        <Row key={starId}>
          <Star isEarned={false} size={STAR_SIZE} />
          {stars[starId] && (
            <EarnedLayer>
              <EntranceAnimation delayMs={getStarDelayMs(index)} initialScale={2.2}>
                <Star isEarned size={STAR_SIZE} />
              </EntranceAnimation>
            </EarnedLayer>
          )}
        </Row>
      ))}
    </Container>
  );
}
