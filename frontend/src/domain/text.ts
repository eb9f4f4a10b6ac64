export const MAX_NAME_LENGTH = 200;
/** A history entry holds the old and the new notes, and must fit in one 64 KiB sync record. */
export const MAX_NOTES_LENGTH = 8000;

/** Joins the non-empty `details` into one caption line. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
