import { insertDonor, insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { EMPTY_PART_FILTER } from '../domain/partFilter';
import { logModification } from './modifications';
import { getPartList } from './partList';
import { updateParts } from './parts';
import { SEARCHABLE_TYPES, searchRecords } from './search';
import { moveToTrash } from './trash';

let database, project, alternator;

beforeEach(async () => {
  database = await createTestDatabase();
  project = await insertProject(database);
  const donor = await insertDonor(database, project.id);
  alternator = await insertPart(database, project.id, { donorId: donor.id, priceCents: 98765, partNumber: 'ALT 7127' });
  await insertPart(database, project.id, { name: 'Adjuster bracket', notes: 'Holds the alternator' });
  await insertPart(database, project.id, { name: 'Étrier' });
  await insertPart(database, project.id, { name: 'Фара' });
  await insertPart(database, project.id, { name: 'Control arm', partNumber: 'DORMAN 520-337' });
  await insertPart(database, project.id, { name: '1000 grit paper' });
});

const searchEverything = (query) => database.read((reader) => searchRecords(reader, query, SEARCHABLE_TYPES, 10));

async function searchGlobalPartNames(query) {
  return (await searchEverything(query)).filter(({ type }) => type === 'part').map(({ record }) => record.name);
}

async function searchListPartNames(searchQuery) {
  const query = {
    projectId: project.id,
    searchQuery,
    filter: EMPTY_PART_FILTER,
    sortOrder: 'name',
    collapsedCategoryIds: [],
  };
  const { sections } = await database.read((reader) => getPartList(reader, query, 10));
  return sections.flatMap((section) => section.parts.map((part) => part.name));
}

describe.each([
  ['global search', searchGlobalPartNames],
  ['the parts list', searchListPartNames],
])('%s', (_label, searchPartNames) => {
  test.each([
    ['etrier', ['Étrier']],
    ['фара', ['Фара']],
    ['520337', ['Control arm']],
    ['alt-7127', ['Alternator']],
    ['marlin alternator ', ['Alternator']],
    ['arm CONTROL', ['Control arm']],
    ['100%', []],
    ['_', []],
    ["'", []],
    ['<b>', []],
  ])('for "%s" finds %j', async (query, expectedNames) => {
    expect(await searchPartNames(query)).toEqual(expectedNames);
  });
});

test('a name match ranks before a notes match', async () => {
  expect(await searchGlobalPartNames('alternator')).toEqual(['Alternator', 'Adjuster bracket']);
});

test('prices are not searchable', async () => {
  expect(await searchEverything('987')).toEqual([]);
});

test('a logged change is found with its part and project', async () => {
  await database.write((transaction) =>
    logModification(transaction, alternator.id, { description: 'Rewound', date: '2026-02-08' }),
  );

  expect(await searchEverything('rewound')).toMatchObject([
    { type: 'modification', part: { name: 'Alternator' }, projectName: 'Red Rambler' },
  ]);
});

test('a replaced part number is found in the history', async () => {
  await database.write((transaction) => updateParts(transaction, [alternator.id], { partNumber: 'NEW-1' }));

  expect(await searchEverything('7127')).toMatchObject([{ type: 'modification' }]);
});

test('the records of a deleted project are not found', async () => {
  await database.write((transaction) => moveToTrash(transaction, 'project', [project.id]));

  expect(await searchEverything('marlin')).toEqual([]);
});
