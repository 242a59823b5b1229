use chrono::{DateTime, Utc};
use salbei_extractor::KnownPerson;
use sqlx::{PgConnection, PgPool, types::Json};
use uuid::Uuid;

use super::{Extraction, values::ExtractedValues};
use crate::{invoices::Confidence, state::Services};

const ZERO_CONFIDENCE: Confidence = Confidence { amount: 0.0, provider: 0.0, date: 0.0 };

pub async fn count_images(connection: &mut PgConnection, invoice_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM invoice_images WHERE invoice_id = $1"#,
        invoice_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns `None` unless the invoice has the status extracting.
pub async fn find_deadline(
    connection: &mut PgConnection,
    invoice_id: Uuid,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    sqlx::query_scalar!("SELECT extraction_deadline_at FROM invoices WHERE id = $1", invoice_id)
        .fetch_optional(connection)
        .await
        .map(Option::flatten)
}

/// Returns the patient and their insured family members.
pub async fn list_known_persons(pool: &PgPool, profile_id: Uuid) -> sqlx::Result<Vec<KnownPerson>> {
    sqlx::query_as!(
        KnownPerson,
        r#"SELECT name AS "name!", birth_date FROM profiles WHERE id = $1 AND name IS NOT NULL
        UNION ALL SELECT name, birth_date FROM insured_persons WHERE profile_id = $1"#,
        profile_id,
    )
    .fetch_all(pool)
    .await
}

/// Keeps each field that the patient has edited.
pub async fn store_values(
    connection: &mut PgConnection,
    state: &Services,
    invoice_id: Uuid,
    values: ExtractedValues,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invoices SET
            amount_eur = CASE WHEN 'amount_eur' = ANY (edited_fields) THEN amount_eur ELSE $2 END,
            provider_name =
                CASE WHEN 'provider_name' = ANY (edited_fields) THEN provider_name ELSE $3 END,
            service_date =
                CASE WHEN 'service_date' = ANY (edited_fields) THEN service_date ELSE $4 END,
            category = CASE WHEN 'category' = ANY (edited_fields) THEN category ELSE $5 END,
            confidence = $6
        WHERE id = $1",
        invoice_id,
        values.amount_eur,
        state.cipher.encrypt_optional(values.provider_name.as_deref()),
        values.service_date,
        values.category,
        Json(values.confidence) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Clears the values that were read from the invoice's earlier pages, and keeps edited fields. An
/// invoice that was sent is never extracted again, so it keeps all values with confidence 0.
pub async fn invalidate_values(
    connection: &mut PgConnection,
    invoice_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invoices SET
            amount_eur = CASE WHEN was_sent OR 'amount_eur' = ANY (edited_fields) THEN amount_eur END,
            provider_name =
                CASE WHEN was_sent OR 'provider_name' = ANY (edited_fields) THEN provider_name END,
            service_date =
                CASE WHEN was_sent OR 'service_date' = ANY (edited_fields) THEN service_date END,
            category = CASE WHEN was_sent OR 'category' = ANY (edited_fields) THEN category END,
            confidence = CASE WHEN was_sent THEN $2::jsonb END
        FROM (SELECT EXISTS (SELECT FROM sent_invoices WHERE id = $1) AS was_sent) AS history
        WHERE id = $1",
        invoice_id,
        Json(ZERO_CONFIDENCE) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Has the patient check the values that an earlier extraction stored.
pub async fn reset_confidence(connection: &mut PgConnection, invoice_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invoices SET confidence = $2 WHERE id = $1 AND confidence IS NOT NULL",
        invoice_id,
        Json(ZERO_CONFIDENCE) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn list_overdue_extractions(
    pool: &PgPool,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<Vec<Extraction>> {
    sqlx::query_as!(
        Extraction,
        r#"SELECT profile_id, invoices.id AS invoice_id, extraction_deadline_at AS "deadline_at!"
        FROM invoices JOIN profiles ON profiles.id = profile_id
        WHERE status = 'extracting' AND extraction_deadline_at <= $1
            AND deletion_requested_at IS NULL"#,
        cutoff,
    )
    .fetch_all(pool)
    .await
}
