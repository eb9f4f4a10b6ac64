export interface Progress {
  /** Shown to the builder, such as "Adding photo 3 of 12". */
  label: string;
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
}

/** What a long operation receives. It checks `signal.aborted` between its steps. */
export interface ProgressContext {
  signal: AbortSignal;
  reportProgress: (progress: Progress) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted by its signal');
}
