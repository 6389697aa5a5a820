import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

const STROKE_WIDTH = 8;

interface ProgressRingProps {
  size: number;
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  isRunning: boolean;
  children: ReactNode;
}

const Container = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  justify-content: center;
`;

export function ProgressRing({
  size,
  fraction,
  isRunning,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const ring = { cx: center, cy: center, r: ringRadius, fill: "none", strokeWidth: STROKE_WIDTH };

  return (
    <Container $size={size}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.surfaceVariant} />
        {fraction > 0 && (
          <Circle
            {...ring}
            stroke={isRunning ? colors.primary : colors.inversePrimary}
            strokeDasharray={[fraction * circumference, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </Container>
  );
}
