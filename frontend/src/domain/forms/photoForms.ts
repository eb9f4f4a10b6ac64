import { z } from 'zod';

import { PROJECT_FOLDER_NAME } from '../photos';
import { isSameName } from '../searchText';
import { createRequiredTextSchema, notesSchema } from './fieldSchemas';

export function createFolderNameSchema(otherFolders: { name: string }[]) {
  const takenNames = [PROJECT_FOLDER_NAME, ...otherFolders.map((folder) => folder.name)];
  return createRequiredTextSchema('Give the folder a name.').refine(
    (name) => !takenNames.some((takenName) => isSameName(takenName, name)),
    'This build already has a folder with that name.',
  );
}

export const photoDetailsSchema = z.object({
  caption: notesSchema.transform((text) => text || null),
  date: z.iso.date().nullable(),
});
