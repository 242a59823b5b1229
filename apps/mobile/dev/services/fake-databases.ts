import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Databases, SqlConnection, SqlValue } from '@/services/databases';

/** The contents of a database file. They are not encrypted, but only `hexKey` opens them. */
export interface FakeDatabaseFile {
  hexKey: string;
  bytes: Uint8Array;
}

export type FakeDatabaseFiles = Pick<Map<string, FakeDatabaseFile>, 'has' | 'get' | 'delete'> & {
  set(name: string, file: FakeDatabaseFile): void;
};

/** Real SQLite, compiled to WebAssembly. Each commit is written to `files`, as it would be to disk. */
export class FakeDatabases implements Databases {
  constructor(private readonly files: FakeDatabaseFiles = new Map()) {}

  hasDatabase(name: string): boolean {
    return this.files.has(name);
  }

  async openDatabase(name: string, hexKey: string): Promise<SqlConnection> {
    const sqlJs = await initSqlJs();
    const file = this.files.get(name);
    if (file && file.hexKey !== hexKey) {
      throw new Error(`hexKey does not open database ${name}`);
    }
    return createConnection(sqlJs, file?.bytes, (bytes) => this.files.set(name, { hexKey, bytes }));
  }

  async deleteDatabase(name: string): Promise<void> {
    this.files.delete(name);
  }
}

function createConnection(
  sqlJs: SqlJsStatic,
  initialBytes: Uint8Array | undefined,
  writeFile: (bytes: Uint8Array) => void,
): SqlConnection {
  const database = new sqlJs.Database(initialBytes?.slice());
  let isInTransaction = false;

  function writeCommittedChanges(sql: string): void {
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      isInTransaction = sql.startsWith('BEGIN');
    }
    if (!isInTransaction && !/^\s*SELECT/i.test(sql)) {
      writeFile(exportDatabase(database));
    }
  }

  return {
    async executeScript(sql) {
      database.exec(sql);
      writeCommittedChanges(sql);
    },
    async executeStatement<Row>(sql: string, parameters: SqlValue[]) {
      const rows: Row[] = [];
      database.each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      writeCommittedChanges(sql);
      return rows;
    },
    close: async () => database.close(),
  };
}

// sql.js reopens the database to export it, which resets the connection's foreign_keys setting.
function exportDatabase(database: Database): Uint8Array {
  const foreignKeysSetting = database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = database.export();
  database.exec(`PRAGMA foreign_keys = ${foreignKeysSetting}`);
  return bytes;
}
