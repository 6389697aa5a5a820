import {
  addMonths,
  groupDatesByWeek,
  listMonthDates,
} from "../../../../src/core/time/calendarMonth";

it("adds months across the end of a year", () => {
  expect(addMonths("2027-12", 1)).toBe("2028-01");
});

it.each([
  ["2027-02", "2027-02-28"],
  ["2028-02", "2028-02-29"],
])("ends %s on %s", (month, expectedDate) => {
  expect(listMonthDates(month).at(-1)).toBe(expectedDate);
});

it("puts each date in the column of its weekday", () => {
  const saturdayFirst = [6, 0, 1, 2, 3, 4, 5];

  expect(groupDatesByWeek(["2027-01-01", "2027-01-02"], saturdayFirst)).toEqual([
    [null, null, null, null, null, null, "2027-01-01"],
    ["2027-01-02", null, null, null, null, null, null],
  ]);
});
