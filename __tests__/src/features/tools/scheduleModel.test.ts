import fc from "fast-check";

import { createRuntime } from "../../../../src/app/createRuntime";
import { createServices } from "../../../../src/app/createServices";
import { deleteListRecord, saveListRecord } from "../../../../src/atoms/recordLists";
import { eventListAtom, habitListAtom, timerListAtom } from "../../../../src/atoms/tools";
import { listDates } from "../../../../src/core/time/localDate";
import { readClock } from "../../../../src/core/time/readClock";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../../src/core/time/units";
import { measureRemainingMs } from "../../../../src/core/tools/timers";
import { toolsFeature } from "../../../../src/features/tools";
import {
  runTimerCommand,
  type TimerCommand,
} from "../../../../src/features/tools/services/counterCommands";
import { buildEvent, buildHabit, buildTimer } from "../../../../test/builders/buildToolRecords";
import { createFakePhone, type FakePhone } from "../../../../test/createFakePhone";
import { createToolsOracle } from "../../../../test/tools/createToolsOracle";

/** European summer time starts on the next day. */
const START_DATE = "2027-03-27";
const LIST_ATOMS = { timers: timerListAtom, events: eventListAtom, habits: habitListAtom };

const id = fc.constantFrom("a", "b");
const time = fc.constantFrom("00:00", "01:30", "02:30", "12:00", "23:59");
const durationMs = fc.constantFrom(1_000, MINUTE_MS, 7 * MINUTE_MS, 3 * HOUR_MS, DAY_MS);
const days = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });

const edit = fc.oneof(
  fc.record({ type: fc.constant("addTimer"), id, durationMs }),
  fc.record({ type: fc.constant("controlTimer"), id, command: fc.constantFrom("start", "pause") }),
  fc.record({ type: fc.constant("controlTimer"), id, command: fc.constantFrom("extend", "reset") }),
  fc.record({
    type: fc.constant("saveEvent"),
    id,
    time,
    date: fc.constantFrom(...listDates(START_DATE, 3)),
  }),
  fc.record({ type: fc.constant("saveHabit"), id, time, days, enabled: fc.boolean() }),
  fc.record({
    type: fc.constant("deleteRecord"),
    id,
    listName: fc.constantFrom("timers", "events", "habits"),
  }),
);

const systemEvent = fc.oneof(
  fc.record({ type: fc.constant("advanceTime"), durationMs }),
  fc.record({ type: fc.constant("rebootPhone"), durationMs }),
  fc.record({ type: fc.constant("shiftClock"), durationMs, sign: fc.constantFrom(-1, 1) }),
  fc.record({
    type: fc.constant("changeZone"),
    timeZone: fc.constantFrom("Europe/Oslo", "Pacific/Apia", "America/Los_Angeles"),
  }),
  fc.record({ type: fc.constantFrom("killApp", "stopFromNotification") }),
);

function createProcess(phone: FakePhone) {
  const services = createServices(phone, [toolsFeature]);
  return { services, runtime: createRuntime(services, [toolsFeature]) };
}

/** Applies each step to both the app and the oracle. */
function createModel() {
  const phone = createFakePhone({ now: `${START_DATE}T22:00Z` });
  const { alarmSystem, clock } = phone;
  const oracle = createToolsOracle(clock);
  let { services, runtime } = createProcess(phone);

  function killApp() {
    runtime.stop();
    ({ services, runtime } = createProcess(phone));
  }

  /** Android fires what is due, and then runs the app without its interface. */
  function runHeadlessTask() {
    alarmSystem.tick();
    return runtime.syncSchedule();
  }

  function controlTimer({ id, command }: { id: string; command: TimerCommand }) {
    oracle.applyTimerCommand(id, command);
    return runTimerCommand(services, id, command);
  }

  const edits = {
    controlTimer,
    async addTimer({ id, durationMs }) {
      oracle.timers.set(id, { durationMs, remainingMs: durationMs, isRunning: false });
      await saveListRecord(services, timerListAtom, buildTimer({ id, durationMs }));
      await controlTimer({ id, command: "start" });
    },
    saveEvent(values) {
      oracle.events.set(values.id, buildEvent(values));
      return saveListRecord(services, eventListAtom, buildEvent(values));
    },
    saveHabit(values) {
      oracle.habits.set(values.id, buildHabit(values));
      return saveListRecord(services, habitListAtom, buildHabit(values));
    },
    deleteRecord({ id, listName }) {
      oracle[listName].delete(id);
      return deleteListRecord(services, LIST_ATOMS[listName], id);
    },
  };

  const systemEvents = {
    killApp,
    stopFromNotification: () =>
      Promise.all(alarmSystem.state.rings.map(({ id }) => phone.ringer.stopRinging(id))),
    advanceTime: ({ durationMs }) =>
      oracle.observeClockChange(durationMs, () => clock.suspend(durationMs)),
    rebootPhone({ durationMs }) {
      killApp();
      oracle.observeClockChange(durationMs, () => clock.reboot(durationMs));
      return runHeadlessTask();
    },
    shiftClock({ durationMs, sign }) {
      oracle.observeClockChange(0, () => clock.shiftWallClock(sign * durationMs));
      return runHeadlessTask();
    },
    changeZone({ timeZone }) {
      oracle.observeClockChange(0, () => (clock.timeZone = timeZone));
      return runHeadlessTask();
    },
  };

  return {
    oracle,
    async applyStep({ type, ...values }) {
      if (type in edits) await runtime.start();
      await { ...edits, ...systemEvents }[type](values);
      alarmSystem.tick();
      await jest.advanceTimersByTimeAsync(0);
    },
    listFiredIds: () =>
      alarmSystem.state.firings.map(({ occurrenceId }) =>
        occurrenceId.replace(/^(timer:\w+)@.*/, "$1"),
      ),
    listRemainingMs: () =>
      (phone.storage.getDocument("timers") ?? []).map((timer) =>
        measureRemainingMs(timer, readClock(clock)),
      ),
  };
}

function assertInvariant(checkInvariant: (model: ReturnType<typeof createModel>) => void) {
  const stepLists = fc.array(fc.oneof(edit, systemEvent), { minLength: 15, maxLength: 40 });
  return fc.assert(
    fc.asyncProperty(stepLists, async (steps) => {
      const model = createModel();
      for (const step of steps) {
        await model.applyStep(step);
        checkInvariant(model);
      }
    }),
    { seed: 2027, numRuns: 30 },
  );
}

describe("after any edits, restarts, reboots, clock changes and travel", () => {
  it("has fired each due occurrence once, and no deleted, paused or disabled one", () =>
    assertInvariant(({ oracle, listFiredIds }) => {
      expect(listFiredIds().sort()).toEqual([...oracle.firedIds].sort());
    }));

  it("has counted each timer down by the real time that it ran", () =>
    assertInvariant(({ oracle, listRemainingMs }) => {
      expect(listRemainingMs()).toEqual(
        [...oracle.timers.values()].map(({ remainingMs }) => remainingMs),
      );
    }));
});
