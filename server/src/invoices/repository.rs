use sqlx::{PgConnection, types::Json};
use uuid::Uuid;

use super::{
    Confidence, InvoiceImage, InvoiceSummary, LatestSubmission, StoredInvoice, TimelineEvent,
    model::InvoiceFields,
};
use crate::{
    domain::{SubmissionOutcome, code::generate_code},
    http::{ApiResult, ErrorCode},
    state::Services,
};

const REFERENCE_CODE_LENGTH: usize = 8;

fn build_submission(
    id: Option<Uuid>,
    outcome: Option<SubmissionOutcome>,
) -> Option<LatestSubmission> {
    Some(LatestSubmission { id: id?, outcome: outcome? })
}

/// Returns the `limit` newest invoices, or all of them, newest first.
pub async fn list_invoices(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    limit: Option<u32>,
) -> ApiResult<Vec<InvoiceSummary>> {
    let rows = sqlx::query!(
        r#"SELECT invoices.id, reference, status, amount_eur, provider_name, service_date, category,
            insured_person_id, reimbursed_eur, created_at,
            latest.id AS "submission_id?", latest.outcome AS "submission_outcome?"
        FROM invoices LEFT JOIN LATERAL (
            SELECT id, outcome FROM submissions WHERE invoice_id = invoices.id
            ORDER BY sequence_number DESC LIMIT 1
        ) latest ON true
        WHERE profile_id = $1 ORDER BY sequence_number DESC LIMIT $2"#,
        profile_id,
        limit.map(i64::from),
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(InvoiceSummary {
                id: row.id,
                reference: row.reference,
                status: row.status,
                amount_eur: row.amount_eur,
                provider_name: state.cipher.decrypt_optional(row.provider_name.as_deref())?,
                service_date: row.service_date,
                category: row.category,
                insured_person_id: row.insured_person_id,
                reimbursed_eur: row.reimbursed_eur,
                latest_submission: build_submission(row.submission_id, row.submission_outcome),
                created_at: row.created_at,
            })
        })
        .collect()
}

pub async fn get_stored_invoice(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
) -> ApiResult<StoredInvoice> {
    let row = sqlx::query!(
        r#"SELECT reference, status, page_count, amount_eur, provider_name, service_date, category,
            insured_person_id, contract_id, sub_limit_id, edited_fields, reimbursed_eur,
            reject_reason, created_at, submitted_at, paid_at, images_deleted_at,
            confidence AS "confidence: Json<Confidence>",
            latest.id AS "submission_id?", latest.outcome AS "submission_outcome?",
            EXISTS (SELECT FROM sent_invoices WHERE id = $2) AS "was_sent!"
        FROM invoices LEFT JOIN (
            SELECT id, outcome FROM submissions WHERE invoice_id = $2
            ORDER BY sequence_number DESC LIMIT 1
        ) latest ON true
        WHERE profile_id = $1 AND invoices.id = $2"#,
        profile_id,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(StoredInvoice {
        id,
        status: row.status,
        page_count: row.page_count,
        reference: row.reference,
        fields: InvoiceFields {
            amount_eur: row.amount_eur,
            provider_name: state.cipher.decrypt_optional(row.provider_name.as_deref())?,
            service_date: row.service_date,
            category: row.category,
            insured_person_id: row.insured_person_id,
            contract_id: row.contract_id,
            sub_limit_id: row.sub_limit_id,
        },
        confidence: row.confidence.map(|Json(confidence)| confidence),
        edited_fields: row.edited_fields,
        reimbursed_eur: row.reimbursed_eur,
        reject_reason: state.cipher.decrypt_optional(row.reject_reason.as_deref())?,
        latest_submission: build_submission(row.submission_id, row.submission_outcome),
        was_sent: row.was_sent,
        created_at: row.created_at,
        submitted_at: row.submitted_at,
        paid_at: row.paid_at,
        images_deleted_at: row.images_deleted_at,
    })
}

pub async fn list_images(connection: &mut PgConnection, id: Uuid) -> ApiResult<Vec<InvoiceImage>> {
    Ok(sqlx::query_as!(
        InvoiceImage,
        "SELECT page, upload_id, content_type, size_bytes, preview_count
        FROM invoice_images WHERE invoice_id = $1 ORDER BY page",
        id,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn list_events(connection: &mut PgConnection, id: Uuid) -> ApiResult<Vec<TimelineEvent>> {
    Ok(sqlx::query_as!(
        TimelineEvent,
        "SELECT id, status, actor, reimbursed_eur, occurred_at
        FROM invoice_events WHERE invoice_id = $1 ORDER BY id",
        id,
    )
    .fetch_all(connection)
    .await?)
}

/// Returns false when an invoice of any account already has `id`.
pub async fn insert_invoice(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
    page_count: i32,
) -> ApiResult<bool> {
    // Repeats when the random reference is taken.
    while !is_id_taken(connection, id).await? {
        let result = sqlx::query!(
            "INSERT INTO invoices (id, profile_id, reference, status, page_count, created_at)
            VALUES ($1, $2, $3, 'draft', $4, $5) ON CONFLICT DO NOTHING",
            id,
            profile_id,
            format!("S-{}", generate_code(REFERENCE_CODE_LENGTH)),
            page_count,
            state.clock.now(),
        )
        .execute(&mut *connection)
        .await?;
        if result.rows_affected() == 1 {
            return Ok(true);
        }
    }
    Ok(false)
}

async fn is_id_taken(connection: &mut PgConnection, id: Uuid) -> ApiResult<bool> {
    let row = sqlx::query!("SELECT id FROM invoices WHERE id = $1", id)
        .fetch_optional(connection)
        .await?;
    Ok(row.is_some())
}

/// Stores the editable fields.
pub async fn update_invoice(
    connection: &mut PgConnection,
    state: &Services,
    invoice: &StoredInvoice,
) -> ApiResult<()> {
    let fields = &invoice.fields;
    sqlx::query!(
        "UPDATE invoices SET
            amount_eur = $2, provider_name = $3, service_date = $4, category = $5,
            insured_person_id = $6, contract_id = $7, sub_limit_id = $8, edited_fields = $9
        WHERE id = $1",
        invoice.id,
        fields.amount_eur,
        state.cipher.encrypt_optional(fields.provider_name.as_deref()),
        fields.service_date,
        fields.category,
        fields.insured_person_id,
        fields.contract_id,
        fields.sub_limit_id,
        &invoice.edited_fields,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Marks the invoice's submissions with an unknown outcome as accepted.
pub async fn confirm_delivery(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE submissions SET outcome = 'accepted' WHERE invoice_id = $1 AND outcome = 'unknown'",
        id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A trigger schedules the deletion of the invoice's files. A submission with an unknown outcome
/// stays for the duplicate warning, because the insurer may still process it. It loses the
/// columns that the warning does not read.
pub async fn delete_invoice(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM submissions WHERE invoice_id = $1 AND outcome <> 'unknown'", id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "UPDATE submissions SET recipient = '', message_id = '' WHERE invoice_id = $1",
        id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM invoices WHERE id = $1", id).execute(connection).await?;
    Ok(())
}
