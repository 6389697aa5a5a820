import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import styled from "styled-components/native";

import logo from "./generated/logo.json";

const CORNER_RADIUS_RATIO = 0.225;

const Tile = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size * CORNER_RADIUS_RATIO}px;
  overflow: hidden;
`;

interface AppLogoProps {
  size: number;
}

/** The app icon. `npm run generate:icons` derives its paths from assets/icon/icon.svg. */
export const AppLogo = memo(function AppLogo({ size }: AppLogoProps): ReactElement {
  return (
    <Tile aria-hidden $size={size}>
      <Svg width={size} height={size} viewBox={logo.viewBox}>
        {logo.paths.map(({ d, fill }) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </Svg>
    </Tile>
  );
});
