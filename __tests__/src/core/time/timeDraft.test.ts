import fc from "fast-check";

import { addMinutesToTime } from "../../../../src/core/time/localTime";
import { createTimeDraft, parseTimeDraft } from "../../../../src/core/time/timeDraft";
import { timeOfDaySchema } from "../../../../src/models/primitives";

it.each([
  ["7", "5", null, "07:05"],
  [" 7", "30 ", null, "07:30"],
  ["٦", "٤٥", null, "06:45"],
  ["۶", "۴۵", "pm", "18:45"],
  ["12", "30", "am", "00:30"],
  ["12", "30", "pm", "12:30"],
] as const)("parses %j:%j %s as %s", (hourText, minuteText, period, expected) => {
  expect(parseTimeDraft({ hourText, minuteText, period }).time).toBe(expected);
});

it.each([
  ["24", "00", null, "hour"],
  ["", "00", null, "hour"],
  ["13", "00", "am", "hour"],
  ["7", "60", null, "minute"],
  ["7", "-1", null, "minute"],
] as const)("rejects %j:%j %s and names the %s", (hourText, minuteText, period, field) => {
  expect(parseTimeDraft({ hourText, minuteText, period }).violatedRange?.field).toBe(field);
});

it("round-trips every time on both clocks", () => {
  fc.assert(
    fc.property(fc.nat(1_439), fc.boolean(), (minuteOfDay, uses24HourClock) => {
      const time = addMinutesToTime("00:00", minuteOfDay);
      expect(parseTimeDraft(createTimeDraft(time, { uses24HourClock })).time).toBe(time);
    }),
    { seed: 1 },
  );
});

it("returns a valid time or none for any text", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary", maxLength: 3 }),
    fc.stringMatching(/^[\d.e+ -]{0,3}$/),
  );
  const draft = fc.record({
    hourText: text,
    minuteText: text,
    period: fc.constantFrom(null, "am", "pm"),
  });

  fc.assert(
    fc.property(draft, (value) => {
      expect(timeOfDaySchema.nullable().safeParse(parseTimeDraft(value).time).success).toBe(true);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
