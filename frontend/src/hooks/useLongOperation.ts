import { useEffect, useRef, useState } from 'react';

import type { Progress, ProgressContext } from '../domain/progress';
import type { ActionResult } from './useDatabaseAction';
import { useErrorReporter } from './useErrorReporter';

/** Runs one cancellable operation at a time. Render `ProgressSheet` while `progress` is not null. */
export function useLongOperation() {
  const reportError = useErrorReporter();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Reports a failure with `failureMessage` as the fallback, stays silent on a cancellation, and never rejects. */
  async function runOperation<Value>(
    operation: (context: ProgressContext) => Promise<Value>,
    failureMessage: string,
  ): Promise<ActionResult<Value>> {
    if (controllerRef.current) return { ok: false };
    const controller = new AbortController();
    controllerRef.current = controller;
    const reportProgress = (nextProgress: Progress) => {
      if (controllerRef.current === controller) setProgress(nextProgress);
    };
    try {
      return { ok: true, value: await operation({ signal: controller.signal, reportProgress }) };
    } catch (error) {
      if (!controller.signal.aborted) reportError(error, failureMessage);
      return { ok: false };
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { runOperation, progress, cancelOperation: () => controllerRef.current?.abort() };
}
