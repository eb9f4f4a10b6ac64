import { planCsv } from '../../../test/spreadsheets';
import { findNewParts } from './findNewParts';

test.each([
  ['the same part in another case', 'HOSE,brakes,h1', 0],
  ['another category', 'Hose,Cooling,H1', 1],
  ['another part number', 'Hose,Brakes,H2', 1],
  ['a second row of the same part', 'Hose,Brakes,H1\nHose,Brakes,H1', 1],
])('findNewParts counts the new parts in a file with %s', (_description, rows, expectedCount) => {
  const readParts = (text) => planCsv(`Name,Category,Part number\n${text}`).parts;

  expect(findNewParts(readParts(rows), readParts('Hose,Brakes,H1'))).toHaveLength(expectedCount);
});
