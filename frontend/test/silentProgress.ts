import type { ProgressContext } from '../src/domain/progress';

export function createSilentProgress(): ProgressContext {
  return { signal: new AbortController().signal, reportProgress() {} };
}

/** Returns a context that cancels its operation at the first progress report with `label`. */
export function createCancellingProgress(label: string): ProgressContext {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    reportProgress(progress) {
      if (progress.label === label) controller.abort();
    },
  };
}
