import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { createApp } from "../src/app/createApp";
import { clearTimersKeepingTime } from "./clearTimersKeepingTime";
import { createFakePhone, type FakePhone, type PhoneOptions } from "./createFakePhone";

const ONBOARDING_STEP_COUNT = 5;
const TICK_INTERVAL_MS = 1_000;

interface RenderOptions extends PhoneOptions {
  /** Changes the fakes before the app launches. */
  configurePhone?: (phone: FakePhone) => void;
}

type ElementName = string | RegExp;

/** Launches the whole app on a fake phone, under Jest's fake timers. */
export async function renderApp({ configurePhone, ...phoneOptions }: RenderOptions = {}) {
  const phone = createFakePhone(phoneOptions);
  configurePhone?.(phone);

  async function advanceTime(durationMs: number) {
    await act(async () => {
      let remainingMs = durationMs;
      do {
        const stepMs = Math.min(remainingMs, TICK_INTERVAL_MS);
        await jest.advanceTimersByTimeAsync(stepMs);
        phone.alarmSystem.tick();
        remainingMs -= stepMs;
      } while (remainingMs > 0);
      await jest.advanceTimersByTimeAsync(0);
    });
    // Settles the promises that the effects of the last render started.
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  /** Runs `action`, then everything that it causes without time passing. */
  async function runAction(action: () => unknown) {
    await act(async () => {
      action();
      await jest.advanceTimersByTimeAsync(0);
    });
    await advanceTime(0);
  }

  function pressElement(name: ElementName, role = "button") {
    return runAction(() => fireEvent.press(screen.getByRole(role, { name })));
  }

  async function launchProcess() {
    const { App, runtime } = createApp(phone);
    const { unmount } = render(<App />);
    await advanceTime(0);
    return () => {
      unmount();
      runtime.stop();
      clearTimersKeepingTime();
    };
  }

  let killProcess = await launchProcess();

  return {
    phone,
    advanceTime,
    runAction,
    /** Lets the phone sleep until the next scheduled occurrence fires. */
    async advanceToNextAlarm() {
      const dueMs = phone.alarmSystem.findNextDueMs();
      if (dueMs === null) throw new Error("No occurrence is scheduled");
      phone.clock.suspend(dueMs - phone.clock.getNowMs());
      await advanceTime(0);
    },
    press: pressElement,
    async completeOnboarding() {
      for (let index = 0; index < ONBOARDING_STEP_COUNT; index++) await pressElement("Continue");
    },
    typeText: (label: ElementName, text: string) =>
      runAction(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    setForeground: (isForeground: boolean) =>
      runAction(() => phone.lifecycle.setForeground(isForeground)),
    kill: () => killProcess(),
    /** Kills the app, runs `whileClosed`, and launches the app again on the same phone. */
    async restart(whileClosed?: () => void) {
      killProcess();
      whileClosed?.();
      phone.alarmSystem.tick();
      killProcess = await launchProcess();
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
