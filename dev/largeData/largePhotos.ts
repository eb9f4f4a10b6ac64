import type { PhotoOwner } from '@fendertag/frontend/src/domain/photos';

import type { PictureName } from '../samplePictures/renderPictures';
import { seedPhotos, type PhotoRow } from '../samplePictures/seedPhotos';
import type { LargeContext } from './largeContext';

const PHOTOS_PER_FOLDER = 12;
const BUILD_DURATION_DAYS = 1500;
const PICTURE_NAMES: PictureName[] = ['alternator', 'flywheel', 'carburettor', 'battery', 'camshaft', 'coilSpring'];

/** Spreads `photoCount` photos evenly over the folders of the first `photoFolderCount` parts. */
export async function seedLargePhotos({
  transaction,
  services,
  parameters,
  random,
  projectId,
  parts,
}: LargeContext): Promise<void> {
  const { photoCount = PHOTOS_PER_FOLDER, photoFolderCount = Math.ceil(photoCount / PHOTOS_PER_FOLDER) } = parameters;
  const rows = Array.from({ length: photoCount }, (_value, index): PhotoRow => {
    const part = parts[index % photoFolderCount];
    const owner: PhotoOwner = part ? { type: 'part', id: part.id } : { type: 'project', id: projectId };
    return [owner, random.pickItem(PICTURE_NAMES), random.nextInteger(BUILD_DURATION_DAYS)];
  });
  await seedPhotos(transaction, services, projectId, rows);
}
