import { readClock } from "../core/time/readClock";
import type { ClockReading } from "../models/ClockReading";
import { useServices } from "./useServices";

/** The only way to read the clocks during a render: React Compiler would cache any other read. */
export function useClockReading(): ClockReading {
  "use no memo";
  return readClock(useServices().clock);
}
