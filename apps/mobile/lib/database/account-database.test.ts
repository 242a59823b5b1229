import { createFakeServices } from '@/dev/fake-services';
import { deleteAccountDatabase, openAccountDatabase, type SqlExecutor } from './account-database';
import { migrations } from './migrations';

function insertRow(executor: SqlExecutor, key: string) {
  return executor.run('INSERT INTO query_cache (key, value) VALUES (?, ?)', [key, 'value']);
}

async function listKeys(executor: SqlExecutor) {
  const rows = await executor.getAll<{ key: string }>('SELECT key FROM query_cache');
  return rows.map((row) => row.key);
}

async function openDatabaseWithRow() {
  const services = createFakeServices();
  const database = await openAccountDatabase(services, 'lena');
  await insertRow(database, 'committed');
  return { services, database };
}

test('a new database has every migration applied', async () => {
  const database = await openAccountDatabase(createFakeServices(), 'lena');

  expect(await database.getFirst('PRAGMA user_version')).toEqual({
    user_version: migrations.length,
  });
});

test('foreign keys are enforced', async () => {
  const { database } = await openDatabaseWithRow();

  expect(await database.getFirst('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});

test('committed rows survive a restart', async () => {
  const { services } = await openDatabaseWithRow();

  expect(await listKeys(await openAccountDatabase(services, 'lena'))).toEqual(['committed']);
});

test('a BLOB is returned byte for byte', async () => {
  const { database } = await openDatabaseWithRow();
  const bytes = Uint8Array.of(0, 255, 216, 0);

  expect(await database.getFirst('SELECT ? AS bytes', [bytes])).toEqual({ bytes });
});

test("an account does not see another account's rows", async () => {
  const { services } = await openDatabaseWithRow();

  expect(await listKeys(await openAccountDatabase(services, 'jonas'))).toEqual([]);
});

test('each account has its own 32-byte key', async () => {
  const { services } = await openDatabaseWithRow();
  await openAccountDatabase(services, 'jonas');

  const firstKey = await services.secureStore.getItem('database-key.lena');
  expect(firstKey).toMatch(/^[0-9a-f]{64}$/);
  expect(await services.secureStore.getItem('database-key.jonas')).not.toBe(firstKey);
});

test('a failed transaction rolls back its own writes but not a concurrent one', async () => {
  const { database } = await openDatabaseWithRow();

  const failedTransaction = database.runTransaction(async (transaction) => {
    await insertRow(transaction, 'rolled back');
    throw new Error('task failed');
  });
  const concurrentWrite = insertRow(database, 'concurrent');

  await expect(failedTransaction).rejects.toThrow('task failed');
  await concurrentWrite;
  expect(await listKeys(database)).toEqual(['committed', 'concurrent']);
});

test('deletion removes the file and its key', async () => {
  const { services, database } = await openDatabaseWithRow();
  await database.close();

  await deleteAccountDatabase(services, 'lena');

  expect(services.databases.hasDatabase('account-lena.db')).toBe(false);
  expect(await services.secureStore.getItem('database-key.lena')).toBeNull();
});

test('a file whose key is missing is replaced by an empty database', async () => {
  const { services } = await openDatabaseWithRow();
  await services.secureStore.deleteItem('database-key.lena');

  expect(await listKeys(await openAccountDatabase(services, 'lena'))).toEqual([]);
});
