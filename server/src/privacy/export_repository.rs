//! Reads an account's invoices, submissions and pages with one query each.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{Category, InvoiceStatus, Money, SubmissionOutcome},
    http::ApiResult,
    state::Services,
};

#[derive(Serialize)]
pub struct InvoiceRecord {
    id: Uuid,
    reference: String,
    status: InvoiceStatus,
    page_count: i32,
    amount_eur: Option<Money>,
    provider_name: Option<String>,
    service_date: Option<NaiveDate>,
    category: Option<Category>,
    confidence: Option<Value>,
    insured_person_id: Option<Uuid>,
    contract_id: Option<Uuid>,
    sub_limit_id: Option<Uuid>,
    reimbursed_eur: Option<Money>,
    reject_reason: Option<String>,
    timeline: Value,
    created_at: DateTime<Utc>,
    submitted_at: Option<DateTime<Utc>>,
    paid_at: Option<DateTime<Utc>>,
    images_deleted_at: Option<DateTime<Utc>>,
}

#[derive(Serialize)]
pub struct SubmissionRecord {
    invoice_id: Option<Uuid>,
    reference: String,
    outcome: SubmissionOutcome,
    message_id: String,
    recipient: String,
    amount_eur: Money,
    provider_name: String,
    service_date: NaiveDate,
    insured_person_id: Option<Uuid>,
    started_at: DateTime<Utc>,
}

pub struct PageRecord {
    pub reference: String,
    pub page: i32,
    pub content_type: String,
    pub storage_path: String,
}

pub async fn list_invoices(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<Vec<InvoiceRecord>> {
    let rows = sqlx::query!(
        r#"SELECT id, reference, status, page_count, amount_eur, provider_name, service_date,
            category, confidence, insured_person_id, contract_id, sub_limit_id, reimbursed_eur,
            reject_reason, created_at, submitted_at, paid_at, images_deleted_at,
            to_json(ARRAY(
                SELECT json_build_object('status', status, 'actor', actor,
                    'reimbursed_eur', reimbursed_eur::text, 'occurred_at', occurred_at)
                FROM invoice_events WHERE invoice_id = invoices.id ORDER BY id
            )) AS "timeline!"
        FROM invoices WHERE profile_id = $1 ORDER BY sequence_number"#,
        profile_id,
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(InvoiceRecord {
                id: row.id,
                reference: row.reference,
                status: row.status,
                page_count: row.page_count,
                amount_eur: row.amount_eur,
                provider_name: state.cipher.decrypt_optional(row.provider_name.as_deref())?,
                service_date: row.service_date,
                category: row.category,
                confidence: row.confidence,
                insured_person_id: row.insured_person_id,
                contract_id: row.contract_id,
                sub_limit_id: row.sub_limit_id,
                reimbursed_eur: row.reimbursed_eur,
                reject_reason: state.cipher.decrypt_optional(row.reject_reason.as_deref())?,
                timeline: row.timeline,
                created_at: row.created_at,
                submitted_at: row.submitted_at,
                paid_at: row.paid_at,
                images_deleted_at: row.images_deleted_at,
            })
        })
        .collect()
}

pub async fn list_submissions(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<Vec<SubmissionRecord>> {
    let rows = sqlx::query!(
        "SELECT invoice_id, reference, outcome, message_id, recipient, amount_eur, provider_name,
            service_date, insured_person_id, started_at
        FROM submissions WHERE profile_id = $1 ORDER BY sequence_number",
        profile_id,
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(SubmissionRecord {
                invoice_id: row.invoice_id,
                reference: row.reference,
                outcome: row.outcome,
                message_id: row.message_id,
                recipient: row.recipient,
                amount_eur: row.amount_eur,
                provider_name: state.cipher.decrypt_text(&row.provider_name)?,
                service_date: row.service_date,
                insured_person_id: row.insured_person_id,
                started_at: row.started_at,
            })
        })
        .collect()
}

pub async fn list_pages(
    connection: &mut PgConnection,
    profile_id: Uuid,
) -> sqlx::Result<Vec<PageRecord>> {
    sqlx::query_as!(
        PageRecord,
        "SELECT reference, page, content_type, storage_path
        FROM invoices JOIN invoice_images ON invoice_id = invoices.id
        WHERE profile_id = $1 ORDER BY sequence_number, page",
        profile_id,
    )
    .fetch_all(connection)
    .await
}
