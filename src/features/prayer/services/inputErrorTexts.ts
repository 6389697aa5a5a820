import type { TFunction } from "i18next";

import type { Axis } from "../../../core/cities/parseCoordinate";
import {
  type CoordinatesErrorCause,
  MAX_COORDINATES_LENGTH,
} from "../../../core/cities/parseCoordinates";
import type { Formatter } from "../../../core/i18n/createFormatter";
import type { CalibrationError } from "../../../core/prayer/calibratePrayerOffsets";
import { MINUTE_MS } from "../../../core/time/units";
import { MAX_DEGREES, MAX_PRAYER_OFFSET_MIN } from "../../../models/PrayerConfig";

export function describeCoordinatesError(
  t: TFunction,
  cause: CoordinatesErrorCause,
  axis: Axis,
): string {
  if (cause === "tooLong") return t("common.tooLong", { limit: MAX_COORDINATES_LENGTH });
  return t(`prayerLocation.errors.${cause}`, { limit: MAX_DEGREES[axis] });
}

export function describeCalibrationError(
  t: TFunction,
  { formatDuration }: Formatter,
  error: Exclude<CalibrationError, { cause: "noTimes" }>,
): string {
  if (error.cause !== "tooFar") return t(`prayerCalibration.${error.cause}`);
  return t("prayerCalibration.tooFar", {
    duration: formatDuration(Math.abs(error.differenceMin) * MINUTE_MS),
    limit: formatDuration(MAX_PRAYER_OFFSET_MIN * MINUTE_MS),
  });
}
