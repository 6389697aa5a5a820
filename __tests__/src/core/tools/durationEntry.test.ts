import { parseDurationEntryMs } from "../../../../src/core/tools/durationEntry";

it.each([
  ["", 0],
  ["5", 5],
  ["90", 90],
  ["130", 90],
  ["9000", 5_400],
  ["10203", 3_723],
  ["999999", 362_439],
])("reads the entry %j as %i s", (entry, expectedSeconds) => {
  expect(parseDurationEntryMs(entry)).toBe(expectedSeconds * 1_000);
});
