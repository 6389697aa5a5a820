/** `jest.clearAllTimers` alone also rewinds the fake system time. */
export function clearTimersKeepingTime() {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}
