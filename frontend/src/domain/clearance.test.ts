import { suggestClearanceResult } from './clearance';
import { parseLength } from './length';

function suggestFromText(minimumText, valueText) {
  return suggestClearanceResult({
    minMm: parseLength(minimumText, 'mm', '.').value,
    valueMm: parseLength(valueText, 'mm', '.').value,
  });
}

test.each([
  ['10', '9.999', 'fail'],
  ['10', '10', 'warning'],
  ['10', '12.999', 'warning'],
  ['10', '13', 'pass'],
  ['0.5 in', '0.499 in', 'fail'],
  ['0.5 in', '0.5 in', 'warning'],
  ['0.5 in', '0.618 in', 'warning'],
  ['0.5 in', '0.619 in', 'pass'],
  ['0.28', '3.28', 'pass'],
  ['9.525', '0.375 in', 'warning'],
  ['0', '-1', 'fail'],
  ['', '-1', 'pass'],
])('minimum "%s" and value "%s" suggest %s', (minimumText, valueText, expectedResult) => {
  expect(suggestFromText(minimumText, valueText)).toBe(expectedResult);
});

test('every value in thousandths of an inch is a warning against the same minimum in millimetres', () => {
  const results = Array.from({ length: 4000 }, (_, thousandths) =>
    suggestFromText(((thousandths * 254) / 10_000).toFixed(4), `${(thousandths / 1000).toFixed(3)} in`),
  );

  expect(new Set(results)).toEqual(new Set(['warning']));
});

test('every value exactly 3 mm above a minimum in thousandths of an inch is a pass', () => {
  const results = Array.from({ length: 4000 }, (_, thousandths) =>
    suggestFromText(`${(thousandths / 1000).toFixed(3)} in`, ((thousandths * 254) / 10_000 + 3).toFixed(4)),
  );

  expect(new Set(results)).toEqual(new Set(['pass']));
});
