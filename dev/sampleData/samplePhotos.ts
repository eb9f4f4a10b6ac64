import { selectRecords } from '@fendertag/frontend/src/db/readRecords';
import { updateRecord } from '@fendertag/frontend/src/db/saveRecords';
import type { PhotoOwner } from '@fendertag/frontend/src/domain/photos';

import { seedPhotos, type PhotoRow } from '../samplePictures/seedPhotos';
import type { SampleBuild, SampleContext } from './sampleTypes';

function getPartOwner(build: SampleBuild, partName: string): PhotoOwner {
  return { type: 'part', id: build.getPartId(partName) };
}

function listRamblerPhotos(rambler: SampleBuild): PhotoRow[] {
  const project: PhotoOwner = { type: 'project', id: rambler.projectId };
  const getPart = (partName: string) => getPartOwner(rambler, partName);
  return [
    [project, 'ramblerPainted', 1, 'Back from the paint shop'],
    [project, 'ramblerPrimer', 120, 'Glass out, in primer'],
    [project, 'ramblerBarn', 520, 'As found in the barn'],
    [{ type: 'donor', id: rambler.getDonorId('Marlin') }, 'marlin', 518, 'Before the engine came out'],
    [{ type: 'donor', id: rambler.getDonorId('Hornet') }, 'hornet', 517],
    [getPart('Alternator'), 'alternator', 97, 'Cleaned up, before the rewind'],
    [getPart('Alternator'), 'alternatorStator', 96, 'New stator windings'],
    [getPart('Alternator'), 'alternatorRebuilt', 95, 'Rebuilt and bench tested'],
    [getPart('Engine block'), 'engineBlock', 330, 'Back from the machine shop'],
    [getPart('Camshaft'), 'camshaft', 329],
    [getPart('Front coil spring'), 'coilSpring', 328],
    [getPart('Shock absorber'), 'shockAbsorber', 121],
    [getPart('Driveshaft'), 'driveshaft', 93],
    [getPart('Universal joint'), 'universalJoint', 92],
    [getPart('Radiator'), 'radiator', 94],
    [getPart('Brake rotor'), 'brakeRotor', 23],
    [getPart('Steel wheel'), 'wheel', 22],
    [getPart('Battery'), 'battery', 21],
    [getPart('Headlight'), 'headlight', 20],
    [getPart('Clutch kit'), 'clutch', 19],
    [getPart('Cylinder head'), 'cylinderHead', 18],
    [getPart('Carburettor'), 'carburettor', 6],
    [getPart('Exhaust header'), 'exhaustHeader', 5],
    [getPart('Flywheel'), 'flywheel', 4, 'Resurfaced'],
    [getPart('Gauge cluster'), 'gaugeCluster', 3],
    [getPart('Steering wheel'), 'steeringWheel', 2],
  ];
}

export async function seedSamplePhotos({ transaction, services, rambler, boat }: SampleContext): Promise<void> {
  /** The first of `rows` becomes the cover. */
  async function seedBuildPhotos({ projectId }: SampleBuild, rows: PhotoRow[]) {
    const [coverPhotoId = null] = await seedPhotos(transaction, services, projectId, rows);
    await updateRecord(transaction, 'project', projectId, { coverPhotoId });
  }

  const checkRows = (await selectRecords(transaction, 'clearanceCheck', {}))
    .filter((check) => check.pointA === 'Pulley')
    .map(({ id }): PhotoRow => [{ type: 'clearanceCheck', id }, 'pulleyClearance', 2]);
  await seedBuildPhotos(rambler, [...listRamblerPhotos(rambler), ...checkRows]);
  await seedBuildPhotos(boat, [
    [{ type: 'project', id: boat.projectId }, 'boat', 140, 'Last run of the season'],
    [getPartOwner(boat, 'Propeller'), 'propeller', 30],
  ]);
}
