import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { toCalendarDate, type CalendarDate } from './calendarDate';
import type { Photo, PhotoFolder } from './records';

export const PROJECT_FOLDER_NAME = 'Project';
export const MISSING_PHOTO_MESSAGE = 'This photo isn’t on this phone yet.';

/** The kind of automatic folder that each type of owner has. */
const AUTOMATIC_FOLDER_KINDS = {
  project: 'auto_project',
  part: 'auto_part',
  donor: 'auto_donor',
  clearanceCheck: 'auto_clearance',
} as const satisfies Record<string, PhotoFolder['kind']>;

export type PhotoOwnerType = keyof typeof AUTOMATIC_FOLDER_KINDS;

export interface PhotoOwner {
  type: PhotoOwnerType;
  id: string;
}

/** Where photos are filed: the owner of an automatic folder, or a custom folder. */
export interface PhotoTarget {
  type: PhotoOwnerType | 'photoFolder';
  id: string;
}

/** The photos of one folder, or all of the project's when `folderId` is null. */
export interface PhotoScope {
  projectId: string;
  folderId: string | null;
}

/** A photo whose files are written and whose record is not. */
export type StagedPhoto = Pick<Photo, 'id' | 'takenAt' | 'width' | 'height'>;

export const stagedPhotosSchema = z.array(z.custom<StagedPhoto>());

/** An automatic folder's id derives from its owner, so two devices that create it offline create one folder. */
export function getFolderId({ type, id }: PhotoTarget): string {
  return type === 'photoFolder' ? id : `${AUTOMATIC_FOLDER_KINDS[type]}_${id}`;
}

/** Returns the fields of the folder of `owner`. It stores no name, because it shows its owner's. */
export function createAutomaticFolder(projectId: string, owner: PhotoOwner) {
  return { id: getFolderId(owner), projectId, kind: AUTOMATIC_FOLDER_KINDS[owner.type], refId: owner.id, name: '' };
}

export function getProjectFolderId(projectId: string): string {
  return getFolderId({ type: 'project', id: projectId });
}

export function getPhotoDate({ takenAt }: Photo): CalendarDate {
  return toCalendarDate(new Date(takenAt));
}

export interface CaptureTags {
  /** `YYYY:MM:DD HH:MM:SS`, in the camera's local time. */
  DateTimeOriginal?: string;
  /** `+HH:MM`. Without it, the device's time zone applies. */
  OffsetTimeOriginal?: string;
}

/** A time without an offset can be this far ahead of the device's clock and still be correct. */
const MAX_TIME_ZONE_DIFFERENCE_MS = 26 * 60 * 60 * 1000;

/** Returns null for a missing or blank date, and for a future one from a camera whose clock is wrong. */
export function parseCaptureTime(tags: CaptureTags, now: Date): Date | null {
  const match = /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/.exec(tags.DateTimeOriginal ?? '');
  if (!match) return null;
  const [, year, month, day, time] = match;
  const offset = /^[+-]\d\d:\d\d/.exec(tags.OffsetTimeOriginal ?? '')?.[0] ?? '';
  const captureTime = parseISO(`${year}-${month}-${day}T${time}${offset}`);
  if (Number.isNaN(captureTime.getTime())) return null;
  return captureTime.getTime() > now.getTime() + MAX_TIME_ZONE_DIFFERENCE_MS ? null : captureTime;
}
