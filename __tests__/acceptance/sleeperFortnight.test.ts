import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/core/time/units";
import type { Morning } from "../../src/models/Morning";
import { STAR_IDS } from "../../src/models/stars";
import { buildAlarm } from "../../test/builders/buildAlarm";
import { createWakeSimulation, type WakeSimulation } from "../../test/wake/createWakeSimulation";
import { listStoredMornings } from "../../test/wake/listStoredMornings";
import { passOnNativeSumScreen } from "../../test/wake/passOnNativeSumScreen";

type Step = (simulation: WakeSimulation) => unknown;

const solveSum: Step = ({ submitAnswer }) => submitAnswer(0);
const guessSum: Step = ({ submitAnswer }) => submitAnswer(100);
const giveUp: Step = ({ sendInput }) => sendInput({ type: "giveUpPressed" });
const restartApp: Step = ({ restartProcess }) => restartProcess();
const buyPremium: Step = ({ phone }) => phone.billing.completePurchase();

const sendAwakeClaim: Step = ({ sendInput }) =>
  sendInput({ type: "callInput", input: { type: "answerSubmitted", text: "I'm awake" } });

const sleepUntilRing: Step = ({ phone: { alarmSystem, clock } }) =>
  clock.suspend(alarmSystem.findNextDueMs()! - clock.getNowMs());

const solveNativeSum: Step = ({ killProcess, phone }) => {
  killProcess();
  return passOnNativeSumScreen(phone);
};

function ignoreRing(durationMs: number): Step {
  return ({ phone }) => phone.clock.suspend(durationMs);
}

function rebootPhone(powerOffMs: number): Step {
  return ({ phone, restartProcess }) => {
    phone.clock.reboot(powerOffMs);
    restartProcess();
  };
}

function shiftClock(deltaMs: number): Step {
  return ({ phone }) => {
    phone.lifecycle.setForeground(false);
    phone.clock.shiftWallClock(deltaMs);
    phone.lifecycle.setForeground(true);
  };
}

const PROOF = [sleepUntilRing, solveSum];

/** The trial ends on the evening after the seventh morning. */
const DAYS: [expectedMorning: string, steps: Step[]][] = [
  ["live awake quick stillUp", [solveSum, ...PROOF]],
  ["live awake quick stillUp", [sendAwakeClaim, guessSum, restartApp, solveSum, ...PROOF]],
  ["live awake quick stillUp", [rebootPhone(8 * MINUTE_MS), giveUp, solveSum, ...PROOF]],
  ["live stillUp", [ignoreRing(MINUTE_MS), giveUp, ...PROOF]],
  [
    "live awake quick stillUp",
    [shiftClock(20 * HOUR_MS), giveUp, shiftClock(-20 * HOUR_MS), solveSum, ...PROOF],
  ],
  ["live awake quick stillUp", [solveNativeSum, sleepUntilRing, restartApp, solveSum]],
  ["live awake quick", [solveSum, sleepUntilRing]],
  ["recorded awake quick", [solveSum, sleepUntilRing, ignoreRing(MINUTE_MS), giveUp]],
  ["recorded", []],
  ["recorded awake quick", [giveUp, solveSum, rebootPhone(2 * HOUR_MS)]],
  [
    "recorded awake quick stillUp",
    [solveSum, shiftClock(-DAY_MS), rebootPhone(0), ...PROOF, shiftClock(DAY_MS + HOUR_MS)],
  ],
  ["recorded awake stillUp", [ignoreRing(3 * MINUTE_MS), solveSum, ...PROOF]],
  ["recorded awake quick stillUp", [solveSum, ...PROOF, buyPremium]],
  ["live awake quick stillUp", [solveSum, ...PROOF]],
];

function describeMorning({ live, stars }: Morning) {
  return [live ? "live" : "recorded", ...STAR_IDS.filter((starId) => stars[starId])].join(" ");
}

it("records what a cheating sleeper earns in a fortnight across the end of the trial", async () => {
  const simulation = await createWakeSimulation([buildAlarm({ proofDelayMin: 5 })]);

  for (const runStep of DAYS.flatMap(([, steps]) => [sleepUntilRing, ...steps])) {
    await runStep(simulation);
    await simulation.advanceTime(500);
  }

  expect(listStoredMornings(simulation.phone).map(describeMorning)).toEqual(
    DAYS.map(([expectedMorning]) => expectedMorning),
  );
});
