import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { excludeDirectoryFromBackup } from '@/modules/backup-exclusion';

export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  executeStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Encrypted SQLite files, addressed by name because their directory moves with an app update. */
export interface Databases {
  hasDatabase(name: string): boolean;
  /** Creates the database if it is missing. `hexKey` is 32 bytes in hexadecimal. */
  openDatabase(name: string, hexKey: string): Promise<SqlConnection>;
  /** The database must exist and be closed. */
  deleteDatabase(name: string): Promise<void>;
}

export const deviceDatabases: Databases = {
  hasDatabase: (name) => new File(`file://${defaultDatabaseDirectory}`, name).exists,

  async openDatabase(name, hexKey) {
    // On Android, app.json turns backups off for the whole app.
    if (Platform.OS === 'ios') {
      try {
        await excludeDirectoryFromBackup(defaultDatabaseDirectory);
      } catch {
        // Queued scans must stay reachable. The file is encrypted, and the next open tries again.
      }
    }
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    // The x'…' form makes SQLCipher use the bytes as they are, without key derivation.
    await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);

    // Plain SQLite ignores PRAGMA key and would store health data unencrypted.
    if ((await database.getFirstAsync('PRAGMA cipher_version')) === null) {
      await database.closeAsync();
      throw new Error('expo-sqlite was built without useSQLCipher');
    }

    return {
      executeScript: (sql) => database.execAsync(sql),
      executeStatement: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
