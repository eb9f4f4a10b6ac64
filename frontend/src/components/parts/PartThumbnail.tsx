import type { PartSummary } from '../../db/partSummaries';
import { IconSquare } from '../IconSquare';

export function PartThumbnail({ part }: { part: PartSummary }) {
  return <IconSquare icon={part.donor ? 'car-outline' : 'construct-outline'} size="thumbnail" />;
}
