import styled from "styled-components/native";

import { Card, Row } from "../../../components/layout";
import { spacing } from "../../../theme/tokens";

/** Puts two texts at opposite ends, and on separate lines when they do not fit. */
export const SplitRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;

/** A card that keeps white text readable over any part of a scene. */
export const ScenePanel = styled(Card)`
  padding: ${spacing.md}px ${spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;
