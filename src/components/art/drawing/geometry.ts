export type Point = readonly [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Bounds extends Size {
  x: number;
  y: number;
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** `angleDeg` runs clockwise from 12 o'clock, here and in every other drawing function. */
export function getPolarPoint([x, y]: Point, radius: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [
    roundCoordinate(x + radius * Math.sin(angleRad)),
    roundCoordinate(y - radius * Math.cos(angleRad)),
  ];
}

/** A value from 0 to 1 that looks random and is the same on every render. `base` is a prime. */
export function getHaltonValue(index: number, base: number): number {
  let value = 0;
  let weight = 1;
  for (let remainder = index + 1; remainder > 0; remainder = Math.floor(remainder / base)) {
    weight /= base;
    value += weight * (remainder % base);
  }
  return value;
}

/** Joins `count` subpaths into one path, because each SVG element costs a native view. */
export function repeatPath(count: number, getSubpath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => getSubpath(index)).join("");
}

/** Joins `count` subpaths that are evenly spaced around a full turn. */
export function repeatPathRadially(
  count: number,
  getSubpath: (angleDeg: number) => string,
): string {
  return repeatPath(count, (index) => getSubpath((index * 360) / count));
}

/** Joins `count` subpaths that are spread over `bounds`. `scale` varies from 0.5 to 1. */
export function scatterPath(
  count: number,
  bounds: Bounds,
  getSubpath: (point: Point, scale: number) => string,
): string {
  return repeatPath(count, (index) => {
    const x = roundCoordinate(bounds.x + bounds.width * getHaltonValue(index, 2));
    const y = roundCoordinate(bounds.y + bounds.height * getHaltonValue(index, 3));
    return getSubpath([x, y], roundCoordinate(0.5 + getHaltonValue(index, 5) / 2));
  });
}

export function getEllipsePath([x, y]: Point, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function getCirclePath(center: Point, radius: number): string {
  return getEllipsePath(center, radius, radius);
}

export function getRectPath([x, y]: Point, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function getRoundedRectPath(
  [x, y]: Point,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x} ${y + radius}${arc} ${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}H${x + radius}${arc} ${x} ${bottom - radius}z`
  );
}

export function getPolygonPath(points: Point[]): string {
  return `M${points.join("L")}z`;
}

export function getPolarPolygonPath(
  center: Point,
  vertices: [radius: number, angleDeg: number][],
): string {
  return getPolygonPath(
    vertices.map(([radius, angleDeg]) => getPolarPoint(center, radius, angleDeg)),
  );
}

export function getRegularPolygonPath(center: Point, radius: number, sideCount: number): string {
  return getPolarPolygonPath(
    center,
    Array.from({ length: sideCount }, (_, index) => [radius, (index * 360) / sideCount]),
  );
}

export function getStarPath(
  center: Point,
  outerRadius: number,
  innerRadius: number,
  tipCount: number,
): string {
  return getPolarPolygonPath(
    center,
    Array.from({ length: 2 * tipCount }, (_, index) => [
      index % 2 === 0 ? outerRadius : innerRadius,
      (index * 180) / tipCount,
    ]),
  );
}

/** An open clockwise arc of at most 180 degrees. */
export function getArcPath(
  center: Point,
  radius: number,
  startDeg: number,
  endDeg: number,
): string {
  const start = getPolarPoint(center, radius, startDeg);
  const end = getPolarPoint(center, radius, endDeg);
  return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
}

export function getRadialLinePath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  angleDeg: number,
): string {
  return `M${getPolarPoint(center, innerRadius, angleDeg)}L${getPolarPoint(center, outerRadius, angleDeg)}`;
}
