use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Submission, SubmissionKey, start::StartedSubmission};
use crate::{domain::SubmissionOutcome, invoices::Invoice};

/// Returns the invoice's submissions, newest first.
pub async fn list_submissions(
    connection: &mut PgConnection,
    invoice_id: Uuid,
) -> sqlx::Result<Vec<Submission>> {
    sqlx::query_as!(
        Submission,
        "SELECT id, outcome, message_id, recipient, amount_eur, started_at FROM submissions
        WHERE invoice_id = $1 ORDER BY sequence_number DESC",
        invoice_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_submission(
    connection: &mut PgConnection,
    submission: &StartedSubmission,
    started_at: DateTime<Utc>,
    deadline_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO submissions (id, invoice_id, message_id, recipient, started_at, deadline_at,
            outcome, profile_id, reference, amount_eur, provider_name, service_date,
            insured_person_id, file_hashes)
        SELECT $1, $2, $3, $4, $5, $6,
            'sending', profile_id, reference, amount_eur, provider_name, service_date,
            insured_person_id, ARRAY(SELECT sha256 FROM invoice_images WHERE invoice_id = $2)
        FROM invoices WHERE id = $2",
        submission.key.id,
        submission.key.invoice_id,
        submission.message_id,
        submission.mail.to,
        started_at,
        deadline_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores the contract that matches now, so that later contract changes do not move the invoice.
pub async fn assign_contract(connection: &mut PgConnection, invoice: &Invoice) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invoices SET contract_id = $2, sub_limit_id = $3 WHERE id = $1",
        invoice.id,
        invoice.contract_id,
        invoice.sub_limit_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// False once the submission has expired or its account has been deleted.
pub async fn is_sendable(pool: &PgPool, key: SubmissionKey) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM submissions WHERE id = $1 AND outcome = 'sending')
            AND EXISTS (SELECT FROM profiles WHERE id = $2 AND deletion_requested_at IS NULL)
            AS "is_sendable!""#,
        key.id,
        key.profile_id,
    )
    .fetch_one(pool)
    .await
}

/// Returns false when the submission already has an outcome. A definite outcome replaces `unknown`
/// unless a user has acted on the invoice since the send began.
pub async fn finish_submission(
    connection: &mut PgConnection,
    id: Uuid,
    outcome: SubmissionOutcome,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE submissions SET outcome = $2 FROM invoices
        WHERE submissions.id = $1 AND invoices.id = invoice_id AND outcome <> $2
            AND (outcome = 'sending' OR (
                outcome = 'unknown' AND contract_id IS NOT NULL
                AND invoices.amount_eur = submissions.amount_eur
                AND started_at >= ALL (
                    SELECT occurred_at FROM invoice_events WHERE invoice_id = invoices.id
                    UNION ALL SELECT started_at FROM submissions WHERE invoice_id = invoices.id
                )
            ))",
        id,
        outcome
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn list_overdue_submissions(
    pool: &PgPool,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<SubmissionKey>> {
    sqlx::query_as!(
        SubmissionKey,
        r#"SELECT submissions.id, invoice_id AS "invoice_id!", profile_id FROM submissions
        JOIN profiles ON profiles.id = profile_id
        WHERE outcome = 'sending' AND deadline_at <= $1 AND deletion_requested_at IS NULL"#,
        now,
    )
    .fetch_all(pool)
    .await
}
