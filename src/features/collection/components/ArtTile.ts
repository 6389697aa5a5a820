import styled from "styled-components/native";

import { TEAL } from "../../../components/art/drawing/palette";

/** A square backing in the color of the cabinet's interior, for which the small art is drawn. */
export const ArtTile = styled.View<{ $size: number; $radius: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${TEAL.deep};
`;
