import { findNextOccurrence } from "../../../../src/core/scheduling/findNextOccurrence";

it.each([
  ["a later time today", "07:00", [], "2027-01-11T05:00Z", "2027-01-11T06:00Z"],
  ["the current minute as tomorrow", "07:00", [], "2027-01-11T06:00Z", "2027-01-12T06:00Z"],
  ["the next selected weekday", "07:00", [1], "2027-01-11T06:01Z", "2027-01-18T06:00Z"],
  ["a time after a DST gap", "08:00", [], "2027-03-28T00:00Z", "2027-03-28T06:00Z"],
  ["a time in a DST gap, shifted forward", "02:30", [], "2027-03-28T01:10Z", "2027-03-28T01:30Z"],
  ["a repeated time at its first instant", "02:30", [], "2027-10-30T22:00Z", "2027-10-31T00:30Z"],
  ["a repeated time only once", "02:30", [], "2027-10-31T01:10Z", "2027-11-01T01:30Z"],
])("resolves %s in Oslo", (_, time, days, after, expected) => {
  expect(findNextOccurrence({ time, days }, Date.parse(after), "Europe/Oslo")).toBe(
    Date.parse(expected),
  );
});
