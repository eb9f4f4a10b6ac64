import { readCsv } from '../../../test/spreadsheets';
import { assignColumnField } from './columnFields';
import { guessColumns } from './guessColumns';

test.each([
  ['Item,Qty,Source,Part#\nRod,1,Shop,A1', ['name', 'quantity', 'supplier', 'partNumber']],
  ['part_name,partNumber,unit_price_usd\nRod,A1,2', ['name', 'partNumber', 'unitPrice']],
  ['Item,Description,P/N\n1,Rod,A1', ['notes', 'name', 'partNumber']],
  ['Description,Name\nZinc plated,Rod', ['notes', 'name']],
  ['Item,Est. Cost,Actual Cost\nRod,$5,$4', ['name', 'ignored', 'totalPrice']],
  ['Item,Est. Cost\nRod,$5', ['name', 'price']],
  ['Item,Price,Shipping,Core\nRod,5,2,$10', ['name', 'price', 'ignored', 'ignored']],
  ['Item,Price,Core\nRod,5,no\nPump,5,no\nHub,5,$10', ['name', 'price', 'ignored']],
  ['Item,Amount,Price\nRod,2,4.50', ['name', 'quantity', 'price']],
  ['Item,Amount\nRod,4.50', ['name', 'totalPrice']],
  ['Item,Installed,Paid,Cost\nRod,yes,yes,4', ['name', 'notes', 'notes', 'price']],
  ['Teil,Preis\nGelenk,23 €', ['name', 'price']],
])('guessColumns maps %j to %j', (csv, expectedFields) => {
  expect(guessColumns(readCsv(csv)).map((column) => column.field)).toEqual(expectedFields);
});

test('an estimate is not the price while the actual cost column is still empty', () => {
  expect(guessColumns(readCsv('Item,Est. Cost,Actual Cost\nRod,$5,'))[1].field).toBe('ignored');
});

test('assignColumnField moves the column that had the field to the notes', () => {
  const columns = assignColumnField(guessColumns(readCsv('Name,Brand\nRod,Acme')), 1, 'name');

  expect(columns.map((column) => column.field)).toEqual(['notes', 'name']);
});

test('assignColumnField never moves a replaced price to the notes', () => {
  const columns = assignColumnField(guessColumns(readCsv('Name,Total,Budget\nRod,4,5')), 2, 'totalPrice');

  expect(columns.map((column) => column.field)).toEqual(['name', 'ignored', 'totalPrice']);
});

test('a chosen price column replaces the guessed one', () => {
  const columns = assignColumnField(guessColumns(readCsv('Name,Price,Budget\nRod,4,5')), 2, 'unitPrice');

  expect(columns.map((column) => column.field)).toEqual(['name', 'ignored', 'unitPrice']);
});
