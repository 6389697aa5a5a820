import styled from "styled-components/native";

import { radius, spacing } from "../theme/tokens";

interface GapProps {
  $gap?: keyof typeof spacing;
}

export const Column = styled.View<GapProps>`
  gap: ${({ $gap }) => ($gap ? spacing[$gap] : 0)}px;
`;

export const CenteredColumn = styled(Column)`
  align-items: center;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** Takes the remaining space of a row or column. */
export const Fill = styled(Column)`
  flex: 1;
`;

/** Puts two texts at opposite ends, and on separate lines when they do not fit. */
export const SplitRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;

export const Card = styled(Column)`
  padding: ${spacing.lg}px;
  border-radius: ${radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

/** Keeps times, sums and number pads left to right in a right-to-left layout. */
export const LeftToRight = styled(Column)`
  direction: ltr;
`;
