import { File } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { deviceDatabases } from './databases';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/documents/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: true })) }));

const hexKey = 'ab'.repeat(32);

function mockNativeDatabase(cipherVersionRow: object | null) {
  const database = {
    execAsync: jest.fn(),
    getFirstAsync: jest.fn().mockResolvedValue(cipherVersionRow),
    closeAsync: jest.fn(),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  return database;
}

test('the first statement on a connection sets the raw key', async () => {
  const database = mockNativeDatabase({ cipher_version: '4.7.0' });

  await deviceDatabases.openDatabase('account.db', hexKey);

  expect(database.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${hexKey}'"`);
});

test('a build without SQLCipher is refused', async () => {
  mockNativeDatabase(null);

  await expect(deviceDatabases.openDatabase('account.db', hexKey)).rejects.toThrow('useSQLCipher');
});

test("hasDatabase looks in expo-sqlite's directory", () => {
  expect(deviceDatabases.hasDatabase('account.db')).toBe(true);
  expect(File).toHaveBeenCalledWith('file:///documents/SQLite', 'account.db');
});
