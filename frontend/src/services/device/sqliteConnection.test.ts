import { openSqliteConnection } from './sqliteConnection';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }) }));

test('execute finalizes the statement after returning its rows', async () => {
  mockStatement.executeForRawResultAsync.mockResolvedValueOnce({ getAllAsync: async () => [[1]] });
  const connection = await openSqliteConnection('test.db');

  expect(await connection.execute('SELECT 1')).toEqual([[1]]);
  expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('execute reports the SQL error when finalizing fails too', async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  mockStatement.finalizeAsync.mockRejectedValueOnce(new Error('finalize failed'));
  const connection = await openSqliteConnection('test.db');

  await expect(connection.execute('INSERT')).rejects.toThrow('database or disk is full');
});
