import type { Bounds, Size } from "../drawing/geometry";

/** Scenes are drawn for a portrait phone, in these units. */
export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 844;

/** The sky gradient ends here, and each scene covers everything below. */
export const HORIZON_Y = 330;

/** Each scene has its landmark and light source within 85 units of this line. */
const FOCUS_Y = 268;

const MIN_FULL_SCREEN_HEIGHT_RATIO = 1.7;

/** Whether `size` has the proportions of a portrait phone, as opposed to a card or thumbnail. */
export function isFullScreen({ width, height }: Size): boolean {
  return height / width >= MIN_FULL_SCREEN_HEIGHT_RATIO;
}

/**
 * Returns the part of a scene that covers `size`. Every full screen has the horizon at the same
 * fraction of its height, which `SceneScrim` relies on. Other sizes are centered on the landmark.
 */
export function getSceneCrop(size: Size): Bounds {
  const scale = Math.max(size.width / SCENE_WIDTH, size.height / SCENE_HEIGHT);
  const width = size.width / scale;
  const height = size.height / scale;
  const y = isFullScreen(size) ? HORIZON_Y * (1 - height / SCENE_HEIGHT) : FOCUS_Y - height / 2;
  return { x: (SCENE_WIDTH - width) / 2, y: Math.max(0, y), width, height };
}
