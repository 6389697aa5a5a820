import type { PieceId } from "../../../models/artIds";
import type { Point, Size } from "../drawing/geometry";

export const CABINET_WIDTH = 360;
export const CABINET_HEIGHT = 424;

export interface Niche extends Size {
  /** The center of the niche's floor. */
  base: Point;
  pieceScale: number;
}

const SIDE_NICHE = { width: 84, height: 68, pieceScale: 0.6 };

export const PIECE_NICHES: Record<PieceId, Niche> = {
  teacup: { ...SIDE_NICHE, base: [64, 116] },
  rooster: { ...SIDE_NICHE, base: [296, 116] },
  lantern: { ...SIDE_NICHE, base: [64, 192] },
  telephone: { ...SIDE_NICHE, base: [296, 192] },
  sundial: { width: 132, height: 92, pieceScale: 0.8, base: [180, 392] },
};

export const TOKEN_SPACING = 13;

interface TokenShelf {
  x: number;
  y: number;
  slotCount: number;
}

const WIDE_SHELF_YS = [217, 236, 255, 274, 293];
const NARROW_SHELF_YS = [316, 335, 354, 373, 392];

/** In the order in which they fill. */
export const TOKEN_SHELVES: TokenShelf[] = [
  ...WIDE_SHELF_YS.map((y) => ({ x: 24, y, slotCount: 24 })),
  ...NARROW_SHELF_YS.flatMap((y) => [25, 257].map((x) => ({ x, y, slotCount: 6 }))),
];

/** The center of the base of each of the 180 tokens. */
export const TOKEN_POSITIONS: Point[] = TOKEN_SHELVES.flatMap(({ x, y, slotCount }) =>
  Array.from({ length: slotCount }, (_, index): Point => [x + (index + 0.5) * TOKEN_SPACING, y]),
);
