import { getBadgeProgress } from "../../../../src/core/progress/badges";
import { countMorning } from "../../../../src/core/progress/countMorning";
import { listDates } from "../../../../src/core/time/localDate";
import type { BadgeId } from "../../../../src/models/artIds";
import type { Morning } from "../../../../src/models/Morning";
import { INITIAL_PROGRESS } from "../../../../src/models/Progress";
import {
  buildGivenUpMorning,
  buildMorning,
  buildTwoStarMorning,
} from "../../../../test/builders/buildMorning";

function getCount(badgeId: BadgeId, mornings: Morning[]) {
  return getBadgeProgress(badgeId, mornings.reduce(countMorning, INITIAL_PROGRESS)).count;
}

const buildPass = (day: number) => buildMorning({ date: `2027-01-${day}` });
const buildGiveUp = (day: number) => buildGivenUpMorning({ date: `2027-01-${day}` });

describe("the streak", () => {
  it.each([
    ["grows with each day", [buildPass(11), buildPass(12), buildPass(13)], 3],
    ["neither grows nor ends on days without an alarm", [buildPass(11), buildPass(20)], 2],
    ["counts two passes on one day once", [buildPass(11), buildPass(11)], 1],
    ["ends on a given-up day", [buildPass(11), buildGiveUp(12)], 0],
    ["restarts after a given-up day", [buildPass(11), buildGiveUp(12), buildPass(13)], 1],
    [
      "continues if a pass follows a give-up on the same day",
      [buildPass(11), buildGiveUp(12), buildPass(12)],
      2,
    ],
    [
      "continues if a give-up follows a pass on the same day",
      [buildPass(11), buildPass(12), buildGiveUp(12)],
      2,
    ],
  ])("%s", (_description, mornings, dayCount) => {
    expect(getCount("sevenDayStreak", mornings)).toBe(dayCount);
  });

  it("keeps its badge after it ends", () => {
    const week = listDates("2027-01-11", 7).map((date) => buildMorning({ date }));

    expect(getCount("sevenDayStreak", [...week, buildGiveUp(18)])).toBe(7);
  });
});

it.each([
  ["given up", buildGivenUpMorning()],
  ["replaced by the classic tone", buildMorning({ fallback: true })],
  ["absent from a quiet wake-up", buildMorning({ testType: null })],
])("does not count a test that was %s", (_description, morning) => {
  expect(getCount("allTests", [morning])).toBe(0);
});

it("counts a caller once", () => {
  expect(getCount("sixCallers", [buildPass(11), buildPass(12)])).toBe(1);
});

it("does not count the caller of a given-up morning", () => {
  expect(getCount("sixCallers", [buildGivenUpMorning()])).toBe(0);
});

it("does not count a two-star morning as a three-star one", () => {
  expect(getCount("tenPerfectMornings", [buildTwoStarMorning()])).toBe(0);
});
