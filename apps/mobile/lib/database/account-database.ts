import { getRandomValues } from 'expo-crypto';
import { encodeHex } from '@/lib/hex';
import { createTaskQueue } from '@/lib/task-queue';
import type { Services } from '@/services/context';
import type { SqlConnection, SqlValue } from '@/services/databases';
import { migrations } from './migrations';

export interface SqlExecutor {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

/** The encrypted database of one account. Calls run one at a time, in the order they were made. */
export interface AccountDatabase extends SqlExecutor {
  /** `task` must use only `transaction`: a call on the database itself would wait for `task`. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

type StorageServices = Pick<Services, 'databases' | 'secureStore'>;

const KEY_SIZE_BYTES = 32;

function getDatabaseName(accountId: string): string {
  return `account-${accountId}.db`;
}

function getKeyName(accountId: string): string {
  return `database-key.${accountId}`;
}

export function hasAccountDatabase({ databases }: StorageServices, accountId: string): boolean {
  return databases.hasDatabase(getDatabaseName(accountId));
}

/** Creates the database if it is missing, and applies pending migrations. */
export async function openAccountDatabase(
  services: StorageServices,
  accountId: string,
): Promise<AccountDatabase> {
  const hexKey = await getOrCreateKey(services, accountId);
  const connection = await services.databases.openDatabase(getDatabaseName(accountId), hexKey);
  try {
    // auto_vacuum returns the space of uploaded pages to the file system.
    await connection.executeScript('PRAGMA auto_vacuum = FULL; PRAGMA foreign_keys = ON;');
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const enqueueTask = createTaskQueue();
  const transaction = createExecutor(connection.executeStatement);
  return {
    ...createExecutor((sql, parameters) =>
      enqueueTask(() => connection.executeStatement(sql, parameters)),
    ),
    runTransaction: (task) => enqueueTask(() => runAtomically(connection, () => task(transaction))),
    close: () => enqueueTask(connection.close),
  };
}

/** Deletes the key first, so that a file left by an interruption is unreadable. */
export async function deleteAccountDatabase(
  services: StorageServices,
  accountId: string,
): Promise<void> {
  await services.secureStore.deleteItem(getKeyName(accountId));
  if (hasAccountDatabase(services, accountId)) {
    await services.databases.deleteDatabase(getDatabaseName(accountId));
  }
}

async function getOrCreateKey(services: StorageServices, accountId: string): Promise<string> {
  const storedKey = await services.secureStore.getItem(getKeyName(accountId));
  if (storedKey !== null) {
    return storedKey;
  }

  // A file whose key is lost can never be opened.
  await deleteAccountDatabase(services, accountId);

  const hexKey = encodeHex(getRandomValues(new Uint8Array(KEY_SIZE_BYTES)));
  await services.secureStore.setItem(getKeyName(accountId), hexKey);
  return hexKey;
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.executeStatement<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount >= migrations.length) {
    return;
  }

  await runAtomically(connection, async () => {
    for (const migration of migrations.slice(appliedCount)) {
      await connection.executeScript(migration);
    }
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

// expo-sqlite's exclusive transaction opens a second connection, which would lack the key.
async function runAtomically<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's failure would hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function createExecutor(executeStatement: SqlConnection['executeStatement']): SqlExecutor {
  return {
    async run(sql, parameters = []) {
      await executeStatement(sql, parameters);
    },
    getAll: (sql, parameters = []) => executeStatement(sql, parameters),
    async getFirst<Row>(sql: string, parameters: SqlValue[] = []) {
      const [row] = await executeStatement<Row>(sql, parameters);
      return row ?? null;
    },
  };
}
