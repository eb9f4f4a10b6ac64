import { planCsv } from '../../../test/spreadsheets';

function planCell(header, text, options) {
  return planCsv(`Name,${header}\nRod,"${text}"`, options);
}

test.each([
  ['Price', '23,07 €', { priceCents: 2307, currency: 'EUR' }],
  ['Price', '$1,234.50', { priceCents: 123450, currency: 'USD' }],
  ['Price', '12,- €', { priceCents: 1200, currency: 'EUR' }],
  ['Price', 'Free', { priceCents: 0 }],
  ['Price', '$ -', { priceCents: null }],
  ['Price', 'n/a', { priceCents: null }],
  ['Price (GBP)', '5', { priceCents: 500, currency: 'GBP' }],
  ['Cost ($ CAD)', '$5', { priceCents: 500, currency: 'CAD' }],
  ['Part#', '-', { partNumber: null }],
  ['Part#', '00123', { partNumber: '00123' }],
  ['Part#', '=""00123""', { partNumber: '00123' }],
  ['Status', 'Received', { status: 'on_hand' }],
  ['Status', 'ON ORDER.', { status: 'ordered' }],
  ['Qty', '3 qt', { quantity: 3, notes: 'Quantity: 3 qt' }],
  ['Qty', 'x4', { quantity: 4 }],
  ['Qty', '2,5', { quantity: 2.5, notes: '' }],
  ['Weight', '11.5', { weightGrams: 5216 }],
  ['Weight (kg)', '2,5', { weightGrams: 2500 }],
  ['Weight (kg)', '8 oz', { weightGrams: 227 }],
  ['Install date', '2024-03-23', { installDate: '2024-03-23', status: 'installed' }],
  ['Install date', '2024-03-23T23:30:00Z', { installDate: '2024-03-23' }],
  ['Install date', '3/23/24 4:00 PM', { installDate: '2024-03-23' }],
  ['Install date', '23.03.1998', { installDate: '1998-03-23' }],
  ['Install date', '45374', { installDate: '2024-03-23' }],
  ['Install date', '3-Mar-98', { installDate: '1998-03-03' }],
  ['Install date', 'Saturday, March 23rd, 2024', { installDate: '2024-03-23' }],
  ['Donor', '1995 Jeep Grand Cherokee', { donor: { year: 1995, make: 'Jeep', model: 'Grand Cherokee' } }],
  ['Supplier', 'Hilltop\nAuto', { supplier: 'Hilltop Auto' }],
  ['Notes', 'Line one\nLine two', { notes: 'Line one\nLine two' }],
  ['Condition', 'Rusty', { notes: 'Condition: Rusty' }],
])('%s %j is read as %j', (header, text, expectedFields) => {
  expect(planCell(header, text)).toMatchObject({ parts: [expectedFields], cellIssues: [], priceIssues: [] });
});

test.each([
  ['Quantity', 'As needed', { quantity: 1 }],
  ['Quantity', '4-6', { quantity: 1 }],
  ['Quantity', '4x8 sheet', { quantity: 1 }],
  ['Status', 'Painted', { status: 'on_hand' }],
  ['Total weight', 'heavy', { weightGrams: null }],
  ['Install date', 'March 2024', { installDate: null }],
  ['Install date', '2024-02-30', { installDate: null }],
  ['Install date', '2027-01-08', { installDate: null }],
])('%s "%s" is listed with its row and kept in the notes', (label, text, expectedFields) => {
  expect(planCell(label, text)).toMatchObject({
    parts: [{ ...expectedFields, notes: `${label}: ${text}` }],
    cellIssues: [{ rowNumber: 2, label, text }],
  });
});

test.each(['$30-80', '-5', '($5.00)', 'TBD'])(
  'the price "%s" is listed with its row and stays out of the notes',
  (text) => {
    expect(planCell('Price', text)).toMatchObject({
      parts: [{ priceCents: null, notes: '' }],
      priceIssues: [{ rowNumber: 2, text }],
    });
  },
);

test('a corrected price counts in the total', () => {
  const corrections = [{ rowNumber: 2, price: { priceCents: 5500, currency: 'USD' } }];

  expect(planCell('Price', '$30-80', { corrections }).costs).toEqual([{ cents: 5500, currency: 'USD' }]);
});

test('the total has one amount per currency', () => {
  expect(planCsv('Name,Price,Currency\nRod,120,USD\nPin,50,eur').costs).toEqual([
    { cents: 12000, currency: 'USD' },
    { cents: 5000, currency: 'EUR' },
  ]);
});

test.each([
  ['Rod,5\nPin,2 €\nNut,3 €', 'EUR'],
  ['Rod,5\nPin,2\nNut,3 €', 'USD'],
])('a price without a sign in %j is in %s, as most prices are', (rows, expectedCurrency) => {
  expect(planCsv(`Name,Price\n${rows}`).parts[0].currency).toBe(expectedCurrency);
});

test('a unit price whose total exceeds the form’s limit is listed', () => {
  expect(planCsv('Name,Qty,Unit price\nRod,1000000,1000').priceIssues).toHaveLength(1);
});

test('a unit weight is multiplied by the quantity', () => {
  expect(planCsv('Name,Qty,Weight each (kg)\nWheel,4,9.5').parts[0].weightGrams).toBe(38000);
});

test('a donor’s invalid VIN is kept as its chassis number', () => {
  expect(planCsv('Name,Donor,Donor VIN\nRod,1999 Nissan Skyline,BNR34-123456').parts[0].donor).toMatchObject({
    vin: null,
    chassisNumber: 'BNR34-123456',
  });
});

test('a name over 200 characters is cut, and kept whole in the notes', () => {
  expect(planCsv(`Name\n${'a'.repeat(201)}`).parts).toMatchObject([
    { name: 'a'.repeat(200), notes: `Name: ${'a'.repeat(201)}` },
  ]);
});

test('the end of notes over 8,000 characters is listed', () => {
  expect(planCell('Notes', `${'a'.repeat(8000)}end`).cellIssues).toMatchObject([{ label: 'Notes', text: 'end' }]);
});

test('a cell past the last column is listed and kept in the notes', () => {
  expect(planCsv('Name,Price\nAxle,120,bent')).toMatchObject({
    parts: [{ priceCents: 12000, notes: 'bent' }],
    cellIssues: [{ label: 'Extra cell', text: 'bent' }],
  });
});

test('a price split by an unquoted comma is listed instead of read as its first digits', () => {
  expect(planCsv('Name,Price\nAxle,$1,234.50')).toMatchObject({
    parts: [{ priceCents: null, notes: '' }],
    priceIssues: [{ rowNumber: 2 }],
    cellIssues: [{ label: 'Extra cell', text: '234.50' }],
  });
});
