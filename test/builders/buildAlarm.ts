import { type Alarm, createDefaultAlarm } from "../../src/models/Alarm";

/** By default, a daily alarm at 07:00 without a get-up proof. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    ...createDefaultAlarm("alarm-1"),
    days: [0, 1, 2, 3, 4, 5, 6],
    proofDelayMin: 0,
    ...overrides,
  };
}
