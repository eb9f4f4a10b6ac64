import { ACTIVE_PROJECT_URL, buildRecordUrl, parseDeepLink } from './deepLinks';

test('buildRecordUrl puts the record type and id after the scheme', () => {
  expect(buildRecordUrl('project', 'a1-b2')).toBe('fendertag://project/a1-b2');
});

test.each([
  [ACTIVE_PROJECT_URL, { type: 'active' }],
  ['fendertag://active/', { type: 'active' }],
  ['fendertag://project/a1-b2', { type: 'project', id: 'a1-b2' }],
  ['fendertag:///part/a1-b2/', { type: 'part', id: 'a1-b2' }],
  ['Fendertag://Task/a1-B2?source=notes#top', { type: 'task', id: 'a1-B2' }],
  ['fendertag://part', { type: 'part', id: '' }],
])('parseDeepLink reads %s', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});

test.each(['', 'fendertag://', 'fendertag://wire/1', 'fendertag://expo-development-client/?url=x', 'other://part/1'])(
  'parseDeepLink returns null for "%s"',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
