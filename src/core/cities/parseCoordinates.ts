import type { Coordinates } from "../../models/City";
import { MAX_DEGREES } from "../../models/PrayerConfig";
import { normalizeCoordinateText } from "./normalizeCoordinateText";
import { type Axis, parseCoordinate, type ParsedCoordinate } from "./parseCoordinate";

/** Long enough for the address of a web map. */
export const MAX_COORDINATES_LENGTH = 500;

export type CoordinatesErrorCause =
  | "missing"
  | "tooLong"
  | "invalidFormat"
  /** The text has several readings: "51,5" is one decimal number or a pair. */
  | "ambiguous"
  /** Beyond MAX_DEGREES. */
  | "outOfRange"
  /** Minutes or seconds of 60 or more. */
  | "minutesOutOfRange"
  /** The sign contradicts the hemisphere: "-33 N". */
  | "conflictingSign"
  /** A latitude with E or W, or a longitude with N or S. */
  | "wrongAxis";

export type CoordinatesResult =
  | { isOk: true; coordinates: Coordinates }
  | { isOk: false; cause: CoordinatesErrorCause; axis: Axis };

type Pair = [ParsedCoordinate, ParsedCoordinate];

const SEPARATOR_PATTERN = / ?[,;/] ?| /g;

/** Matches a hemisphere letter that is the only separator, as in "51.5n0.12w". */
const JOINING_LETTER_PATTERN = /([\d°'"])([nsew])(?=\d)/g;

function createError(cause: CoordinatesErrorCause, axis: Axis): CoordinatesResult {
  return { isOk: false, cause, axis };
}

function findErrorCause(
  coordinate: ParsedCoordinate,
  axis: Axis,
): CoordinatesErrorCause | undefined {
  if (coordinate.errorCause !== undefined) return coordinate.errorCause;
  if ((coordinate.axis ?? axis) !== axis) return "wrongAxis";
  return Math.abs(coordinate.degrees) > MAX_DEGREES[axis] ? "outOfRange" : undefined;
}

function validatePair([lat, lng]: Pair): CoordinatesResult {
  const latCause = findErrorCause(lat, "lat");
  if (latCause !== undefined) return createError(latCause, "lat");
  const lngCause = findErrorCause(lng, "lng");
  if (lngCause !== undefined) return createError(lngCause, "lng");
  return { isOk: true, coordinates: { lat: lat.degrees, lng: lng.degrees } };
}

/** Returns each reading of `text` as two coordinates, preferring those in one notation. */
function listPairs(text: string): Pair[] {
  const spacedText = text.replace(JOINING_LETTER_PATTERN, "$1 $2 ");
  const pairs = [...spacedText.matchAll(SEPARATOR_PATTERN)].flatMap((separator): Pair[] => {
    const first = parseCoordinate(spacedText.slice(0, separator.index));
    const second = parseCoordinate(spacedText.slice(separator.index + separator[0].length));
    return first !== null && second !== null ? [[first, second]] : [];
  });
  const uniformPairs = pairs.filter(([first, second]) => first.partCount === second.partCount);
  return uniformPairs.length > 0 ? uniformPairs : pairs;
}

function parsePairField(text: string, fieldAxis: Axis): CoordinatesResult {
  const singleCoordinate = parseCoordinate(text);
  const isSingle = singleCoordinate !== null && singleCoordinate.errorCause === undefined;
  const [pair, otherPair] = listPairs(text);
  if (pair === undefined) {
    if (singleCoordinate === null) return createError("invalidFormat", fieldAxis);
    const cause = findErrorCause(singleCoordinate, fieldAxis);
    return cause
      ? createError(cause, fieldAxis)
      : createError("missing", fieldAxis === "lat" ? "lng" : "lat");
  }
  if (isSingle || otherPair !== undefined) return createError("ambiguous", fieldAxis);

  const [first, second] = pair;
  const isReversed = first.axis === "lng" && second.axis === "lat";
  return validatePair(isReversed ? [second, first] : pair);
}

/**
 * Parses the latitude and longitude fields. Either may hold the whole pair while the other is
 * blank. An error's `axis` names the field at which to show it.
 */
export function parseCoordinates(latText: string, lngText = ""): CoordinatesResult {
  if (latText.length > MAX_COORDINATES_LENGTH) return createError("tooLong", "lat");
  if (lngText.length > MAX_COORDINATES_LENGTH) return createError("tooLong", "lng");
  const normalizedLat = normalizeCoordinateText(latText);
  const normalizedLng = normalizeCoordinateText(lngText);
  if (normalizedLat === "" && normalizedLng === "") return createError("missing", "lat");
  if (normalizedLng === "") return parsePairField(normalizedLat, "lat");
  if (normalizedLat === "") return parsePairField(normalizedLng, "lng");

  const lat = parseCoordinate(normalizedLat);
  if (lat === null) return createError("invalidFormat", "lat");
  const lng = parseCoordinate(normalizedLng);
  if (lng === null) return createError("invalidFormat", "lng");
  return validatePair([lat, lng]);
}
