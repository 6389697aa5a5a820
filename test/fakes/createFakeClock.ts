/** Follows Jest's fake timers, plus jumps that run no timer. */
export function createFakeClock(startTime: string, initialTimeZone: string) {
  let wallOffsetMs = Date.parse(startTime) - Date.now();
  let monotonicOffsetMs = -Date.now();
  let bootCount = 1;

  const clock = {
    timeZone: initialTimeZone,
    getNowMs: () => Date.now() + wallOffsetMs,
    getMonotonicMs: () => Date.now() + monotonicOffsetMs,
    getBootId: () => `boot-${bootCount}`,
    getTimeZone: () => clock.timeZone,
    /** Lets time pass without running JavaScript, as while the phone sleeps. */
    suspend(durationMs: number) {
      wallOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
    /** Changes the wall clock only, as the user can. */
    shiftWallClock(deltaMs: number) {
      wallOffsetMs += deltaMs;
    },
    reboot(powerOffDurationMs: number) {
      wallOffsetMs += powerOffDurationMs;
      monotonicOffsetMs = -Date.now();
      bootCount += 1;
    },
  };
  return clock;
}
