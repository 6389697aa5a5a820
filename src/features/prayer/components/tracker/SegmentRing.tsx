import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { getArcPath } from "../../../../components/art/drawing/geometry";
import { PRAYER_NAMES, type PrayerName } from "../../../../models/PrayerConfig";

const SIZE = 34;
const STROKE_WIDTH = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const SEGMENT_DEG = 360 / PRAYER_NAMES.length;
const SEGMENT_INSET_DEG = 10;

const Container = styled.View`
  width: ${SIZE}px;
  height: ${SIZE}px;
  align-items: center;
  justify-content: center;
`;

function getSegmentPath(name: PrayerName): string {
  const startDeg = PRAYER_NAMES.indexOf(name) * SEGMENT_DEG;
  const endDeg = startDeg + SEGMENT_DEG;
  return getArcPath(
    [SIZE / 2, SIZE / 2],
    RADIUS,
    startDeg + SEGMENT_INSET_DEG,
    endDeg - SEGMENT_INSET_DEG,
  );
}

function renderSegments(names: readonly PrayerName[], color: string): ReactNode {
  if (names.length === 0) return null;
  return (
    <Path
      d={names.map(getSegmentPath).join("")}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
    />
  );
}

interface SegmentRingProps {
  donePrayers: PrayerName[];
  children: ReactNode;
}

/** One segment for each prayer, clockwise from Fajr. */
export function SegmentRing({ donePrayers, children }: SegmentRingProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Container>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {renderSegments(PRAYER_NAMES, colors.surfaceDisabled)}
        {renderSegments(donePrayers, colors.primary)}
      </Svg>
      {children}
    </Container>
  );
}
