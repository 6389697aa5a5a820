import type { CallerId } from "@wakeline/common/callers/callerIds";
import { CALLERS } from "@wakeline/common/callers/callers";
import type { TFunction } from "i18next";

export function getCallerName(t: TFunction, callerId: CallerId | "random"): string {
  return callerId === "random" ? t("callers.random") : CALLERS[callerId].name;
}

export function getCallerRole(t: TFunction, callerId: CallerId | "random"): string {
  return callerId === "random" ? t("callers.randomDescription") : t(`callers.roles.${callerId}`);
}
