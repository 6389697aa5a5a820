import {
  countStarsToLevel,
  getLevel,
  getXpWithinLevel,
} from "../../../../src/core/progress/levels";

it.each([
  [0, 1],
  [29, 1],
  [30, 2],
  [719, 24],
  [720, 25],
  [100_000, 25],
])("maps %i XP to level %i", (xp, level) => {
  expect(getLevel(xp)).toBe(level);
});

it("restarts the level's XP at each level", () => {
  expect(getXpWithinLevel(38)).toBe(8);
});

it.each([720, 730])("keeps the last level full at %i XP", (xp) => {
  expect(getXpWithinLevel(xp)).toBe(30);
});

it.each([
  { xp: 28, level: 2, starCount: 1 },
  { xp: 0, level: 25, starCount: 72 },
  { xp: 90, level: 2, starCount: 0 },
])("needs $starCount stars from $xp XP to level $level", ({ xp, level, starCount }) => {
  expect(countStarsToLevel(xp, level)).toBe(starCount);
});
