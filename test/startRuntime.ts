import { createRuntime } from "../src/app/createRuntime";
import { createServices } from "../src/app/createServices";
import type { Feature } from "../src/features/Feature";
import type { FakePhone } from "./createFakePhone";

/** Starts `features` without rendering, which takes a small fraction of the time of `renderApp`. */
export async function startRuntime(phone: FakePhone, features: Feature[]) {
  const { alarmSystem, clock, ringer } = phone;
  const services = createServices(phone, features);
  const runtime = createRuntime(services, features);

  /** Runs `action`, then everything that it causes without time passing. */
  async function runAction(action: () => unknown) {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  }

  await runAction(runtime.start);

  return {
    phone,
    runtime,
    services,
    runAction,
    /** Sleeps until the next occurrence fires, and then stops it. */
    async completeNextRing() {
      clock.suspend(alarmSystem.findNextDueMs()! - clock.getNowMs());
      await runAction(alarmSystem.tick);
      for (const { id } of alarmSystem.state.rings) await runAction(() => ringer.stopRinging(id));
    },
    /** Changes the clock or the zone. Android then fires what is due and runs the headless task. */
    async changeClock({ deltaMs = 0, timeZone = clock.timeZone }) {
      clock.shiftWallClock(deltaMs);
      clock.timeZone = timeZone;
      alarmSystem.tick();
      await runAction(runtime.syncSchedule);
    },
  };
}

export type StartedRuntime = Awaited<ReturnType<typeof startRuntime>>;
