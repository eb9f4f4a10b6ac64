import { layOutLabel } from './labelLayout';
import { LABEL_SHEETS, paginateLabels } from './labelSheets';

const createNumbers = (count) => Array.from({ length: count }, (_item, index) => index + 1);

function layOutLines(name, location = null) {
  return layOutLabel(LABEL_SHEETS['5160'], { id: '7f3a', name, location }, 'Red Rambler').lines;
}

test('31 labels on Avery 5160 take 2 pages', () => {
  expect(paginateLabels(LABEL_SHEETS['5160'], createNumbers(31), 0)).toHaveLength(2);
});

test('label 30 on Avery 5160 starts 144.5 mm from the left and 241.3 mm from the top', () => {
  const [firstPage] = paginateLabels(LABEL_SHEETS['5160'], createNumbers(31), 0);

  expect(firstPage[29]).toEqual({ item: 30, x: expect.closeTo(144.5, 1), y: expect.closeTo(241.3, 1) });
});

test('startIndex skips slots on the first page only', () => {
  const pages = paginateLabels(LABEL_SHEETS['5163'], createNumbers(3), 8);

  expect(pages.map((slots) => slots.map(({ item }) => item ?? '-').join(''))).toEqual(['--------12', '3---------']);
});

test('no items give no pages, whatever startIndex is', () => {
  expect(paginateLabels(LABEL_SHEETS['5163'], [], 4)).toEqual([]);
});

test('a label has the name, the location and the project', () => {
  expect(layOutLines('Box 4', 'Loft').map((line) => line.text)).toEqual(['Box 4', 'Loft', 'Red Rambler']);
});

test('a longer name shrinks before a word breaks', () => {
  expect(layOutLines('Weatherstripping').map((line) => line.text)).toEqual(['Weatherstripping', 'Red Rambler']);
});

test('a name that cannot fit ends in an ellipsis', () => {
  expect(layOutLines('Bracket '.repeat(25)).at(-2).text).toMatch(/…$/);
});
