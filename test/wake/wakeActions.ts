import { screen } from "@testing-library/react-native";
import { computeAnswer } from "@wakeline/common/challenge/arithmetic";

import { createApp } from "../../src/app/createApp";
import { TICK_INTERVAL_MS } from "../../src/core/wake/Transition";
import type { Alarm } from "../../src/models/Alarm";
import { buildAlarm } from "../builders/buildAlarm";
import { createFakePhone } from "../createFakePhone";
import { renderApp, type RenderedApp } from "../renderApp";

const SUM_PATTERN = /(\d+)\s([+−×])\s(\d+)/;
const OPERATORS = { "+": "+", "−": "-", "×": "*" } as const;
const POLL_INTERVAL_MS = 500;
const MAX_TURN_DURATION_MS = 30_000;

/** Schedules one alarm with the app closed, and launches the app when it rings. */
export async function ringAlarm(
  alarm: Partial<Alarm> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const phoneOptions = { alarms: [buildAlarm(alarm)], ...options };
  const planningPhone = createFakePhone(phoneOptions);
  await createApp(planningPhone).runtime.syncSchedule();

  return renderApp({
    ...phoneOptions,
    configurePhone(phone) {
      const { alarmSystem, clock } = phone;
      options.configurePhone?.(phone);
      Object.assign(alarmSystem.state, planningPhone.alarmSystem.state);
      clock.suspend(alarmSystem.findNextDueMs()! - clock.getNowMs());
      alarmSystem.tick();
    },
  });
}

/** Returns the groups that `pattern` captures in the text on the screen. */
export function readShownText(pattern: RegExp) {
  return pattern.exec(String(screen.getByText(pattern).props.children))!.slice(1);
}

export function computeShownSum() {
  const [left, symbol, right] = readShownText(SUM_PATTERN);
  const operator = OPERATORS[symbol as keyof typeof OPERATORS];
  return computeAnswer({ leftOperand: Number(left), operator, rightOperand: Number(right) });
}

/** Lets `durationMs` pass with one tick of the wake runner, which is cheaper than all of them. */
export async function skipTime(app: RenderedApp, durationMs: number) {
  app.phone.clock.suspend(durationMs - TICK_INTERVAL_MS);
  await app.advanceTime(TICK_INTERVAL_MS);
}

export async function waitUntilListening(app: RenderedApp) {
  for (let elapsedMs = 0; elapsedMs < MAX_TURN_DURATION_MS; elapsedMs += POLL_INTERVAL_MS) {
    if (screen.queryByText("Listening…")) return;
    await app.advanceTime(POLL_INTERVAL_MS);
  }
  throw new Error(`The call did not listen within ${MAX_TURN_DURATION_MS} ms`);
}

export async function sayAnswer(app: RenderedApp, answer: string | number) {
  await waitUntilListening(app);
  await app.runAction(() => app.phone.speechRecognizer.emitResult!(String(answer)));
}

export async function typeAnswer(app: RenderedApp, answer: string | number) {
  if (screen.queryByText("Keyboard")) await app.press("Keyboard");
  await app.typeText("Your answer", String(answer));
  await app.press("Send");
}

export async function enterOnNumberPad(app: RenderedApp, answer: number) {
  for (const digit of String(answer)) await app.press(digit);
  await app.press("Check answer");
}

/** Passes a math call and skips the goodbye, so that its result is shown. */
export async function passCall(app: RenderedApp) {
  await typeAnswer(app, computeShownSum());
  await app.press("Continue");
}
