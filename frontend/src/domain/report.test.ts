import { exceedsRowLimit, selectReportPhotos } from './report';

function selectIndexes(photoCount, captionedIndexes, maxCount) {
  const photos = Array.from({ length: photoCount }, (_photo, index) => ({
    index,
    caption: captionedIndexes.includes(index) ? 'Primer' : null,
  }));
  return selectReportPhotos(photos, maxCount).map((photo) => photo.index);
}

test('selectReportPhotos keeps every photo up to maxCount', () => {
  expect(selectIndexes(3, [1], 3)).toEqual([0, 1, 2]);
});

test('selectReportPhotos spreads from the first photo to the last', () => {
  expect(selectIndexes(101, [], 5)).toEqual([0, 25, 50, 75, 100]);
});

test('selectReportPhotos prefers captioned photos', () => {
  expect(selectIndexes(101, [3, 4], 4)).toEqual([0, 3, 4, 100]);
});

test.each([
  [['parts', 'history'], true],
  [['parts', 'photos'], false],
])('exceedsRowLimit for the sections %j is %s', (sections, expectedResult) => {
  expect(exceedsRowLimit(sections, { parts: 30_000, history: 1, photos: 5000 })).toBe(expectedResult);
});
