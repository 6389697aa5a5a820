export type Axis = "lat" | "lng";

/** One latitude or longitude as written, before its range is checked. */
export interface ParsedCoordinate {
  degrees: number;
  /** Known when the text has a hemisphere letter or a label. */
  axis: Axis | undefined;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
  errorCause: "minutesOutOfRange" | "conflictingSign" | "wrongAxis" | undefined;
}

const NUMBER = String.raw`(\d+(?:[.,]\d+|\.)?|\.\d+)`;
const COORDINATE_PATTERN = new RegExp(
  [
    `^(?:(lat|lng) )?([nsew])? ?([+-])? ?${NUMBER}`,
    `(?: ?°|(?: ?[°:] ?| )${NUMBER}`,
    `(?: ?'|(?: ?[':] ?| )${NUMBER}(?: ?")?)?)?`,
    " ?([nsew])?$",
  ].join(""),
);

const AXIS_BY_MARKER: Partial<Record<string, Axis>> = {
  lat: "lat",
  n: "lat",
  s: "lat",
  lng: "lng",
  e: "lng",
  w: "lng",
};

/** `text` comes from `normalizeCoordinateText`. Returns null when it is not one coordinate. */
export function parseCoordinate(text: string): ParsedCoordinate | null {
  const match = COORDINATE_PATTERN.exec(text.trim());
  if (match === null) return null;
  const [, label = "", leadingLetter = "", sign, degrees, minutes, seconds, trailingLetter = ""] =
    match;
  const hemisphere = leadingLetter + trailingLetter;
  const partTexts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasInnerFraction = partTexts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hemisphere.length > 1 || hasInnerFraction) return null;

  const parts = partTexts.map((part) => Number(part.replace(",", ".")));
  const magnitude = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const isSouthOrWest = hemisphere === "s" || hemisphere === "w";
  const axis = AXIS_BY_MARKER[hemisphere] ?? AXIS_BY_MARKER[label];

  function findErrorCause(): ParsedCoordinate["errorCause"] {
    if (parts.slice(1).some((part) => part >= 60)) return "minutesOutOfRange";
    if (hemisphere && sign && isSouthOrWest !== (sign === "-")) return "conflictingSign";
    if (label && AXIS_BY_MARKER[label] !== axis) return "wrongAxis";
    return undefined;
  }

  const isNegative = magnitude > 0 && (isSouthOrWest || sign === "-");
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis,
    partCount: parts.length,
    errorCause: findErrorCause(),
  };
}
