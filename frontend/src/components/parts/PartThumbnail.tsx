import type { PartSummary } from '../../db/partSummaries';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

export function PartThumbnail({ part }: { part: PartSummary }) {
  return <PhotoThumbnail photoId={part.photoId} icon={part.donor ? 'car-outline' : 'construct-outline'} />;
}
