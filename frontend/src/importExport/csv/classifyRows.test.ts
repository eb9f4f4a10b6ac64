import { planCsv } from '../../../test/spreadsheets';

test.each([
  [',Total,5', 'total'],
  ['TOTAL:,,5', 'total'],
  [',Grand total,5', 'total'],
  [',Sub-total,5', 'total'],
  [',Total (USD),5', 'total'],
  [',Total spent so far,5', 'total'],
  ['Engine,Engine subtotal,5', 'total'],
  [',Total Engine,5', 'total'],
  [',Total $5.00,', 'total'],
  [',Summe,5', 'total'],
  [',,5', 'noName'],
  ['=====,=====,', 'noName'],
  ['Category,Name,Price', 'repeatedHeader'],
])('the row "%s" is listed as %s and is not a part', (row, expectedReason) => {
  const plan = planCsv(`Category,Name,Price\nEngine,Rod,5\n${row}`);

  expect(plan.parts).toHaveLength(1);
  expect(plan.skippedRows).toMatchObject([{ rowNumber: 3, reason: expectedReason }]);
});

test.each(['Total Seal piston rings,,90', 'Total,Hilltop Auto,30'])('the row "%s" is a part', (row) => {
  expect(planCsv(`Name,Supplier,Price\n${row}`).parts).toHaveLength(1);
});

test('a total row with a figure in every column is not a part', () => {
  expect(planCsv('Name,Status,Box,Price\nRod,Received,4,5\nTotal,1 received,4,5').parts).toHaveLength(1);
});

test('a title is listed as skipped', () => {
  expect(planCsv('My Rambler\nName,Price\nRod,5').skippedRows).toEqual([
    { rowNumber: 1, reason: 'aboveHeader', text: 'My Rambler' },
  ]);
});

test.each([
  'Category,Name,Price\nBRAKES,,\n,Drum,5\n,Shoe,5',
  'Name,Price\nBRAKES,\nDrum,5\nShoe,5',
  'Name,Price\nBRAKES:,\nDrum,\nShoe,',
])('a heading row in %j is the category of the rows below it', (csv) => {
  expect(planCsv(csv).parts.map((part) => part.categoryName)).toEqual(['BRAKES', 'BRAKES']);
});

test.each(['Drum', 'ECU'])('a row with only the name "%s" is a part', (name) => {
  expect(planCsv(`Name,Price\n${name},\nShoe,5`).parts).toHaveLength(2);
});

test('a row without a name is named by its part number', () => {
  expect(planCsv('Name,Part number\nRod,\n,WP-775').parts[1].name).toBe('WP-775');
});

test('a skipped row becomes a part once it is named', () => {
  const plan = planCsv('Name,Price\nRod,5\n,7', { corrections: [{ rowNumber: 3, name: 'Clip' }] });

  expect(plan.parts[1]).toMatchObject({ name: 'Clip', priceCents: 700 });
});
