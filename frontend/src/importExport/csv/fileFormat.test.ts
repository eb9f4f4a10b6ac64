import { planCsv } from '../../../test/spreadsheets';

describe('price basis', () => {
  const AMBIGUOUS_CSV = 'Name,Qty,Price\nNut,2,1\nBolt,5,5';

  test.each([
    ['a unit price header', 'Name,Qty,Unit price\nNut,2,1\nBolt,5,5', 2700],
    ['a total header', 'Name,Qty,Total\nNut,2,1\nBolt,5,5', 600],
    ['a price beside a partly empty total', 'Name,Qty,Price,Total\nNut,2,1,2\nBolt,5,5,', 2700],
    ['a total row that multiplies', `${AMBIGUOUS_CSV}\nTotal,,27`, 2700],
    ['a total row that sums', `${AMBIGUOUS_CSV}\nTotal,,6`, 600],
    ['quantities of 1', 'Name,Qty,Price\nNut,1,1\nBolt,,5', 600],
  ])('%s needs no question', (_description, csv, expectedCents) => {
    expect(planCsv(csv)).toMatchObject({ questions: [], costs: [{ cents: expectedCents }] });
  });

  test('a plain price beside a quantity raises one question', () => {
    expect(planCsv(AMBIGUOUS_CSV).questions).toMatchObject([{ key: 'priceBasis', rowNumber: 2 }]);
  });

  test.each([
    ['unit', 2700],
    ['total', 600],
  ])('the answer %s gives %s cents', (priceBasis, expectedCents) => {
    expect(planCsv(AMBIGUOUS_CSV, { answers: { priceBasis } }).costs[0].cents).toBe(expectedCents);
  });
});

describe('date order', () => {
  const AMBIGUOUS_CSV = 'Name,Install date\nNut,03/04/2024\nBolt,05/06/2024';

  test('dates that are valid in both orders raise one question', () => {
    expect(planCsv(AMBIGUOUS_CSV).questions).toEqual([{ key: 'dateOrder', rowNumber: 2, text: '03/04/2024' }]);
  });

  test('the answer applies to every date', () => {
    const { parts } = planCsv(AMBIGUOUS_CSV, { answers: { dateOrder: 'dayFirst' } });

    expect(parts.map((part) => part.installDate)).toEqual(['2024-04-03', '2024-06-05']);
  });

  test('one date with a day above 12 decides the file', () => {
    const plan = planCsv(`${AMBIGUOUS_CSV}\nRod,23/03/2024`);

    expect(plan.questions).toEqual([]);
    expect(plan.parts[0].installDate).toBe('2024-04-03');
  });

  test('dates in both orders leave the question open', () => {
    expect(planCsv(`${AMBIGUOUS_CSV}\nRod,23/03/2024\nPin,03/23/2024`).questions).toHaveLength(1);
  });
});

describe('decimal separator', () => {
  test('another number in the file decides 1.200', () => {
    expect(planCsv('Name;Price\nAxle;1.200\nNut;0,50').parts[0].priceCents).toBe(120000);
  });

  test('a file in the device’s dialect is read as the form reads it', () => {
    expect(planCsv('Name,Price\nAxle,"1,200"')).toMatchObject({ questions: [], parts: [{ priceCents: 120000 }] });
  });

  test('1.200 in a file of another dialect raises a question', () => {
    expect(planCsv('Name;Price\nAxle;1.200').questions).toEqual([
      { key: 'decimalSeparator', rowNumber: 2, text: '1.200' },
    ]);
  });

  test('a price that would have three decimals raises a question', () => {
    expect(planCsv('Name\tPrice\nAxle\t1.200 €').questions).toMatchObject([{ key: 'decimalSeparator' }]);
  });
});
