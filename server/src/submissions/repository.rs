use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{SubmissionKey, history::PastSubmission};
use crate::{domain::SubmissionOutcome, invoices::Invoice};

/// Returns the invoice's submissions, newest first.
pub async fn list_history(
    connection: &mut PgConnection,
    invoice_id: Uuid,
) -> sqlx::Result<Vec<PastSubmission>> {
    sqlx::query_as!(
        PastSubmission,
        "SELECT id, outcome FROM submissions WHERE invoice_id = $1 ORDER BY sequence_number DESC",
        invoice_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_submission(
    connection: &mut PgConnection,
    key: SubmissionKey,
    message_id: &str,
    started_at: DateTime<Utc>,
    deadline_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO submissions
            (id, invoice_id, message_id, started_at, deadline_at, outcome, file_hashes)
        VALUES ($1, $2, $3, $4, $5, 'sending',
            ARRAY(SELECT sha256 FROM invoice_images WHERE invoice_id = $2))",
        key.id,
        key.invoice_id,
        message_id,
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

/// Returns false when the submission already has an outcome.
pub async fn finish_submission(
    connection: &mut PgConnection,
    id: Uuid,
    outcome: SubmissionOutcome,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE submissions SET outcome = $2 WHERE id = $1 AND outcome = 'sending'",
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
        "SELECT submissions.id, invoice_id, profile_id FROM submissions
        JOIN invoices ON invoices.id = invoice_id
        JOIN profiles ON profiles.id = profile_id
        WHERE outcome = 'sending' AND deadline_at <= $1 AND deletion_requested_at IS NULL",
        now,
    )
    .fetch_all(pool)
    .await
}
