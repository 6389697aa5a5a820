import type { ReactElement } from "react";

/**
 * One moving layer of an animated background. Each array holds two or more keyframes that are
 * evenly spaced over the loop. A loop ends where it starts, transparent or outside the overlay.
 */
export interface Sprite {
  /** Fills an `Artboard`. */
  drawing: ReactElement;
  /** The side of the sprite, as a fraction of the overlay's width. */
  sizeRatio: number;
  durationMs: number;
  /** Where in the loop the sprite starts, from 0 to 1. This is also its static frame. */
  phase: number;
  /** The center of the sprite, as a fraction of the overlay's width. */
  x: number[];
  /** The center of the sprite, as a fraction of the overlay's height. */
  y: number[];
  opacity: number[];
  rotationDeg?: number[];
  /** Movement along the sprite's rotated x axis, as a fraction of the overlay's width. */
  travel?: number[];
}

const OSCILLATION_STEP_COUNT = 48;

/** Returns the keyframes of a sine wave around `center`. */
export function getOscillation(center: number, amplitude: number, cycleCount = 1): number[] {
  return Array.from(
    { length: OSCILLATION_STEP_COUNT + 1 },
    (_, step) =>
      center + amplitude * Math.sin((2 * Math.PI * cycleCount * step) / OSCILLATION_STEP_COUNT),
  );
}
