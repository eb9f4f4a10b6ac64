import fc from 'fast-check';

import { insertProject } from '../../../test/factories';
import { insertImport, planCsv } from '../../../test/spreadsheets';
import { createTestDatabase } from '../../../test/testDatabase';
import { listSpreadsheetParts } from '../../db/partExport';
import { PART_STATUSES } from '../../domain/partStatus';
import { formatPartsCsv } from './exportParts';

const US_OPTIONS = { decimalSeparator: '.', weightUnit: 'lb', hideMoney: false };

function buildPart(overrides) {
  return { ...planCsv('Name\nRod').parts[0], ...overrides };
}

function exportLines(overrides, options = {}) {
  return formatPartsCsv([buildPart(overrides)], { ...US_OPTIONS, ...options }).split('\r\n');
}

test('the file starts with a byte order mark and the column names', () => {
  expect(exportLines({})[0]).toBe(
    '\ufeffName,Category,Status,Part number,Supplier,Quantity,Total price,Currency,Total weight (lb),Install date,' +
      'Box,Donor year,Donor make,Donor model,Donor VIN,Donor chassis number,Notes',
  );
});

test('a locale with a decimal comma gets semicolons', () => {
  expect(exportLines({ priceCents: 2307, currency: 'EUR' }, { decimalSeparator: ',' })[1]).toBe(
    'Rod;;On hand;;;1;23,07;EUR;;;;;;;;;',
  );
});

test('a formula is written as text', () => {
  expect(exportLines({ name: '=1+1' })[1]).toMatch(/^"'=1\+1",/);
});

test('with money hidden the file has no prices', () => {
  expect(exportLines({ priceCents: 12000 }, { hideMoney: true }).join()).not.toMatch(/120|price|USD/);
});

test.each([
  { name: '3/4" rod, zinc', partNumber: '00123', notes: 'Line one\nLine two' },
  { name: '=1+1', partNumber: '-', notes: "'-20°F" },
  { name: 'Total', priceCents: 500 },
])('%j imports back unchanged', (overrides) => {
  const parts = [buildPart(overrides)];

  expect(planCsv(formatPartsCsv(parts, US_OPTIONS)).parts).toEqual(parts);
});

describe('round trip', () => {
  const AWKWARD_TOKENS = [...'",;|\'=+-@ ', 'Total', 'Name', 'n/a', '007', '$5', '1,234', 'é', 'Ф', '🔧'];

  function createTextArbitrary(tokens) {
    return fc
      .string({ unit: fc.constantFrom(...tokens), maxLength: 6 })
      .map((text) => text.trim())
      .filter(Boolean);
  }

  const line = createTextArbitrary(AWKWARD_TOKENS);
  const partArbitrary = fc.record({
    name: line,
    categoryName: fc.option(line),
    boxName: fc.option(line),
    donor: fc.option(
      fc.record({
        year: fc.option(fc.integer({ min: 1900, max: 2026 })),
        make: line,
        model: line,
        vin: fc.constantFrom(null, '1N6AA0ED4AN123456'),
        chassisNumber: fc.option(line),
      }),
    ),
    status: fc.constantFrom(...PART_STATUSES),
    partNumber: fc.option(line),
    supplier: fc.option(line),
    quantity: fc.integer({ min: 1, max: 5_000_000 }).map((thousandths) => thousandths / 1000),
    priceCents: fc.option(fc.nat(999_999_999)),
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'KES'),
    weightGrams: fc.option(fc.nat(2_000_000)),
    installDate: fc.constantFrom(null, '1999-12-31', '2024-03-04'),
    notes: fc.oneof(fc.constant(''), createTextArbitrary([...AWKWARD_TOKENS, '\n', '\t'])),
  });
  const optionsArbitrary = fc.record({
    decimalSeparator: fc.constantFrom('.', ','),
    weightUnit: fc.constantFrom('kg', 'lb'),
  });
  const partsArbitrary = fc.array(partArbitrary, { minLength: 1 });

  test('an exported file is read back as the same parts, without a question or an issue', () => {
    const property = fc.property(partsArbitrary, optionsArbitrary, (parts, options) => {
      const plan = planCsv(formatPartsCsv(parts, { ...options, hideMoney: false }), options);

      expect(plan).toMatchObject({ parts, questions: [], cellIssues: [], priceIssues: [], skippedRows: [] });
    });

    fc.assert(property, { seed: 9, numRuns: 300 });
  });

  test('a project’s export gives another project the same parts', async () => {
    const database = await createTestDatabase();

    async function importIntoNewProject(parts) {
      const project = await insertProject(database);
      await insertImport(database, project.id, parts);
      return database.read((reader) => listSpreadsheetParts(reader, project.id));
    }

    const property = fc.asyncProperty(partsArbitrary, async (parts) => {
      const originalParts = await importIntoNewProject(parts);
      const copiedParts = await importIntoNewProject(planCsv(formatPartsCsv(originalParts, US_OPTIONS)).parts);

      expect(copiedParts).toHaveLength(parts.length);
      expect(copiedParts).toEqual(expect.arrayContaining(originalParts));
    });

    await fc.assert(property, { seed: 9, numRuns: 20 });
  });
});
