/** An expected failure. `message` is technical; `userMessage` is shown to the builder. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  return error instanceof Error && (STORAGE_FULL_PATTERN.test(error.message) || isStorageFullError(error.cause));
}

/** Returns the text to show for `error`, or `fallbackMessage` when its cause is unknown. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserFacingError) return error.userMessage;
  if (isStorageFullError(error)) return 'Your phone is out of storage. Free some space and try again.';
  return fallbackMessage;
}
