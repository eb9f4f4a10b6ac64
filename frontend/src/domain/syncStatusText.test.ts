import { createFormatters } from './formatters';
import { summarizeServerSync } from './syncStatusText';

const formatters = createFormatters('en-US', { hideMoney: false, weightUnit: 'kg', currency: 'USD' });

function summarize({ isRunning = false, recordFailure = null, photoFailure = null, ...progress }) {
  const status = {
    lastSyncedAt: '2027-01-07T12:00:00.000Z',
    pendingRecordCount: 0,
    rejectedRecordCount: 0,
    photoCount: 1200,
    pendingPhotoCount: 0,
    ...progress,
    loops: { records: { isRunning, failure: recordFailure }, photos: { isRunning, failure: photoFailure } },
  };
  return summarizeServerSync(status, formatters);
}

test.each([
  [{}, 'synced', 'Up to date'],
  [{ isRunning: true }, 'synced', 'Up to date'],
  [{ isRunning: true, lastSyncedAt: null }, 'active', 'Syncing'],
  [{ pendingRecordCount: 1 }, 'active', 'Sync pending · 1 change'],
  [{ pendingRecordCount: 3, isRunning: true }, 'active', 'Syncing · 3 changes'],
  [{ pendingRecordCount: 3, isRunning: true, recordFailure: 'unreachable' }, 'pending', 'Sync pending · 3 changes'],
  [{ recordFailure: 'serverError' }, 'pending', 'Sync pending'],
  [{ pendingPhotoCount: 200 }, 'active', '1,000 of 1,200 photos synced'],
  [{ pendingPhotoCount: 200, photoFailure: 'quotaExceeded' }, 'pending', '1,000 of 1,200 photos synced'],
  [{ rejectedRecordCount: 2 }, 'pending', 'Synced, except 2 records'],
  [{ pendingRecordCount: 3, recordFailure: 'updateRequired' }, 'error', 'Sync stopped'],
])('summarizes %j as %s: %s', (state, kind, title) => {
  expect(summarize(state)).toMatchObject({ kind, title });
});
