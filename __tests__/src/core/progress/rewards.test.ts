import { REWARDS } from "../../../../src/core/progress/rewards";
import {
  ANIMATED_BACKGROUND_IDS,
  FRAME_IDS,
  PIECE_IDS,
  SCENE_IDS,
} from "../../../../src/models/artIds";
import { TITLE_IDS } from "../../../../src/models/Reward";

it("has one reward for each level from 1 to 25, in order", () => {
  expect(REWARDS.map(({ level }) => level)).toEqual(
    Array.from({ length: 25 }, (_, index) => index + 1),
  );
});

it("awards each item once, apart from the lake and the mosque", () => {
  const itemIds = [
    ...TITLE_IDS,
    ...FRAME_IDS,
    ...PIECE_IDS,
    ...ANIMATED_BACKGROUND_IDS,
    ...SCENE_IDS,
  ];

  expect([...REWARDS.map(({ id }) => id), "mountainLake", "dawnMosque"].sort()).toEqual(
    itemIds.sort(),
  );
});

it("requires Premium for about a third of the rewards", () => {
  expect(REWARDS.filter(({ premium }) => premium)).toHaveLength(8);
});
