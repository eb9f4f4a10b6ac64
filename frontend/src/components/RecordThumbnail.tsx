import type { TypedRecord } from '../domain/records';
import { IconSquare } from './IconSquare';
import { RECORD_ICONS } from './recordIcons';

/** The leading picture of a row in a list of mixed record types. */
export function RecordThumbnail({ target }: { target: TypedRecord }) {
  return <IconSquare icon={RECORD_ICONS[target.type]} size="thumbnail" />;
}
