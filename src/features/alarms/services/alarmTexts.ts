import type { TFunction } from "i18next";

import { joinDetails } from "../../../core/i18n/joinDetails";
import type { AlarmTemplate } from "../../../models/Alarm";
import type { Profile } from "../../../models/Profile";
import { getCallerName } from "../../callers";

export function getProfileName(t: TFunction, { kind, name }: Profile): string {
  return kind === "custom" ? name : t(`profiles.${kind}`);
}

export function describeWakeOptions(
  t: TFunction,
  { quiet, callerId, testType }: AlarmTemplate,
): string {
  return quiet
    ? t("alarmForm.quiet")
    : joinDetails([getCallerName(t, callerId), t(`tests.${testType}`)]);
}
