import type { PhotoTarget } from './photos';
import { joinDetails } from './text';

export interface FolderSummary {
  id: string;
  target: PhotoTarget;
  /** An automatic folder has its owner's current name. */
  name: string;
  /** Distinguishes folders that have the same name. */
  qualifier: string | null;
  /** The id of a part's category, or else the folder's kind. */
  groupId: string;
  groupName: string;
  photoCount: number;
  coverPhotoId: string | null;
}

export function formatFolderName({ name, qualifier }: FolderSummary): string {
  return joinDetails(name, qualifier);
}

/**
 * Returns a qualifier for each of several folders that share a name. Each folder offers the same
 * attributes in order of preference, and the first attribute on which all differ is used. Without one,
 * the folders are numbered in their given order.
 */
export function createFolderQualifiers(attributesByFolder: (string | null)[][]): (string | null)[] {
  if (attributesByFolder.length === 1) return [null];
  const attributeCount = attributesByFolder[0]?.length ?? 0;
  for (let index = 0; index < attributeCount; index++) {
    const values = attributesByFolder.map((attributes) => attributes[index] ?? null);
    if (new Set(values).size === values.length) return values;
  }
  return attributesByFolder.map((_attributes, index) => `No. ${index + 1}`);
}
