/**
 * Starts consuming `source` now, and returns its items for one later reader. An error reaches the
 * reader after the items that preceded it.
 */
export function readAhead<Item>(source: AsyncIterable<Item>): AsyncIterable<Item> {
  const queue: Item[] = [];
  let notifyReader: (() => void) | undefined;
  let isSettled = false;

  async function fillQueue(): Promise<void> {
    for await (const item of source) {
      queue.push(item);
      notifyReader?.();
    }
  }

  function markSettled(): void {
    isSettled = true;
    notifyReader?.();
  }

  const completion = fillQueue();
  completion.then(markSettled, markSettled);

  async function* readQueue(): AsyncGenerator<Item> {
    while (queue.length > 0 || !isSettled) {
      if (queue.length > 0) yield* queue.splice(0);
      else await new Promise<void>((resolve) => (notifyReader = resolve));
    }
    await completion;
  }

  return readQueue();
}
