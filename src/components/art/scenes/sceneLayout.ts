import type { Bounds, Size } from "../drawing/geometry";

/** Scenes are drawn for a portrait phone, in these units. */
export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 844;

/** The sky gradient ends here, and each scene covers everything below. */
export const HORIZON_Y = 330;

/** Each scene has its landmark and light source within 85 units of this line. */
const FOCUS_Y = 268;

/** Returns the part of a scene that covers `size`, centered on the landmark where it can be. */
export function getSceneCrop(size: Size): Bounds {
  const scale = Math.max(size.width / SCENE_WIDTH, size.height / SCENE_HEIGHT);
  const width = size.width / scale;
  const height = size.height / scale;
  return { x: (SCENE_WIDTH - width) / 2, y: Math.max(0, FOCUS_Y - height / 2), width, height };
}
