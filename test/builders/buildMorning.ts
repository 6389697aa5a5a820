import type { Morning } from "../../src/models/Morning";

/** By default, a three-star morning at 07:00 UTC that took 45 s. Its id derives from its date. */
export function buildMorning({
  date = "2027-01-11",
  ...overrides
}: Partial<Morning> = {}): Morning {
  const startedAt = overrides.startedAt ?? Date.parse(`${date}T07:00:00Z`);
  return {
    id: `alarm-1@${date}`,
    alarmId: "alarm-1",
    date,
    startedAt,
    awakeAt: startedAt + 45_000,
    gaveUp: false,
    live: false,
    liveSeconds: 0,
    callerId: "coach",
    testType: "math",
    stars: { awake: true, quick: true, stillUp: true },
    fallback: false,
    ...overrides,
  };
}

export function buildTwoStarMorning(overrides: Partial<Morning> = {}): Morning {
  return buildMorning({ stars: { awake: true, quick: true, stillUp: false }, ...overrides });
}

export function buildGivenUpMorning(overrides: Partial<Morning> = {}): Morning {
  return buildMorning({
    awakeAt: null,
    gaveUp: true,
    stars: { awake: false, quick: false, stillUp: false },
    ...overrides,
  });
}
