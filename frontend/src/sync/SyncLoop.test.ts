import { NewerSchemaError } from '../domain/syncRecords';
import { SyncError } from '../domain/syncStatus';
import { SyncLoop } from './SyncLoop';

let runCycle, states, loop;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runCycle = jest.fn(async () => {});
  states = [];
  loop = new SyncLoop(runCycle, (state) => states.push(state));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts the loop with cycles that fail where `outcomes` is false, and returns the seconds between their starts. */
async function measureDelays(outcomes, randomValue) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const startTimes = [];
  runCycle.mockImplementation(async () => {
    if (!outcomes[startTimes.push(Date.now()) - 1]) throw new SyncError('unreachable', 'Offline');
  });
  loop.requestCycle();
  while (startTimes.length <= outcomes.length) await jest.advanceTimersToNextTimerAsync();
  return outcomes.map((_, index) => (startTimes[index + 1] - startTimes[index]) / 1000);
}

test('doubles the retry delay up to five minutes', async () => {
  expect(await measureDelays(Array(10).fill(false), 1)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('shortens a retry delay by up to half at random', async () => {
  expect(await measureDelays([false, false], 0)).toEqual([1, 2]);
});

test('polls after a success, and starts the backoff again', async () => {
  expect(await measureDelays([false, false, true, false], 1)).toEqual([2, 4, 60, 2]);
});

test('serves a burst of requests with one cycle, at the earliest deadline', async () => {
  loop.requestCycle(2000);
  await jest.advanceTimersByTimeAsync(1999);
  loop.requestCycle(2000);
  await jest.advanceTimersByTimeAsync(1);
  expect(runCycle).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(runCycle).toHaveBeenCalledTimes(1);
});

test('runs one more cycle after the active one for the requests made during it', async () => {
  runCycle.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  for (let requestCount = 0; requestCount < 3; requestCount++) loop.requestCycle();
  await jest.advanceTimersByTimeAsync(1000);
  expect(states.map((state) => state.isRunning)).toEqual([true, false, true, false]);
});

test.each([
  ['disconnected', new SyncError('disconnected', 'Status 403')],
  ['updateRequired', new NewerSchemaError(2)],
])('stops on the failure %s', async (failure, error) => {
  runCycle.mockRejectedValue(error);
  loop.requestCycle();
  await jest.advanceTimersByTimeAsync(600_000);
  loop.requestCycle();
  expect(states).toMatchObject([{ isRunning: true }, { isRunning: false, failure }]);
});

test('reports a full disk as storageFull', async () => {
  runCycle.mockRejectedValue(new Error('database or disk is full'));
  loop.requestCycle();
  await jest.advanceTimersByTimeAsync(0);
  expect(states.at(-1).failure).toBe('storageFull');
});

test('aborts the active cycle on stop, and schedules nothing', async () => {
  runCycle.mockImplementation((signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  loop.requestCycle();
  await loop.stop();
  expect(jest.getTimerCount()).toBe(0);
});
