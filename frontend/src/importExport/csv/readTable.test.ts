import { planCsv, readCsv } from '../../../test/spreadsheets';
import { readTable } from './readTable';

test.each([
  ['commas', 'Name,Price\n"Rod, zinc",4.50\nClip,1.25\n'],
  ['Windows line ends', 'Name,Price\r\n"Rod, zinc",4.50\r\nClip,1.25\r\n'],
  ['mixed line ends', 'Name,Price\r"Rod, zinc",4.50\r\nClip,1.25\n'],
  ['a byte order mark', '\ufeff"Name",Price\n"Rod, zinc",4.50\nClip,1.25'],
  ['tabs', 'Name\tPrice\nRod, zinc\t4.50\nClip\t1.25'],
  ['semicolons and decimal commas', 'Name;Price\nRod, zinc;4,50\nClip;1,25'],
  ['a sep line', 'sep=;\nName;Price\nRod, zinc;4,50\nClip;1,25'],
  ['a title with commas above semicolons', 'Rambler, 1968, red\n\nName;Price\nRod, zinc;4,50\nClip;1,25'],
  ['a title that is a column name', 'Parts\nName,Price\n"Rod, zinc",4.50\nClip,1.25'],
  ['blank rows', 'Name,Price\n,\n"Rod, zinc",4.50\n  \nClip,1.25\n,\n'],
  ['spaces around quoted cells', 'Price, Name\n4.50, "Rod, zinc" \n1.25, Clip'],
  ['headers in another case', ' NAME ,price\n"Rod, zinc",4.50\nClip,1.25'],
  ['an empty first column', ',Name,Price\n,"Rod, zinc",4.50\n,Clip,1.25'],
  ['a NUL character', 'Name,Price\n"Rod, zinc",4.50\nClip\u0000,1.25'],
])('a file with %s gives the same parts', (_description, csv) => {
  expect(planCsv(csv).parts).toMatchObject([
    { name: 'Rod, zinc', priceCents: 450 },
    { name: 'Clip', priceCents: 125 },
  ]);
});

test('an inch mark in an unquoted cell stays text', () => {
  expect(planCsv('Name,Notes\n3/4" rod,"long, ""new"""\n1/2" nut,').parts).toMatchObject([
    { name: '3/4" rod', notes: 'long, "new"' },
    { name: '1/2" nut' },
  ]);
});

test('row numbers count blank rows, and a multi-line cell once', () => {
  expect(readCsv('Name,Notes\n\nRod,"a\nb"\nClip,').rows.map((row) => row.rowNumber)).toEqual([1, 3, 4]);
});

test('a file without column names keeps its first row', () => {
  expect(planCsv('Alternator,$120\nFlywheel,$50').parts).toMatchObject([
    { name: 'Alternator', priceCents: 12000 },
    { name: 'Flywheel', priceCents: 5000 },
  ]);
});

test.each([
  ['Windows-1252 text', Buffer.from('Name\nÉtrier', 'latin1'), 'pick “CSV UTF-8”'],
  ['UTF-16 text', Buffer.from('\ufeffName\nRod', 'utf16le'), 'pick “CSV UTF-8”'],
  ['an empty file', Buffer.from(''), 'has no parts'],
  ['only a header', Buffer.from('Name,Price\n'), 'has no parts'],
  ['an unclosed quote', Buffer.from('Name,Price\nRod,1\n"Clip,2\nNut,3'), 'Row 3 has a quotation mark'],
  ['50,001 rows', Buffer.from(`Name${'\nRod'.repeat(50_001)}`), 'more than 50,000 rows'],
  ['101 columns', Buffer.from(`Name,Price\nRod${',1'.repeat(100)}`), 'Row 2 has more than 100 columns'],
])('readTable refuses %s', (_description, bytes, expectedText) => {
  expect(() => readTable(bytes)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining(expectedText) }),
  );
});

test('readTable accepts 50,000 rows', () => {
  expect(readCsv(`Name${'\nRod'.repeat(50_000)}`).rows).toHaveLength(50_001);
});
