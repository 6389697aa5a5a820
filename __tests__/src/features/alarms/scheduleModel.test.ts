import fc from "fast-check";

import { createRuntime } from "../../../../src/app/createRuntime";
import { createServices } from "../../../../src/app/createServices";
import { alarmListAtom } from "../../../../src/atoms/alarms";
import { deleteListRecord, saveListRecord } from "../../../../src/atoms/recordLists";
import type { Services } from "../../../../src/atoms/Services";
import { getWeekday, listDates } from "../../../../src/core/time/localDate";
import { DAY_MS } from "../../../../src/core/time/units";
import { toEpochMs, toLocalDate } from "../../../../src/core/time/zonedTime";
import { alarmsFeature } from "../../../../src/features/alarms";
import {
  armEditedAlarm,
  setSkippedDate,
  switchAlarms,
} from "../../../../src/features/alarms/services/alarmActions";
import type { Alarm } from "../../../../src/models/Alarm";
import { buildAlarm } from "../../../../test/builders/buildAlarm";
import { clearTimersKeepingTime } from "../../../../test/clearTimersKeepingTime";
import { createFakePhone, type FakePhone } from "../../../../test/createFakePhone";

const START_DATE = "2027-03-26";
const SETTLE_DURATION_MS = 120_000;

const id = fc.constantFrom("a", "b", "c");

const command = fc.oneof(
  fc.record({
    type: fc.constant("save"),
    id,
    time: fc.constantFrom("00:00", "01:30", "02:30", "07:00", "23:59"),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  }),
  fc.record({ type: fc.constant("switch"), id, isOn: fc.boolean() }),
  fc.record({ type: fc.constant("skip"), id, date: fc.constantFrom(...listDates(START_DATE, 5)) }),
  fc.record({ type: fc.constant("remove"), id }),
  fc.record({
    type: fc.constant("shiftClock"),
    deltaMs: fc.integer({ min: -DAY_MS, max: 2 * DAY_MS }),
  }),
  fc.record({
    type: fc.constant("changeZone"),
    timeZone: fc.constantFrom("Europe/Oslo", "Pacific/Apia", "America/Los_Angeles"),
  }),
);

const fault = fc.record({
  method: fc.constantFrom(
    "storage.setItem",
    "storage.getItem",
    "notifier.schedule",
    "notifier.cancel",
    "notifier.listScheduledIds",
  ),
  mode: fc.constantFrom("reject", "hang", "hangAfterEffect"),
});

const step = fc.record({
  command,
  fault: fc.option(fault, { freq: 2 }),
  isRestarted: fc.boolean(),
});

function runCommand(phone: FakePhone, services: Services, { type, ...values }) {
  if (type === "save")
    return saveListRecord(services, alarmListAtom, armEditedAlarm(services, buildAlarm(values)));
  if (type === "switch")
    return switchAlarms(services, (alarm) => (alarm.id === values.id ? values.isOn : undefined));
  if (type === "skip") return setSkippedDate(services, values.id, values.date);
  if (type === "remove") return deleteListRecord(services, alarmListAtom, values.id);
  if (type === "shiftClock") return phone.clock.shiftWallClock(values.deltaMs);
  phone.clock.timeZone = values.timeZone;
}

function injectFault(phone: FakePhone, { method, mode }) {
  const [dependencyName, methodName] = method.split(".");
  const original = phone[dependencyName][methodName];
  jest.spyOn(phone[dependencyName], methodName).mockImplementation(async (...parameters) => {
    if (mode === "reject") throw new Error("injected fault");
    if (mode === "hangAfterEffect") await original(...parameters);
    return new Promise(() => {});
  });
  return () => (phone[dependencyName][methodName] = original);
}

async function launchProcess(phone: FakePhone) {
  const services = createServices(phone, [alarmsFeature]);
  const runtime = createRuntime(services, [alarmsFeature]);
  void runtime.start();
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

  function restartProcess() {
    runtime.stop();
    clearTimersKeepingTime();
    return launchProcess(phone);
  }
  return { services, restartProcess };
}

function listExpectedIds({ clock, storage }: FakePhone) {
  const dates = listDates(toLocalDate(clock.getNowMs(), clock.timeZone), 30);
  return storage.getDocument("alarms").flatMap((alarm: Alarm) =>
    dates
      .filter((date) => alarm.enabled && date !== alarm.skippedDate)
      .filter((date) => date === alarm.date || alarm.days.includes(getWeekday(date)))
      .filter((date) => toEpochMs(date, alarm.time, clock.timeZone) > clock.getNowMs())
      .map((date) => `alarm:${alarm.id}@${date}T${alarm.time}`),
  );
}

function listArmedIds({ alarmSystem, clock }: FakePhone) {
  const dates = listDates(toLocalDate(clock.getNowMs(), clock.timeZone), 30);
  return Object.values(alarmSystem.state.alarmsById)
    .flatMap(({ occurrences }) => occurrences)
    .filter(({ localDateTime }) => dates.includes(localDateTime.slice(0, 10)))
    .map((occurrence) => occurrence.id);
}

it("arms exactly the stored alarms' occurrences after any edits, faults and restarts", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 16 }), async (steps) => {
      const phone = createFakePhone({
        now: `${START_DATE}T22:00Z`,
        alarms: [buildAlarm({ id: "a" })],
      });
      let process = await launchProcess(phone);

      for (const { command, fault, isRestarted } of steps) {
        const removeFault = fault && injectFault(phone, fault);
        void Promise.allSettled([runCommand(phone, process.services, command)]);
        await jest.advanceTimersByTimeAsync(isRestarted ? 0 : SETTLE_DURATION_MS);
        if (isRestarted) process = await process.restartProcess();
        removeFault?.();
        phone.alarmSystem.tick();
      }
      await process.restartProcess();
      phone.alarmSystem.tick();

      // The id of a repeat starts with the id that has fired.
      const isUnfired = (id: string) =>
        phone.alarmSystem.state.firings.every(
          ({ occurrenceId, isRevoked }) => isRevoked || !id.startsWith(occurrenceId),
        );
      expect(listArmedIds(phone).filter(isUnfired).sort()).toEqual(
        listExpectedIds(phone).filter(isUnfired).sort(),
      );
    }),
    { seed: 2027, numRuns: 60 },
  );
});
