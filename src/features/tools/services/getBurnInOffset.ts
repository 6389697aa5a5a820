import { getHaltonValue } from "../../../components/art/drawing/geometry";
import { DAY_MS, MINUTE_MS } from "../../../core/time/units";

export const MAX_BURN_IN_OFFSET = 16;

/** Returns a different offset each minute. Over a night they cover the allowed square evenly. */
export function getBurnInOffset(nowMs: number): { x: number; y: number } {
  const minuteIndex = Math.floor((nowMs % DAY_MS) / MINUTE_MS);
  const getOffset = (base: number): number =>
    Math.round((2 * getHaltonValue(minuteIndex, base) - 1) * MAX_BURN_IN_OFFSET);
  return { x: getOffset(2), y: getOffset(3) };
}
