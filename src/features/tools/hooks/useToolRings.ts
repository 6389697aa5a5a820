import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { ringingToolOccurrencesAtom, timerListAtom } from "../../../atoms/tools";
import type { FiredOccurrence } from "../../../core/platform/Ringer";
import { getTimerOccurrenceId } from "../../../core/tools/timers";
import { useRunAction } from "../../../hooks/useRunAction";
import { runTimerCommand } from "../services/counterCommands";

export interface ToolRing {
  occurrence: FiredOccurrence;
  /** Undefined for an event, and for a timer whose record is missing. */
  extendTimer: (() => void) | undefined;
}

export function useToolRings(): { rings: ToolRing[]; stopAllRings: () => void } {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const occurrences = useAtomValue(ringingToolOccurrencesAtom);
  const timers = useAtomValue(timerListAtom);

  function stopRing({ id }: FiredOccurrence): void {
    void runAction(({ ringer }) => ringer.stopRinging(id), t("common.actionFailed"));
  }

  async function extendTimer(timerId: string, occurrence: FiredOccurrence): Promise<void> {
    const isExtended = await runAction((services) => runTimerCommand(services, timerId, "extend"));
    if (isExtended) stopRing(occurrence);
  }

  return {
    rings: occurrences.map((occurrence) => {
      const timer = timers.find((candidate) => getTimerOccurrenceId(candidate) === occurrence.id);
      return { occurrence, extendTimer: timer && (() => extendTimer(timer.id, occurrence)) };
    }),
    stopAllRings: () => occurrences.forEach(stopRing),
  };
}
