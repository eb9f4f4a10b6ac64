import { getTemporaryPath } from './filePaths';

test.each([
  ['3/4" rod: 100% #2?', '3 4 rod 100 2.pdf'],
  ['../../photos', 'photos.pdf'],
  ['Étrier\nФара', 'Étrier Фара.pdf'],
  ['???', 'Fendertag.pdf'],
  ['🔧'.repeat(100), `${'🔧'.repeat(60)}.pdf`],
])('getTemporaryPath turns the base name %p into a valid file name', (baseName, expectedFileName) => {
  expect(getTemporaryPath('id', baseName, 'pdf')).toBe(`temporary/id/${expectedFileName}`);
});
