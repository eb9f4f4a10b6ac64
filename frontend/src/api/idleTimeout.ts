const IDLE_TIMEOUT_MS = 10_000;

export interface RequestControl {
  signal: AbortSignal;
  onProgress: () => void;
}

/**
 * Aborts `sendRequest` with `parentSignal`, or after `IDLE_TIMEOUT_MS` without progress. A limit on the
 * total time would fail the same large photo or page on every retry over a slow connection.
 */
export async function runWithIdleTimeout<Result>(
  parentSignal: AbortSignal | undefined,
  sendRequest: (control: RequestControl) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  let isSettled = false;

  function restartTimer() {
    clearTimeout(timer);
    // Progress events are throttled, so one can arrive after the response.
    if (!isSettled) timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  }

  if (parentSignal?.aborted) abortRequest();
  parentSignal?.addEventListener('abort', abortRequest);
  try {
    return await sendRequest({ signal: controller.signal, onProgress: restartTimer });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortRequest);
  }
}
