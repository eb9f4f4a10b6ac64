import { compareRecordVersions, keepLatestVersions } from './recordVersion';

const NOON = '2027-01-07T12:00:00.000Z';
const AFTER_NOON = '2027-01-07T12:00:00.001Z';

describe('compareRecordVersions', () => {
  test('prefers the later updatedAt whatever the changeId', () => {
    expect(compareRecordVersions({ updatedAt: AFTER_NOON, changeId: 'a' }, { updatedAt: NOON, changeId: 'z' })).toBe(1);
  });

  test('breaks a tie by the code units of changeId, not by locale', () => {
    expect(compareRecordVersions({ updatedAt: NOON, changeId: 'B' }, { updatedAt: NOON, changeId: 'a' })).toBe(-1);
  });

  test('returns 0 for the same version', () => {
    expect(compareRecordVersions({ updatedAt: NOON, changeId: 'a' }, { updatedAt: NOON, changeId: 'a' })).toBe(0);
  });
});

describe('keepLatestVersions', () => {
  const older = { type: 'part', id: '1', updatedAt: NOON, changeId: 'a' };
  const newer = { ...older, updatedAt: AFTER_NOON };

  test('keeps the winner at any index', () => {
    expect(keepLatestVersions([older, newer, older])).toEqual([newer]);
  });

  test('keeps records of different types that share an id', () => {
    expect(keepLatestVersions([older, { ...newer, type: 'box' }])).toHaveLength(2);
  });
});
