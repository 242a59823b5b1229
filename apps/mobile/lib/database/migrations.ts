/**
 * The schema of an account's database. `PRAGMA user_version` holds the number of applied entries,
 * so append new ones and never change a released one.
 */
export const migrations: readonly string[] = [
  `CREATE TABLE query_cache (
     key TEXT PRIMARY KEY NOT NULL,
     value TEXT NOT NULL
   ) STRICT;`,
];
