// A local time is an HH:mm string on a 24-hour clock.
const MINUTES_PER_DAY = 24 * 60;

export function joinTime(hour: number, minute: number): string {
  return [hour, minute].map((value) => String(value).padStart(2, "0")).join(":");
}

export function splitTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

function getMinuteOfDay(time: string): number {
  const { hour, minute } = splitTime(time);
  return hour * 60 + minute;
}

export function compareTimes(left: string, right: string): number {
  return getMinuteOfDay(left) - getMinuteOfDay(right);
}

/** Wraps around midnight. */
export function addMinutesToTime(time: string, minuteCount: number): string {
  const minuteOfDay = (getMinuteOfDay(time) + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return joinTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}
