import type { TypedRecord } from '../domain/records';
import { PhotoThumbnail } from './photos/PhotoThumbnail';
import { RECORD_ICONS } from './recordIcons';

/** The leading picture of a row in a list of mixed record types. */
export function RecordThumbnail({ target: { type, record } }: { target: TypedRecord }) {
  return <PhotoThumbnail photoId={type === 'photo' ? record.id : null} icon={RECORD_ICONS[type]} />;
}
