import { truncateText, wrapText } from './textLayout';

test.each([
  ['at spaces', 'Fused at the battery', ['Fused at the', 'battery']],
  ['at line breaks', 'One\r\n\nTwo', ['One', '', 'Two']],
  ['inside a long word', '0123456789012345', ['01234567890', '12345']],
  ['between emoji', '🔋🔋🔋🔋🔋🔋🔋', ['🔋🔋🔋🔋🔋🔋', '🔋']],
])('wrapText breaks %s', (_description, text, expectedLines) => {
  expect(wrapText(text, 10, 70)).toEqual(expectedLines);
});

test('truncateText ends text that is too wide in an ellipsis', () => {
  expect(truncateText('0123456789012345', 10, 70)).toBe('0123456789…');
});
