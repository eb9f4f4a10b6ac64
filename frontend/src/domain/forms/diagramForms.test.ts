import { componentFormSchema, parsePinCount } from './diagramForms';

test.each([
  ['1', 1],
  [' 128 ', 128],
])('parsePinCount reads "%s"', (text, value) => {
  expect(parsePinCount(text)).toEqual({ ok: true, value });
});

test.each(['', '0', '129', '2.5', '-3', '1e2'])('parsePinCount rejects "%s"', (text) => {
  expect(parsePinCount(text)).toEqual({ ok: false, message: 'Enter a whole number from 1 to 128.' });
});

test('componentFormSchema ignores the names of pins beyond the count', () => {
  const values = { label: 'Relay', pinCount: '2', pinLabels: [' 30 ', '', 'x'.repeat(61)], partId: null };
  expect(componentFormSchema.parse(values).pinLabels).toEqual(['30', '']);
});

test('componentFormSchema reports a missing label and a long pin name together', () => {
  const { error } = componentFormSchema.safeParse({
    label: ' ',
    pinCount: '1',
    pinLabels: ['x'.repeat(61)],
    partId: null,
  });
  expect(error.issues).toMatchObject([
    { path: ['label'], message: 'Give the component a label.' },
    { path: ['pinLabels.0'], message: 'Keep this to 60 characters.' },
  ]);
});
