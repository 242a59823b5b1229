CREATE TYPE referral_status AS ENUM ('signed_up', 'contracted', 'paid');
CREATE TYPE commission_status AS ENUM ('pending', 'approved', 'paid', 'cancelled');
CREATE TYPE flyer_order_status AS ENUM ('requested', 'shipped', 'cancelled');

CREATE TABLE referrals (
    id uuid PRIMARY KEY,
    referrer_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    patient_id uuid UNIQUE REFERENCES profiles ON DELETE SET NULL,
    number integer NOT NULL, -- shown to the referrer in place of a name
    status referral_status NOT NULL,
    created_at timestamptz NOT NULL,
    contracted_at timestamptz,
    UNIQUE (referrer_id, number)
);

-- A paid commission is an accounting record: it keeps a copy of its payee and outlives both
-- accounts until retain_until.
CREATE TABLE commissions (
    id uuid PRIMARY KEY,
    referral_id uuid UNIQUE REFERENCES referrals ON DELETE SET NULL,
    midwife_id uuid REFERENCES profiles ON DELETE SET NULL,
    amount_eur numeric(10, 2) NOT NULL,
    status commission_status NOT NULL,
    payee_name text,
    payee_iban bytea, -- encrypted
    created_at timestamptz NOT NULL,
    paid_at timestamptz,
    retain_until date,
    CHECK ((status = 'paid') = ((paid_at, retain_until, payee_name, payee_iban) IS NOT NULL))
);
CREATE INDEX ON commissions (midwife_id);

CREATE TABLE flyer_orders (
    id uuid PRIMARY KEY,
    practice_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    quantity integer NOT NULL CHECK (quantity IN (50, 100, 200)),
    street text NOT NULL,
    postcode text NOT NULL,
    city text NOT NULL,
    status flyer_order_status NOT NULL,
    created_at timestamptz NOT NULL,
    shipped_at timestamptz
);
CREATE INDEX ON flyer_orders (practice_id, created_at);
CREATE UNIQUE INDEX ON flyer_orders (practice_id) WHERE status = 'requested';
