import { timerListAtom } from "../../../atoms/tools";
import { removeRecord } from "../../../core/storage/records";
import { readClock } from "../../../core/time/readClock";
import { createIdleTimer, findReusableTimer, startCountdown } from "../../../core/tools/timers";
import { useRecordActions } from "../../../hooks/useRecordActions";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServices } from "../../../hooks/useServices";
import type { TimerSetup } from "../../../models/Timer";
import { TIMER_LIST } from "../services/recordLists";

/** Returns a function that adds a running timer, and resolves with whether it did. */
export function useStartTimer(): (setup: TimerSetup) => Promise<boolean> {
  const { clock, random, store } = useServices();
  const { checkCapacity } = useRecordActions(TIMER_LIST);
  const runAction = useRunAction();

  return async (setup) => {
    const now = readClock(clock);
    const reusedId = findReusableTimer(store.get(timerListAtom), setup, now)?.id;
    if (reusedId === undefined && !checkCapacity()) return false;

    const id = reusedId ?? random.createUuid();
    const timer = startCountdown(createIdleTimer(id, setup), now, random.createUuid());
    return runAction((services) =>
      timerListAtom.update(services, (timers) => [...removeRecord(timers, id), timer]),
    );
  };
}
