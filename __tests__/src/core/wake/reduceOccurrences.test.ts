import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../../src/core/time/units";
import type { Alarm } from "../../../../src/models/Alarm";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { buildFiredOccurrence } from "../../../../test/wake/buildFiredOccurrence";
import { createReducerDriver, startRing } from "../../../../test/wake/createReducerDriver";

const FIRST = buildFiredOccurrence();
const SECOND = buildFiredOccurrence({
  scheduledAlarmId: "alarm:alarm-2",
  dueAtMs: FIRST.dueAtMs + MINUTE_MS,
});

function ringBothAlarms(first: Partial<Alarm>, second: Partial<Alarm>) {
  const driver = createReducerDriver({
    alarms: [buildAlarm(first), buildAlarm({ ...second, id: "alarm-2" })],
  });
  driver.listOccurrences(FIRST);
  driver.listOccurrences({ ...FIRST, ringingMs: MINUTE_MS }, SECOND);
  return driver;
}

function schedulePendingProof() {
  const alarms = [
    buildAlarm({ proofDelayMin: 5 }),
    buildAlarm({ id: "alarm-2", difficulty: "gentle" }),
  ];
  const driver = startRing({}, { alarms });
  driver.passSession();
  const { id, dueAtMs } = driver.state.pendingProofs[0]!;
  return { driver, proof: buildFiredOccurrence({ id, dueAtMs, kind: "proof" }) };
}

it.each([{ kind: "timer" }, { kind: "event" }, { status: "missed" }] as const)(
  "leaves an occurrence with %j alone",
  (occurrence) => {
    expect(createReducerDriver().listOccurrences(occurrence)).toEqual([]);
  },
);

it("does nothing when the same list arrives again", () => {
  expect(startRing().listOccurrences(FIRST)).toEqual([]);
});

it("does not restart a finished ring that is still listed", () => {
  const driver = startRing();
  driver.passSession();

  driver.listOccurrences(FIRST);

  expect(driver.state.session).toBeNull();
});

it("discards a session whose occurrence is no longer listed, without a Morning", () => {
  const driver = startRing();

  driver.listOccurrences();

  expect(driver.state).toMatchObject({ session: null, call: null, unsavedMornings: [] });
});

describe("overlapping alarms", () => {
  it.each([
    ["gentle", "relentless"],
    ["relentless", "gentle"],
  ] as const)("use the stricter of %s and %s", (first, second) => {
    const { state } = ringBothAlarms({ difficulty: first }, { difficulty: second });

    expect(state.session?.options.difficulty).toBe("relentless");
  });

  it.each([true, false])("become a call if one is loud (the first is quiet: %s)", (quiet) => {
    const { state } = ringBothAlarms({ quiet }, { quiet: !quiet });

    expect(state.session).toMatchObject({ mode: "call", options: { quiet: false } });
  });

  it("count the ringing time from the first ring", () => {
    expect(ringBothAlarms({}, {}).state.ringingMs).toBe(MINUTE_MS);
  });

  it("keep a proof that only the second alarm asks for", () => {
    const driver = ringBothAlarms({ proofDelayMin: 0 }, { proofDelayMin: 10 });

    driver.passSession();

    expect(driver.state.pendingProofs).toHaveLength(1);
  });

  it("replace a test alarm with the real one", () => {
    const driver = createReducerDriver();
    const testAlarm = { scheduledAlarmId: "testAlarm:current" };
    driver.listOccurrences(testAlarm);

    driver.listOccurrences(testAlarm, FIRST);
    driver.dispatch({ type: "practiceStopped", kind: "testAlarm" });

    expect(driver.state.session?.kind).toBe("alarm");
  });
});

describe("a ring that is ignored until the next day's alarm", () => {
  const NEXT_DAY = buildFiredOccurrence({ dueAtMs: FIRST.dueAtMs + DAY_MS });

  function ringNextDay() {
    const driver = startRing({ proofDelayMin: 5 });
    driver.listOccurrences({ ...FIRST, ringingMs: DAY_MS }, NEXT_DAY);
    return driver;
  }

  it("passes neither its date nor its ringing time to that alarm", () => {
    expect(ringNextDay().state).toMatchObject({
      session: { startedAt: NEXT_DAY.dueAtMs },
      ringingMs: 0,
    });
  });

  it("ends as a give-up without a proof", () => {
    expect(ringNextDay().state).toMatchObject({
      endedOccurrenceIds: [FIRST.id],
      unsavedMornings: [{ id: FIRST.id, gaveUp: true }],
      pendingProofs: [],
    });
  });

  it("earns no still-up star from that alarm if it is a proof", () => {
    const { driver, proof } = schedulePendingProof();
    driver.listOccurrences({ ...proof, ringingMs: DAY_MS }, NEXT_DAY);

    driver.passSession();

    expect(driver.state.unsavedMornings[0]?.stars.stillUp).toBe(false);
  });
});

