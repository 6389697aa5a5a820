// The delays of Morning Result's animations, counted from when the screen becomes visible.
const FIRST_STAR_DELAY_MS = 250;
const STAR_INTERVAL_MS = 450;

export const LEVEL_FILL_DELAY_MS = 1_500;
export const LEVEL_FILL_DURATION_MS = 800;
export const UNLOCK_DELAY_MS = LEVEL_FILL_DELAY_MS + LEVEL_FILL_DURATION_MS;
export const SCROLL_DELAY_MS = UNLOCK_DELAY_MS + 700;

export function getStarDelayMs(starIndex: number): number {
  return FIRST_STAR_DELAY_MS + starIndex * STAR_INTERVAL_MS;
}
