/**
 * The schema of an account's database. `PRAGMA user_version` holds the number of applied entries,
 * so append new ones and never change a released one.
 */
export const migrations: readonly string[] = [
  `CREATE TABLE query_cache (
     key TEXT PRIMARY KEY NOT NULL,
     value TEXT NOT NULL
   ) STRICT;`,
  `CREATE TABLE scans (
     position INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     status TEXT NOT NULL,
     is_replacement INTEGER NOT NULL,
     was_queued INTEGER NOT NULL DEFAULT 0,
     is_picker_target INTEGER NOT NULL DEFAULT 0,
     picker_replaced_upload_id TEXT,
     refusal_code TEXT,
     refused_upload_id TEXT
   ) STRICT;
   CREATE TABLE scan_pages (
     position INTEGER PRIMARY KEY,
     upload_id TEXT NOT NULL UNIQUE,
     scan_id TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
     content_type TEXT NOT NULL,
     sha256 TEXT NOT NULL,
     is_uploaded INTEGER NOT NULL DEFAULT 0,
     bytes BLOB NOT NULL -- last, so that reading the other columns does not load it
   ) STRICT;`,
];
