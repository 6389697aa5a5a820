import { atom } from "jotai";

import { progressAtom } from "../../../atoms/progress";
import { createSerialQueue } from "../../../core/async/createSerialQueue";
import type { Progress } from "../../../models/Progress";
import type { HistoryServices } from "./morningHistory";

const queueAtom = atom(() => createSerialQueue());

/** Serializes the writers of `progressAtom`, so that none reads a value that is later rolled back. */
export function enqueueProgressTask(
  { store }: HistoryServices,
  task: () => Promise<void>,
): Promise<void> {
  return store.get(queueAtom)(task);
}

export function changeProgress(
  services: HistoryServices,
  updateValue: (progress: Progress) => Progress,
): Promise<void> {
  return enqueueProgressTask(services, () => progressAtom.update(services, updateValue));
}
