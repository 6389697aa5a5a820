import type { ClockReading } from "../../models/ClockReading";
import type { Clock } from "../platform/Clock";

export function readClock(clock: Clock): ClockReading {
  return {
    epochMs: clock.getNowMs(),
    bootId: clock.getBootId(),
    monotonicMs: clock.getMonotonicMs(),
  };
}
