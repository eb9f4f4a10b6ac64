import {
  describeValidationError,
  idSchema,
  syncRecordSchema,
  timestampSchema,
  type SyncRecord,
} from '@fendertag/protocol';
import { z } from 'zod';

import { UserFacingError } from '../../domain/errors';
import type { Services } from '../../services/services';

// docs/file-formats.md describes this format. Every release must read the backups of earlier ones.

export const BACKUP_FORMAT = 'fendertag-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';

export type BackupServices = Pick<Services, 'fileStore' | 'archiver' | 'clock' | 'generateId'>;

/** The fields that every format version keeps. */
const versionSchema = z.object({ format: z.literal(BACKUP_FORMAT), formatVersion: z.int().positive() });

const manifestSchema = versionSchema.extend({
  createdAt: timestampSchema,
  recordFileCount: z.int().nonnegative(),
  /** The photos whose files the archive holds. */
  photoIds: z.array(idSchema),
});

/** A restore never deletes permanently, so a backup holds no tombstones. */
const recordFileSchema = z.array(syncRecordSchema.refine((record) => !record.isTombstone, 'Must not be a tombstone'));

export type BackupManifest = z.infer<typeof manifestSchema>;

export function getRecordFileName(fileIndex: number): string {
  return `records-${fileIndex + 1}.json`;
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function createForeignFileError(message: string): UserFacingError {
  return new UserFacingError(message, 'This isn’t a Fendertag backup. Choose the .zip file that Back up now made.');
}

export function parseManifest(text: string): BackupManifest {
  const json: unknown = JSON.parse(text);
  const version = versionSchema.safeParse(json);
  if (!version.success) throw createForeignFileError(`Invalid manifest: ${describeValidationError(version.error)}`);
  if (version.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new UserFacingError(
      `Backup formatVersion ${version.data.formatVersion} exceeds the supported version ${BACKUP_FORMAT_VERSION}`,
      'A newer version of Fendertag made this backup. Update the app to restore it.',
    );
  }
  return manifestSchema.parse(json);
}

export function parseRecordFile(text: string): SyncRecord[] {
  return recordFileSchema.parse(JSON.parse(text));
}
