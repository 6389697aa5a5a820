import {
  getSceneCrop,
  HORIZON_Y,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from "../../../../../src/components/art/scenes/sceneLayout";

const SCREEN_SIZES = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 412, height: 960 },
];
const CARD_SIZES = [
  { width: 328, height: 140 },
  { width: 104, height: 140 },
  { width: 1024, height: 768 },
];

it.each([...SCREEN_SIZES, ...CARD_SIZES])("crops $width by $height inside the scene", (size) => {
  const { x, y, width, height } = getSceneCrop(size);

  const margins = [x, y, SCENE_WIDTH - x - width, SCENE_HEIGHT - y - height];

  expect(Math.min(...margins)).toBeCloseTo(0);
});

it.each(SCREEN_SIZES)(
  "keeps the horizon above the lower 60% of a $width by $height screen",
  (size) => {
    const { y, height } = getSceneCrop(size);

    expect((HORIZON_Y - y) / height).toBeLessThan(0.4);
  },
);

it.each(CARD_SIZES)("keeps the horizon visible on a $width by $height card", (size) => {
  const { y, height } = getSceneCrop(size);

  expect(y).toBeLessThan(HORIZON_Y);
  expect(y + height).toBeGreaterThan(HORIZON_Y);
});