it.each([
  ["closes a result for a timer that rings after it", 0, false],
  ["keeps a result for a timer that waited for the call", MINUTE_MS, true],
])("%s", (_title, ringingMs, isResultShown) => {
  const driver = startRing();
  driver.passSession();
  driver.advanceTime(1_000);

  driver.listOccurrences({ scheduledAlarmId: "timer:1", kind: "timer", ringingMs });

  expect(driver.state.result !== null).toBe(isResultShown);
});

describe("a proof during another call", () => {
  it("earns its star when that call is passed", () => {
    const { driver, proof } = schedulePendingProof();
    driver.listOccurrences(SECOND, proof);

    driver.passSession();

    expect(driver.state.unsavedMornings[0]).toMatchObject({
      id: FIRST.id,
      stars: { stillUp: true },
    });
  });

  it("ends without its star when that call is given up", () => {
    const { driver, proof } = schedulePendingProof();
    driver.listOccurrences(SECOND, proof);

    driver.dispatch({ type: "giveUpPressed" });

    expect(driver.state.pendingProofs).toEqual([]);
    expect(driver.state.unsavedMornings[0]).toMatchObject({
      id: FIRST.id,
      stars: { stillUp: false },
    });
  });

  it("does not add its ringing time to the call that takes it over", () => {
    const { driver, proof } = schedulePendingProof();
    driver.listOccurrences(proof);

    driver.listOccurrences({ ...proof, ringingMs: 200_000 }, SECOND);

    expect(driver.state).toMatchObject({ session: { mode: "call" }, ringingMs: 0 });
  });
});

describe("a pending proof", () => {
  it("is discarded when it was missed", () => {
    const { driver, proof } = schedulePendingProof();

    driver.listOccurrences({ ...proof, status: "missed" });

    expect(driver.state.pendingProofs).toEqual([]);
  });

  it.each([
    ["is discarded hours later, after a reboot", "boot-2", 0],
    ["survives setting the clock forward", "boot-1", 1],
  ])("%s", (_title, bootId, expectedCount) => {
    const { driver } = schedulePendingProof();
    Object.assign(driver.context, { bootId, nowMs: driver.context.nowMs + 2 * HOUR_MS });

    driver.listOccurrences();

    expect(driver.state.pendingProofs).toHaveLength(expectedCount);
  });
});

describe("a pass on the native sum screen", () => {
  const NATIVE_PASS = { status: "passed", ringingMs: 90_000 } as const;

  it("records a fallback Morning without starting a session", () => {
    const driver = createReducerDriver();

    driver.listOccurrences(NATIVE_PASS);

    expect(driver.state).toMatchObject({
      session: null,
      endedOccurrenceIds: [FIRST.id],
      unsavedMornings: [{ fallback: true, callerId: null, stars: { awake: true, quick: true } }],
    });
  });

  it("ends the session that a reboot interrupted", () => {
    const driver = startRing();

    driver.listOccurrences(NATIVE_PASS);

    expect(driver.state).toMatchObject({ session: null, unsavedMornings: [{ callerId: "coach" }] });
  });

  it.each([
    ["one Morning for overlapping rings", MINUTE_MS, 1],
    ["a Morning for each day", DAY_MS, 2],
  ])("records %s", (_title, intervalMs, expectedCount) => {
    const driver = createReducerDriver();

    driver.listOccurrences(NATIVE_PASS, { ...NATIVE_PASS, dueAtMs: FIRST.dueAtMs + intervalMs });

    expect(driver.state.unsavedMornings).toHaveLength(expectedCount);
  });

  it.each([
    ["schedules the proof from the end of the ring", 2 * MINUTE_MS, [6.5 * MINUTE_MS]],
    ["restarts a proof's delay that passed without power", 20 * MINUTE_MS, [25 * MINUTE_MS]],
    ["schedules no proof hours later", 2 * HOUR_MS, []],
  ])("%s", (_title, launchDelayMs, expectedOffsetsMs) => {
    const driver = createReducerDriver({
      alarms: [buildAlarm({ proofDelayMin: 5 })],
      nowMs: FIRST.dueAtMs + launchDelayMs,
    });

    driver.listOccurrences(NATIVE_PASS);

    const offsetsMs = driver.state.pendingProofs.map(({ dueAtMs }) => dueAtMs - FIRST.dueAtMs);
    expect(offsetsMs).toEqual(expectedOffsetsMs);
  });

  it("earns a proof's star", () => {
    const { driver, proof } = schedulePendingProof();

    driver.listOccurrences({ ...proof, ...NATIVE_PASS });

    expect(driver.state.unsavedMornings).toMatchObject([{ stars: { stillUp: true } }]);
  });
});
