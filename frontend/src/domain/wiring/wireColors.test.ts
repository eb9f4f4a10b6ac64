import { formatWireColors, parseColorCode } from './wireColors';

test.each(['#FF8800', ' ff8800 ', '#f80'])('parseColorCode reads "%s"', (text) => {
  expect(parseColorCode(text)).toEqual({ ok: true, value: '#FF8800' });
});

test.each(['teal', '#FF88', '#GG0000'])('parseColorCode rejects "%s"', (text) => {
  expect(parseColorCode(text).ok).toBe(false);
});

test('formatWireColors names lower-case codes', () => {
  expect(formatWireColors({ color: '#16a34a', stripeColor: '#ffffff' })).toBe('Green/White');
});
