import styled from "styled-components/native";

import { AppText } from "../../../components/AppText";
import { Column } from "../../../components/layout";
import { radius, spacing } from "../../../theme/tokens";

/** Keeps text legible wherever it lands on the scene. */
export const ScenePanel = styled(Column)`
  padding: ${spacing.lg}px;
  border-radius: ${radius.xl}px;
  background-color: ${({ theme }) => theme.colors.scenePanel};
`;

export const SceneText = styled(AppText).attrs({ color: "onScene" })`
  flex-shrink: 1;
`;
