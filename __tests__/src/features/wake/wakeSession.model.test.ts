import { DIFFICULTIES } from "@wakeline/common/challenge/testTypes";
import fc from "fast-check";

import { MINUTE_MS } from "../../../../src/core/time/units";
import type { WakeEvent } from "../../../../src/core/wake/WakeEvent";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import {
  createWakeSimulation,
  OTHER_OPERATIONS,
  RING_OPERATIONS,
  STORAGE_OPERATIONS,
  type WakeSimulation,
} from "../../../../test/wake/createWakeSimulation";
import { listStoredMornings } from "../../../../test/wake/listStoredMornings";

const RUN_PARAMETERS = { seed: 20_270_112, numRuns: 25 };
const MAX_ANSWER_COUNT = 12;
const ALL_OPERATIONS = [...STORAGE_OPERATIONS, ...RING_OPERATIONS, ...OTHER_OPERATIONS];

interface Action {
  run(simulation: WakeSimulation): unknown;
}

function defineAction<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  run: (simulation: WakeSimulation, value: Value) => unknown,
): fc.Arbitrary<Action> {
  return values.map((value) => ({
    run: (simulation) => run(simulation, value),
    toString: () => `${name}(${fc.stringify(value)})`,
  }));
}

function defineFaultAction(operationNames: string[]) {
  const faults = fc.tuple(fc.constantFrom(...operationNames), fc.constantFrom("fail", "hang"));
  return defineAction("addFault", faults, (simulation, fault) => simulation.faults.set(...fault));
}

const INPUT_EVENTS: WakeEvent[] = [
  { type: "callInput", input: { type: "answerEdited" } },
  { type: "callInput", input: { type: "microphonePressed" } },
  { type: "tap", event: { type: "listenPressed" } },
  { type: "giveUpPressed" },
  { type: "resultDismissed" },
];

const ORDINARY_ACTIONS = [
  defineAction("waitBriefly", fc.constantFrom(250, 1_000, 4_000), (simulation, durationMs) =>
    simulation.advanceTime(durationMs),
  ),
  defineAction("waitLong", fc.constantFrom(12_000, 45_000), (simulation, durationMs) =>
    simulation.advanceTime(durationMs),
  ),
  defineAction("sleepUntilNextRing", fc.constant(null), (simulation) =>
    simulation.sleepUntilNextRing(),
  ),
  defineAction("submitAnswer", fc.constantFrom(0, 0, 100), (simulation, offset) =>
    simulation.submitAnswer(offset),
  ),
  defineAction("sendInput", fc.constantFrom(...INPUT_EVENTS), (simulation, event) =>
    simulation.sendInput(event),
  ),
  fc.oneof(
    defineAction("setForeground", fc.boolean(), ({ phone }, value) =>
      phone.lifecycle.setForeground(value),
    ),
    defineAction("shiftClock", fc.constantFrom(-30, 1, 30), ({ phone }, deltaMin) =>
      phone.clock.shiftWallClock(deltaMin * MINUTE_MS),
    ),
    defineAction(
      "setTimeZone",
      fc.constantFrom("Europe/Oslo", "America/New_York"),
      ({ phone }, zone) => (phone.clock.timeZone = zone),
    ),
    defineAction("endLiveCall", fc.constantFrom("error", "shutdown"), ({ backend }, reason) =>
      backend.calls.at(-1)?.sendMessage({ type: "end", reason }),
    ),
    defineAction("clearFaults", fc.constant(null), ({ faults }) => faults.clear()),
  ),
];

const CRASH_ACTIONS = [
  defineAction("crashAtWrite", fc.tuple(fc.nat(5), fc.boolean()), (simulation, crash) =>
    simulation.planCrash(...crash),
  ),
  defineAction("restart", fc.boolean(), (simulation, isReboot) => {
    if (isReboot) simulation.phone.clock.reboot(2 * MINUTE_MS);
    simulation.restartProcess();
  }),
];

