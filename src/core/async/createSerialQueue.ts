type Enqueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A task's failure reaches only its own caller. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}
