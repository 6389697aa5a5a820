import type { TFunction } from "i18next";

import type { Formatter } from "../../../core/i18n/createFormatter";
import { getTimeToWakeMs } from "../../../core/progress/morningMetrics";
import { SECOND_MS } from "../../../core/time/units";
import { toLocalTime } from "../../../core/time/zonedTime";
import type { Morning } from "../../../models/Morning";
import { QUICK_STAR_LIMIT_MS, type StarId } from "../../../models/stars";

export interface MorningOutcome {
  morning: Morning;
  /** Null unless the get-up proof is still to come. */
  proofDueAtMs: number | null;
  isProofOff: boolean;
}

interface TextContext {
  t: TFunction;
  formatter: Formatter;
  timeZone: string;
}

export type StarStatus = "earned" | "missed" | "pending";

export function getStarStatus(
  starId: StarId,
  { morning, proofDueAtMs }: MorningOutcome,
): StarStatus {
  if (morning.stars[starId]) return "earned";
  return starId === "stillUp" && proofDueAtMs !== null ? "pending" : "missed";
}

function explainQuickStar(morning: Morning, { t, formatter }: TextContext): string {
  const timeToWakeMs = getTimeToWakeMs(morning);
  return morning.stars.quick && timeToWakeMs !== null
    ? t("mornings.awakeIn", { duration: formatter.formatDuration(timeToWakeMs, SECOND_MS) })
    : t("morningResult.notQuick", { duration: formatter.formatDuration(QUICK_STAR_LIMIT_MS) });
}

function explainStillUpStar(
  { morning, proofDueAtMs, isProofOff }: MorningOutcome,
  { t, formatter, timeZone }: TextContext,
): string {
  if (morning.stars.stillUp)
    return t(isProofOff ? "morningResult.proofOff" : "morningResult.proofPassed");
  if (proofDueAtMs === null) return t(isProofOff ? "mornings.gaveUp" : "morningResult.proofMissed");
  return t("morningResult.proofDue", {
    time: formatter.formatTime(toLocalTime(proofDueAtMs, timeZone)),
  });
}

/** Says why a star was earned or missed, or when it can still be earned. */
export function explainStar(starId: StarId, outcome: MorningOutcome, context: TextContext): string {
  switch (starId) {
    case "awake":
      return context.t(outcome.morning.stars.awake ? "morningResult.passed" : "mornings.gaveUp");
    case "quick":
      return explainQuickStar(outcome.morning, context);
    case "stillUp":
      return explainStillUpStar(outcome, context);
  }
}
