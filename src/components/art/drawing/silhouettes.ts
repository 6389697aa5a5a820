import {
  getPolarPoint,
  getPolarPolygonPath,
  getPolygonPath,
  type Point,
  repeatPathRadially,
} from "./geometry";

/** One side of a pine of height 1, as offsets from its tip. */
const PINE_PROFILE: Point[] = [
  [0.07, 0.2],
  [0.035, 0.19],
  [0.12, 0.38],
  [0.065, 0.365],
  [0.165, 0.56],
  [0.095, 0.54],
  [0.205, 0.74],
  [0.125, 0.72],
  [0.245, 0.92],
  [0.02, 0.89],
  [0.02, 1],
];

export function getPinePath([x, groundY]: Point, height: number): string {
  const tipY = groundY - height;
  const getSide = (sign: number): Point[] =>
    PINE_PROFILE.map(([offsetX, offsetY]) => [
      x + sign * offsetX * height,
      tipY + offsetY * height,
    ]);
  return getPolygonPath([[x, tipY], ...getSide(1), ...getSide(-1).reverse()]);
}

export function getSparklePath([x, y]: Point, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}z`;
}

export function getRaysPath(center: Point, radius: number, rayCount: number): string {
  const halfWidthDeg = 90 / rayCount;
  return repeatPathRadially(rayCount, (angleDeg) =>
    getPolarPolygonPath(center, [
      [0, 0],
      [radius, angleDeg - halfWidthDeg],
      [radius, angleDeg + halfWidthDeg],
    ]),
  );
}

/** A leaf that grows from `stem` toward `angleDeg`. A larger `spreadDeg` makes it broader. */
export function getLeafPath(stem: Point, length: number, angleDeg: number, spreadDeg = 38): string {
  const tip = getPolarPoint(stem, length, angleDeg);
  const firstControl = getPolarPoint(stem, length * 0.55, angleDeg - spreadDeg);
  const secondControl = getPolarPoint(stem, length * 0.55, angleDeg + spreadDeg);
  return `M${stem}Q${firstControl} ${tip}Q${secondControl} ${stem}z`;
}

export function getCrescentPath(center: Point, radius: number): string {
  const upperTip = getPolarPoint(center, radius, -5);
  const lowerTip = getPolarPoint(center, radius, 110);
  const innerRadius = radius * 0.845;
  return `M${upperTip}A${radius} ${radius} 0 1 0 ${lowerTip}A${innerRadius} ${innerRadius} 0 1 1 ${upperTip}z`;
}

/** A pointed arch whose base is centered on the given point. */
export function getArchPath([x, baseY]: Point, width: number, height: number): string {
  const half = width / 2;
  const rise = width * 0.75;
  return (
    `M${x - half} ${baseY}v${rise - height}q0 ${-rise * 0.6} ${half} ${-rise}` +
    `q${half} ${rise * 0.4} ${half} ${rise}V${baseY}z`
  );
}

/** A cloud with a flat base that starts at the given point. */
export function getCloudPath([x, baseY]: Point, width: number): string {
  const getLobe = (radius: number, offsetX: number, offsetY: number): string =>
    `a${radius * width} ${radius * width} 0 0 1 ${offsetX * width} ${offsetY * width}`;
  const lobes = [
    getLobe(0.11, 0.16, -0.09),
    getLobe(0.17, 0.32, -0.08),
    getLobe(0.13, 0.22, 0.06),
    getLobe(0.12, 0.17, 0.06),
    getLobe(0.12, 0.13, 0.05),
  ];
  return `M${x} ${baseY}${lobes.join("")}z`;
}

export function getBirdPath([x, y]: Point, wingspan: number): string {
  const unit = wingspan / 10;
  return (
    `M${x} ${y}q${-2 * unit} ${-2.4 * unit} ${-5 * unit} ${-2 * unit}` +
    `q${3 * unit} ${-1.8 * unit} ${5 * unit} ${0.8 * unit}` +
    `q${2 * unit} ${-3 * unit} ${5 * unit} ${-1.8 * unit}` +
    `q${-3 * unit} 0 ${-5 * unit} ${3 * unit}z`
  );
}
