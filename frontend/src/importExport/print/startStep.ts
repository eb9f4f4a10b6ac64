import { throwIfAborted, type Progress, type ProgressContext } from '../../domain/progress';

/** Precedes synchronous work: yields to the event loop, so that `progress` renders and Cancel takes effect. */
export async function startStep({ signal, reportProgress }: ProgressContext, progress: Progress): Promise<void> {
  reportProgress(progress);
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(signal);
}
