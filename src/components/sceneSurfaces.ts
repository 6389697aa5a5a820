import styled from "styled-components/native";

import { spacing } from "../theme/tokens";
import { Card } from "./layout";

/** A card that clips the scene drawn inside it. */
export const SceneCard = styled(Card)`
  overflow: hidden;
`;

/** Keeps text legible over any part of a scene. */
export const ScenePanel = styled(Card)`
  padding: ${spacing.md}px ${spacing.lg}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;

/** A `ScenePanel` for one short line. */
export const SceneChip = styled(ScenePanel)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  max-width: 100%;
  padding: ${spacing.xs}px ${spacing.md}px;
`;
