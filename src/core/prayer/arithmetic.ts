import { MINUTE_MS } from "../time/units";

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function roundToMinute(epochMs: number): number {
  return Math.round(epochMs / MINUTE_MS) * MINUTE_MS;
}
