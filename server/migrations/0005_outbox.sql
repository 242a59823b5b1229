-- Calls to other systems, stored in the transaction that causes them and retried until they expire.
CREATE TABLE outbox (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    task bytea NOT NULL, -- encrypted
    attempt_count integer NOT NULL DEFAULT 0,
    due_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON outbox (due_at);

CREATE TYPE push_platform AS ENUM ('ios', 'android');

-- A token belongs to a session, so a signed-out device receives nothing.
CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    platform push_platform NOT NULL,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);
