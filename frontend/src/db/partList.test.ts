import { array, assert, asyncProperty, constantFrom, integer, nat, option, record } from 'fast-check';

import { buildPartFields, getCategoryId, insertPart, insertProject } from '../../test/factories';
import { createTestDatabase } from '../../test/testDatabase';
import { EMPTY_PART_FILTER } from '../domain/partFilter';
import { listCategories } from './categories';
import { getPartList, listMatchingPartIds } from './partList';
import { createPart, updateParts } from './parts';
import { getProjectStatistics } from './partTotals';
import { findLiveRecords } from './readRecords';
import { moveToTrash, restoreFromTrash } from './trash';

function buildQuery(projectId, overrides = {}) {
  return {
    projectId,
    searchQuery: '',
    filter: EMPTY_PART_FILTER,
    sortOrder: 'name',
    collapsedCategoryIds: [],
    ...overrides,
  };
}

describe('getPartList', () => {
  let database, project, engineId;

  beforeEach(async () => {
    database = await createTestDatabase();
    project = await insertProject(database);
    engineId = await getCategoryId(database, project.id, 'Engine');
    const brakesId = await getCategoryId(database, project.id, 'Brakes');
    await insertPart(database, project.id, { name: 'Caliper', categoryId: brakesId, status: 'needed' });
    await insertPart(database, project.id, { name: 'Piston 2', categoryId: engineId, priceCents: 100 });
    database.clock.advanceBy(1000);
    await insertPart(database, project.id, {
      name: 'piston 10',
      categoryId: engineId,
      priceCents: 900,
      installDate: '2026-01-01',
    });
  });

  async function readNames(overrides, limit = 10) {
    const { sections } = await database.read((reader) => getPartList(reader, buildQuery(project.id, overrides), limit));
    return sections.flatMap((section) => section.parts.map((part) => part.name));
  }

  test('orders by category, then naturally by name', async () => {
    expect(await readNames({})).toEqual(['Piston 2', 'piston 10', 'Caliper']);
  });

  test.each(['newest', 'price', 'installDate'])(
    'sorts by %s, greatest first, within each category',
    async (sortOrder) => {
      expect(await readNames({ sortOrder })).toEqual(['piston 10', 'Piston 2', 'Caliper']);
    },
  );

  test('filters by status', async () => {
    expect(await readNames({ filter: { ...EMPTY_PART_FILTER, statuses: ['needed'] } })).toEqual(['Caliper']);
  });

  test('does not spend the limit on a collapsed category', async () => {
    expect(await readNames({ collapsedCategoryIds: [engineId] }, 1)).toEqual(['Caliper']);
  });

  test('lists the parts of a deleted category last', async () => {
    await database.write((transaction) => moveToTrash(transaction, 'category', [engineId]));

    expect(await readNames({})).toEqual(['Caliper', 'Piston 2', 'piston 10']);
  });

  test('listMatchingPartIds obeys the category filter', async () => {
    const query = buildQuery(project.id, { filter: { ...EMPTY_PART_FILTER, categoryIds: [engineId] } });

    expect(await database.read((reader) => listMatchingPartIds(reader, query))).toHaveLength(2);
  });
});

describe('project totals', () => {
  const operationArbitrary = record({
    kind: constantFrom('create', 'create', 'edit', 'deletePart', 'restorePart', 'deleteCategory', 'restoreCategory'),
    index: nat(5),
    fields: record({
      priceCents: option(integer({ min: 0, max: 1e9 })),
      currency: constantFrom('EUR', 'USD'),
      weightGrams: option(nat(1e6)),
    }),
  });

  async function applyOperations(transaction, projectId, operations) {
    const categories = await listCategories(transaction, projectId);
    const partIds = [];
    for (const { kind, index, fields } of operations) {
      const targetIds = partIds.slice(index, index + 1);
      const categoryId = categories[index % 3].id;
      if (kind === 'create')
        partIds.push((await createPart(transaction, buildPartFields(projectId, { ...fields, categoryId }))).id);
      if (kind === 'edit') await updateParts(transaction, targetIds, fields);
      if (kind === 'deletePart') await moveToTrash(transaction, 'part', targetIds);
      if (kind === 'restorePart') await restoreFromTrash(transaction, 'part', targetIds);
      if (kind === 'deleteCategory') await moveToTrash(transaction, 'category', [categoryId]);
      if (kind === 'restoreCategory') await restoreFromTrash(transaction, 'category', [categoryId]);
    }
  }

  async function sumVisibleParts(reader, projectId) {
    const { sections } = await getPartList(reader, buildQuery(projectId), 1000);
    const parts = await findLiveRecords(
      reader,
      'part',
      sections.flatMap((section) => section.parts.map((part) => part.id)),
    );
    const sumField = (items, field) => items.reduce((sum, item) => sum + (item[field] ?? 0), 0);
    const costs = ['EUR', 'USD'].flatMap((currency) => {
      const pricedParts = parts.filter((part) => part.currency === currency && part.priceCents !== null);
      return pricedParts.length > 0 ? [{ currency, cents: sumField(pricedParts, 'priceCents') }] : [];
    });
    return { partCount: parts.length, weightGrams: sumField(parts, 'weightGrams'), costs };
  }

  test('equal the sum of the visible parts after any create, edit, delete and restore', async () => {
    await assert(
      asyncProperty(array(operationArbitrary, { minLength: 5, maxLength: 40, size: 'max' }), async (operations) => {
        const database = await createTestDatabase();
        const { id: projectId } = await insertProject(database);

        await database.write((transaction) => applyOperations(transaction, projectId, operations));

        const { totals } = await database.read((reader) => getProjectStatistics(reader, projectId));
        expect(totals).toMatchObject(await database.read((reader) => sumVisibleParts(reader, projectId)));
      }),
      { seed: 20270107, numRuns: 60 },
    );
  });
});
