import { changeLengthUnit, createClearanceFormSchema, createClearanceFormValues } from './clearanceForm';

const NOW = new Date(2027, 0, 7, 12);
const CHECK = {
  pointA: 'Pulley',
  pointB: 'fan shroud',
  valueMm: 10,
  minMm: 7,
  result: 'pass',
  isResultOverridden: false,
  partIds: [],
  notes: '',
  measuredAt: '2027-01-05',
};
const schema = createClearanceFormSchema('.', () => NOW);
const inchValues = createClearanceFormValues(CHECK, { unit: 'in', decimalSeparator: '.', now: NOW });

function listErrors(values) {
  return schema.safeParse(values).error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
}

test('a check of 10 mm that is opened in inches and saved untouched is unchanged', () => {
  expect(inchValues.value.text).toBe('0.3937');
  expect(schema.parse(inchValues)).toMatchObject(CHECK);
});

test('the value and the minimum can have different units', () => {
  const value = { text: '0.375', unit: 'in', storedMm: null };
  const minimum = { text: '9.525', unit: 'mm', storedMm: null };

  expect(schema.parse({ ...inchValues, value, minimum })).toMatchObject({
    valueMm: 9.525,
    minMm: 9.525,
    result: 'warning',
  });
});

test('clearing a stored minimum saves null', () => {
  expect(schema.parse({ ...inchValues, minimum: { ...inchValues.minimum, text: '' } }).minMm).toBeNull();
});

test('an override replaces the suggested result and is marked', () => {
  expect(schema.parse({ ...inchValues, resultOverride: 'fail' })).toMatchObject({
    result: 'fail',
    isResultOverridden: true,
  });
});

test('an empty form reports every missing field at once', () => {
  expect(listErrors(createClearanceFormValues(null, { unit: 'mm', decimalSeparator: '.', now: NOW }))).toEqual([
    'value: Enter what you measured.',
    'pointA: Name this point.',
    'pointB: Name this point.',
  ]);
});

test('a future measurement date is refused', () => {
  expect(listErrors({ ...inchValues, measuredAt: '2027-01-08' })).toEqual([
    'measuredAt: The date can’t be in the future.',
  ]);
});

test('more than 200 tagged parts are refused', () => {
  const partIds = Array.from({ length: 201 }, (_, index) => `part-${index}`);

  expect(listErrors({ ...inchValues, partIds })).toEqual(['partIds: Choose up to 200 parts.']);
});

test('changeLengthUnit converts a stored length', () => {
  expect(changeLengthUnit(inchValues.value, 'mm', '.')).toEqual({ text: '10', unit: 'mm', storedMm: 10 });
});

test('changeLengthUnit keeps typed text', () => {
  expect(changeLengthUnit({ ...inchValues.value, text: '11' }, 'mm', '.')).toMatchObject({ text: '11', unit: 'mm' });
});