const alarmOptions = fc.record({
  difficulty: fc.constantFrom(...DIFFICULTIES),
  quiet: fc.constantFrom(false, false, true),
  proofDelayMin: fc.constantFrom(0, 5),
});

/** Starts a ring, runs random `actions`, and passes the simulation to `assertOutcome`. */
function checkProperty(
  extraActions: fc.Arbitrary<Action>[],
  assertOutcome: (simulation: WakeSimulation) => Promise<void>,
) {
  const actionLists = fc.array(fc.oneof(...ORDINARY_ACTIONS, ...extraActions), {
    maxLength: 30,
    size: "max",
  });

  return fc.assert(
    fc.asyncProperty(alarmOptions, alarmOptions, actionLists, async (first, second, actions) => {
      const simulation = await createWakeSimulation([
        buildAlarm(first),
        buildAlarm({ ...second, id: "alarm-2", time: "07:01" }),
      ]);
      try {
        simulation.sleepUntilNextRing();
        for (const action of actions) {
          await action.run(simulation);
          await simulation.advanceTime(250);
        }
        await assertOutcome(simulation);
      } finally {
        simulation.killProcess();
      }
    }),
    RUN_PARAMETERS,
  );
}

async function answerUntilSilent(simulation: WakeSimulation) {
  simulation.phone.lifecycle.setForeground(true);
  for (let count = 0; count < MAX_ANSWER_COUNT && simulation.isRinging(); count += 1) {
    simulation.submitAnswer(0);
    await simulation.advanceTime(4_000);
  }
}

async function repairAndSettle(simulation: WakeSimulation) {
  simulation.faults.clear();
  do {
    await answerUntilSilent(simulation);
    expect(simulation.isRinging()).toBe(false);
    await simulation.advanceTime(15_000);
  } while (simulation.isRinging());
}

function expectXpToMatchStars({ phone }: WakeSimulation) {
  const stars = listStoredMornings(phone).flatMap((morning) => Object.values(morning.stars));
  expect(phone.storage.getDocument("progress")?.xp ?? 0).toBe(10 * stars.filter(Boolean).length);
}

it("never holds the lease through 10 s without sound or user input", () =>
  checkProperty([defineFaultAction(ALL_OPERATIONS), ...CRASH_ACTIONS], async (simulation) => {
    await simulation.advanceTime(12_000);

    expect(simulation.getLongestSilenceMs()).toBeLessThan(10_000);
  }));

it("lets the sleeper end the ring while any other dependency keeps failing", () =>
  checkProperty(
    [defineFaultAction([...STORAGE_OPERATIONS, ...OTHER_OPERATIONS]), ...CRASH_ACTIONS],
    async (simulation) => {
      simulation.sleepUntilNextRing();

      await answerUntilSilent(simulation);

      expect(simulation.isRinging()).toBe(false);
    },
  ));

// A crash while storage is failing loses what only memory holds, so these two run separately.
it.each([
  [
    "crashes at any write",
    [defineFaultAction([...RING_OPERATIONS, ...OTHER_OPERATIONS]), ...CRASH_ACTIONS],
  ],
  ["storage faults", [defineFaultAction(STORAGE_OPERATIONS), defineFaultAction(ALL_OPERATIONS)]],
])("neither loses nor doubles a star through %s", (_faults, actions) =>
  checkProperty(actions, async (simulation) => {
    await repairAndSettle(simulation);

    expect(new Set(listStoredMornings(simulation.phone))).toEqual(
      new Set(simulation.finishedMornings.values()),
    );
    expectXpToMatchStars(simulation);
  }),
);

it("doubles no star through crashes while storage is failing", () =>
  checkProperty(
    [defineFaultAction(STORAGE_OPERATIONS), defineFaultAction(ALL_OPERATIONS), ...CRASH_ACTIONS],
    async (simulation) => {
      await repairAndSettle(simulation);

      expectXpToMatchStars(simulation);
    },
  ));
