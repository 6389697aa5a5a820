import type { TFunction } from "i18next";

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
  return quiet ? t("alarmForm.quiet") : `${getCallerName(t, callerId)} · ${t(`tests.${testType}`)}`;
}
