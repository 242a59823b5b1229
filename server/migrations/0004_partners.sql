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
CREATE INDEX ON commissions (retain_until) WHERE retain_until IS NOT NULL;

CREATE TABLE flyer_orders (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY, -- creation order
    practice_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    quantity integer NOT NULL CHECK (quantity IN (50, 100, 200)),
    street text NOT NULL,
    postcode text NOT NULL,
    city text NOT NULL,
    status flyer_order_status NOT NULL,
    created_at timestamptz NOT NULL,
    shipped_at timestamptz
);
CREATE INDEX ON flyer_orders (practice_id, sequence_number);
CREATE UNIQUE INDEX ON flyer_orders (practice_id) WHERE status = 'requested';

-- The first day of the month that holds the instant in Europe/Berlin.
CREATE FUNCTION get_berlin_month(instant timestamptz) RETURNS date LANGUAGE sql IMMUTABLE
    RETURN date_trunc('month', instant AT TIME ZONE 'Europe/Berlin')::date;

-- Counting 100,000 invoices for each dashboard request is too slow, so a trigger counts an invoice
-- when it is first submitted. The counts name no patient and outlive the patient's account.
CREATE TABLE referred_invoice_counts (
    referrer_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    month date NOT NULL,
    invoice_count integer NOT NULL,
    PRIMARY KEY (referrer_id, month)
);

CREATE FUNCTION count_referred_invoice() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO referred_invoice_counts AS counts
    SELECT referrer_id, get_berlin_month(NEW.submitted_at), 1
    FROM referrals JOIN profiles ON profiles.id = referrer_id
    WHERE patient_id = NEW.profile_id AND deletion_requested_at IS NULL
    ON CONFLICT (referrer_id, month) DO UPDATE SET invoice_count = counts.invoice_count + 1;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_referred_invoice AFTER UPDATE OF submitted_at ON invoices FOR EACH ROW
    WHEN (OLD.submitted_at IS NULL AND NEW.submitted_at IS NOT NULL)
    EXECUTE FUNCTION count_referred_invoice();

-- For the dashboard's count of active patients.
CREATE INDEX ON contracts (profile_id) INCLUDE (status, end_date);

-- One row per practice or midwife and month with any activity.
CREATE VIEW practice_stats AS
SELECT practice_id, month, sum(referrals)::integer AS referrals,
    sum(contracted)::integer AS contracted, sum(invoices)::integer AS invoices
FROM (
    SELECT referrer_id, get_berlin_month(created_at), count(*), 0, 0
    FROM referrals GROUP BY 1, 2
    UNION ALL
    SELECT referrer_id, get_berlin_month(contracted_at), 0, count(*), 0
    FROM referrals WHERE contracted_at IS NOT NULL GROUP BY 1, 2
    UNION ALL
    SELECT referrer_id, month, 0, 0, invoice_count FROM referred_invoice_counts
) AS counts (practice_id, month, referrals, contracted, invoices)
GROUP BY practice_id, month;
