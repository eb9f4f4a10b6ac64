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
