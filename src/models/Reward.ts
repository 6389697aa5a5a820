import type { AnimatedBackgroundId, FrameId, PieceId, SceneId } from "./artIds";

export const TITLE_IDS = [
  "newRiser",
  "earlyBird",
  "dawnChaser",
  "sunriseCaptain",
  "morningMaster",
] as const;
export type TitleId = (typeof TITLE_IDS)[number];

type RewardItem =
  | { type: "title"; id: TitleId }
  | { type: "frame"; id: FrameId }
  | { type: "piece"; id: PieceId }
  | { type: "background"; id: AnimatedBackgroundId }
  | { type: "scene"; id: SceneId };

export type Reward = RewardItem & { level: number; premium: boolean };

/** A scene is chosen for each alarm, and a piece is always in the cabinet. */
export type EquippableReward = Exclude<Reward, { type: "scene" | "piece" }>;
