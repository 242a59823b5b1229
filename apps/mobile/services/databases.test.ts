import { File } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import { deviceDatabases } from './databases';

const mockNativeModules: Record<string, { excludeDirectory: jest.Mock }> = {
  BackupExclusion: { excludeDirectory: jest.fn() },
};

jest.mock('expo', () => ({ requireNativeModule: (name: string) => mockNativeModules[name] }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/documents/SQLite',
  deleteDatabaseAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: true })) }));

const hexKey = 'ab'.repeat(32);

function mockNativeDatabase(cipherVersionRow: object | null) {
  const database = {
    execAsync: jest.fn(),
    getFirstAsync: jest.fn().mockResolvedValue(cipherVersionRow),
    getAllAsync: jest.fn().mockResolvedValue([{ id: 'a' }]),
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

test('only iOS has to exclude the directory from backups', async () => {
  const excludeDirectory = mockNativeModules.BackupExclusion!.excludeDirectory.mockClear();
  mockNativeDatabase({ cipher_version: '4.7.0' });

  await deviceDatabases.openDatabase('account.db', hexKey);

  expect(excludeDirectory.mock.calls).toEqual(Platform.OS === 'ios' ? [['/documents/SQLite']] : []);
});

test.each([
  ['rejects', () => Promise.reject(new Error('setResourceValues failed'))],
  [
    'throws synchronously',
    () => {
      throw new Error("Cannot find native module 'BackupExclusion'");
    },
  ],
])('the database opens although the backup exclusion %s', async (_name, excludeDirectory) => {
  mockNativeModules.BackupExclusion!.excludeDirectory.mockImplementationOnce(excludeDirectory);
  mockNativeDatabase({ cipher_version: '4.7.0' });

  const connection = await deviceDatabases.openDatabase('account.db', hexKey);

  expect(await connection.executeStatement('SELECT id FROM scans', [])).toEqual([{ id: 'a' }]);
});

test('a statement is run with its parameters and returns its rows', async () => {
  const database = mockNativeDatabase({ cipher_version: '4.7.0' });
  const connection = await deviceDatabases.openDatabase('account.db', hexKey);

  expect(await connection.executeStatement('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', ['a']);
});

test('a database is deleted by its name', async () => {
  await deviceDatabases.deleteDatabase('account.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('account.db');
});

test("hasDatabase looks in expo-sqlite's directory", () => {
  expect(deviceDatabases.hasDatabase('account.db')).toBe(true);
  expect(File).toHaveBeenCalledWith('file:///documents/SQLite', 'account.db');
});
