import { DIFFICULTIES } from "@wakeline/common/challenge/testTypes";

import { SESSION_KINDS, type WakeSession } from "../../models/WakeRecord";

function selectHigher<Item>(ascendingItems: readonly Item[], left: Item, right: Item): Item {
  return ascendingItems.indexOf(right) > ascendingItems.indexOf(left) ? right : left;
}

/** Makes one session of overlapping rings. Ending it ends the occurrences of both. */
export function mergeSessions(current: WakeSession, added: WakeSession): WakeSession {
  const occurrences = [...current.occurrences, ...added.occurrences];
  if (current.kind !== added.kind) {
    const isReplaced = selectHigher(SESSION_KINDS, current.kind, added.kind) === added.kind;
    return { ...(isReplaced ? added : current), occurrences };
  }

  const louderSession = current.options.quiet && !added.options.quiet ? added : current;
  return {
    ...louderSession,
    id: current.id,
    startedAt: current.startedAt,
    occurrences,
    options: {
      ...louderSession.options,
      difficulty: selectHigher(DIFFICULTIES, current.options.difficulty, added.options.difficulty),
      proofDelayMin: current.options.proofDelayMin || added.options.proofDelayMin,
      proofRequiresWater: current.options.proofRequiresWater || added.options.proofRequiresWater,
    },
  };
}
