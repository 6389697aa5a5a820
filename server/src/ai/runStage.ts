import { AiServiceError } from "../errors/AiServiceError";

interface StageOptions {
  stageName: "transcription" | "chat" | "speech";
  timeoutMs: number;
  signal: AbortSignal;
}

/**
 * Yields the output of `sendRequest`, and aborts it when `timeoutMs` passes without an item. The
 * client's own timeout covers only the response headers.
 */
export async function* runStage<Item>(
  { stageName, timeoutMs, signal }: StageOptions,
  sendRequest: (requestSignal: AbortSignal) => AsyncIterable<Item>,
): AsyncGenerator<Item, void> {
  signal.throwIfAborted();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener("abort", abortRequest);

  try {
    for await (const item of sendRequest(controller.signal)) {
      timer.refresh();
      yield item;
    }
  } catch (cause) {
    signal.throwIfAborted();
    throw controller.signal.aborted
      ? new AiServiceError(`The ${stageName} stage sent nothing for ${timeoutMs} ms`)
      : new AiServiceError(`The ${stageName} stage failed`, { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortRequest);
  }
}
