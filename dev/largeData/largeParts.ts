import { listCategories } from '@fendertag/frontend/src/db/categories';
import type { Transaction } from '@fendertag/frontend/src/db/database';
import { createParts } from '@fendertag/frontend/src/db/parts';
import { createRecords } from '@fendertag/frontend/src/db/saveRecords';
import { PART_STATUSES } from '@fendertag/frontend/src/domain/partStatus';
import type { FieldsOf, Part } from '@fendertag/frontend/src/domain/records';

import { RAMBLER_BUILD } from '../sampleData/ramblerBuild';
import type { Random } from './random';

const POSITIONS = 'Front Rear Left Right Upper Lower Inner Outer'.split(' ');
const ASSEMBLIES =
  'axle brake bumper clutch door engine exhaust fender fuel heater hood pump radiator seat steering window'.split(' ');
const PIECES =
  'bearing bolt bracket bushing cable clamp cover gasket hinge hose mount panel seal spring switch valve'.split(' ');
const SUPPLIERS = ['Hilltop Auto', 'Speed Barn', 'Swap meet', 'Valley Radiator', 'Brightwork Plating', null];
const NOTES = [
  '',
  '',
  '',
  'Light surface rust on the flange.',
  'Torque to 35 lb ft with thread locker.',
  'Check the fit before paint.',
];
const WORK_DONE = ['Blasted and primed', 'Threads chased', 'Zinc plated', 'Straightened and welded'];
const PARTS_PER_LOGGED_CHANGE = 5;

function createPastDate(random: Random): string {
  return `${2022 + random.nextInteger(3)}-0${1 + random.nextInteger(9)}-${10 + random.nextInteger(18)}`;
}

export async function seedLargeParts(
  transaction: Transaction,
  projectId: string,
  partCount: number,
  random: Random,
): Promise<Part[]> {
  const { pickItem, nextInteger } = random;
  const categories = await listCategories(transaction, projectId);
  const donors = await createRecords(
    transaction,
    'donor',
    RAMBLER_BUILD.donors.map((donor) => ({ ...donor, projectId })),
  );

  function createPartFields(): FieldsOf<'part'> {
    const status = pickItem(PART_STATUSES);
    return {
      projectId,
      categoryId: pickItem(categories).id,
      donorId: nextInteger(3) === 0 ? pickItem(donors).id : null,
      boxId: null,
      name: `${pickItem(POSITIONS)} ${pickItem(ASSEMBLIES)} ${pickItem(PIECES)}`,
      status,
      partNumber: `${100 + nextInteger(900)}-${1000 + nextInteger(9000)}`,
      supplier: pickItem(SUPPLIERS),
      quantity: pickItem([1, 1, 1, 2, 4]),
      priceCents: nextInteger(10) === 0 ? null : 100 + nextInteger(50_000),
      currency: 'USD',
      weightGrams: nextInteger(4) === 0 ? null : 10 + nextInteger(3000),
      installDate: status === 'installed' ? createPastDate(random) : null,
      notes: pickItem(NOTES),
    };
  }

  const parts = await createParts(transaction, Array.from({ length: partCount }, createPartFields));
  const loggedChanges = parts
    .filter((_part, index) => index % PARTS_PER_LOGGED_CHANGE === 0)
    .map((part): FieldsOf<'modification'> => ({
      projectId,
      partId: part.id,
      kind: 'manual',
      date: createPastDate(random),
      description: pickItem(WORK_DONE),
      fieldChanges: [],
    }));
  await createRecords(transaction, 'modification', loggedChanges);
  return parts;
}
