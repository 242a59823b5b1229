CREATE TABLE staff_users (
    email text PRIMARY KEY, -- lower case
    password_hash text NOT NULL
);

CREATE TABLE staff_sessions (
    token_hash bytea PRIMARY KEY,
    staff_email text NOT NULL REFERENCES staff_users ON DELETE CASCADE,
    code_hash bytea, -- null once the mailed code is confirmed; until then the session opens nothing
    expires_at timestamptz NOT NULL
);

-- An entry outlives its staff user and its account. The description holds no personal data.
CREATE TABLE audit_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    staff_email text NOT NULL,
    profile_id uuid REFERENCES profiles ON DELETE SET NULL,
    description text NOT NULL,
    occurred_at timestamptz NOT NULL
);
CREATE INDEX ON audit_log (profile_id);

-- The queues.
CREATE INDEX ON invoices (status, sequence_number) WHERE submitted_at IS NOT NULL;
CREATE INDEX ON submissions (invoice_id) WHERE outcome = 'unknown';
CREATE INDEX ON commissions (status, created_at, id);
