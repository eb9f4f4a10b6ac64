import { createNameKey } from '../../domain/searchText';
import type { SpreadsheetPart } from '../../domain/spreadsheetPart';

function createPartKey({ name, partNumber, categoryName }: SpreadsheetPart): string {
  return createNameKey(JSON.stringify([name, partNumber, categoryName]));
}

/** Returns the `parts` whose name, part number and category match no existing part. Each existing part matches once. */
export function findNewParts(parts: SpreadsheetPart[], existingParts: SpreadsheetPart[]): SpreadsheetPart[] {
  const unmatchedCounts = new Map<string, number>();
  for (const key of existingParts.map(createPartKey)) unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);

  const newParts: SpreadsheetPart[] = [];
  for (const part of parts) {
    const key = createPartKey(part);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    else newParts.push(part);
  }
  return newParts;
}
