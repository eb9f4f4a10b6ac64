import { createBoxPayload, parseBoxPayload, suggestBoxName } from './boxes';
import { createBoxNameSchema } from './forms/boxForm';

test('createBoxPayload prefixes the box id', () => {
  expect(createBoxPayload('7f3a')).toBe('vault-box:7f3a');
});

test.each([
  ['vault-box:7f3a', '7f3a'],
  ['https://example.com/vault-box:7f3a', null],
  ['7f3a', null],
  ['', null],
])('parseBoxPayload maps %j to %j', (payload, expectedBoxId) => {
  expect(parseBoxPayload(payload)).toBe(expectedBoxId);
});

test.each([
  [[], 'Box 1'],
  [['Chrome trim', 'M8 bolts', 'Marlin 1969'], 'Box 1'],
  [['Box 2', 'Box 10', 'box 9'], 'Box 11'],
  [['Box 1', 'Box 2, brakes'], 'Box 3'],
  [['Tote A-08', 'Tote A-07', 'Box 40'], 'Tote A-09'],
  [['Ящик 99'], 'Ящик 100'],
  [['7'], '8'],
])('suggestBoxName continues %j with %j', (names, expectedName) => {
  expect(suggestBoxName(names)).toBe(expectedName);
});

test('a box name that differs from another only in case and spacing is rejected', () => {
  const { error } = createBoxNameSchema(['Box 4']).safeParse(' box  4 ');

  expect(error.issues[0].message).toBe('This build already has a box with that name.');
});
