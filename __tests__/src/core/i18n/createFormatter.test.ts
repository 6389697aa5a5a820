import { createDigitLocalizer } from "../../../../src/core/i18n/digits";
import { buildFormatter } from "../../../../test/builders/buildPlanContext";

it.each([
  [1, "1 min"],
  [26_400_000, "7 h 20 min"],
  [21_599_000, "6 h"],
  [183_600_000, "2 d 3 h"],
])("formats a duration of %d ms as %s", (durationMs, expected) => {
  expect(buildFormatter().formatDuration(durationMs)).toBe(expected);
});

it.each([
  [59_999, "0:59"],
  [3_845_000, "1:04:05"],
])("formats an elapsed time of %d ms as %s", (durationMs, expected) => {
  expect(buildFormatter().formatElapsed(durationMs)).toBe(expected);
});

it.each([
  [0, "Sun, Mon"],
  [1, "Mon, Sun"],
])("lists repeat days from first weekday %d", (firstWeekday, expected) => {
  expect(buildFormatter({ firstWeekday }).formatRepeatDays([0, 1])).toBe(expected);
});

it.each([
  ["ar", "western", "06:45"],
  ["ar", "native", "٠٦:٤٥"],
  ["fa", "locale", "۰۶:۴۵"],
  ["de", "native", "06:45"],
] as const)("writes a time in %s with %s digits", (locale, digits, expected) => {
  const localizeDigits = createDigitLocalizer(locale, digits);

  expect(buildFormatter({ locale, localizeDigits }).formatTime("06:45")).toBe(expected);
});
