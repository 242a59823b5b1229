use askama::Template;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    error::PageResult,
    labels::{self, ToLabel},
    pagination::{Page, PageQuery},
    session::StaffUser,
};
use crate::{
    domain::{
        InvoiceStatus, Money,
        input::{normalize_code, parse_email},
    },
    http::Query,
    pages::render_page,
    state::AppState,
};

pub const OUTCOME_STATUSES: [InvoiceStatus; 4] = [
    InvoiceStatus::Submitted,
    InvoiceStatus::Approved,
    InvoiceStatus::Paid,
    InvoiceStatus::Rejected,
];

#[derive(Deserialize)]
#[serde(default)]
pub struct QueueFilter {
    /// A reference or an email address. It overrides the other fields.
    search: String,
    /// Lists the invoices whose latest submission has an unknown outcome. It overrides `status`.
    unknown: bool,
    status: InvoiceStatus,
}

impl Default for QueueFilter {
    fn default() -> Self {
        Self { search: String::new(), unknown: false, status: InvoiceStatus::Submitted }
    }
}

#[derive(Template)]
#[template(path = "back_office/invoice_queue.html")]
struct QueuePage {
    staff: StaffUser,
    filter: QueueFilter,
    page: Page<QueueRow>,
}

struct QueueRow {
    id: Uuid,
    reference: String,
    status: InvoiceStatus,
    amount_eur: Option<Money>,
    submitted_at: Option<DateTime<Utc>>,
    name: Option<String>,
    email: Option<String>,
}

pub async fn show_queue(
    State(state): State<AppState>,
    staff: StaffUser,
    Query(filter): Query<QueueFilter>,
    Query(query): Query<PageQuery>,
) -> PageResult {
    let ids = if !filter.search.is_empty() {
        search_ids(&state.pool, &filter.search, query).await?
    } else if filter.unknown {
        list_unknown_ids(&state.pool, query).await?
    } else {
        list_ids_by_status(&state.pool, filter.status, query).await?
    };
    let rows = sqlx::query_as!(
        QueueRow,
        "SELECT invoices.id, reference, status, amount_eur, submitted_at, name, email
        FROM invoices JOIN profiles ON profiles.id = profile_id
        WHERE invoices.id = ANY($1) ORDER BY sequence_number DESC",
        &ids,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(render_page(&QueuePage { staff, filter, page: query.build_page(rows) })?)
}

async fn search_ids(pool: &PgPool, search: &str, query: PageQuery) -> sqlx::Result<Vec<Uuid>> {
    let reference = normalize_code(search);
    sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM sent_invoices
        WHERE reference IN ($1, 'S-' || $1) OR profile_id = (SELECT id FROM profiles WHERE email = $2)
        ORDER BY sequence_number DESC LIMIT $3 OFFSET $4"#,
        reference,
        parse_email(search).ok(),
        PageQuery::LIMIT,
        query.offset(),
    )
    .fetch_all(pool)
    .await
}

async fn list_unknown_ids(pool: &PgPool, query: PageQuery) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT invoice_id AS "invoice_id!"
        FROM submissions AS latest JOIN sent_invoices ON sent_invoices.id = invoice_id
        WHERE outcome = 'unknown' AND status NOT IN ('submitted', 'approved', 'paid')
            AND NOT EXISTS (
                SELECT FROM invoice_events WHERE invoice_id = latest.invoice_id
                    AND status = 'rejected' AND occurred_at > latest.started_at
            )
            AND NOT EXISTS (
                SELECT FROM submissions WHERE invoice_id = latest.invoice_id
                    AND outcome <> 'refused' AND sequence_number > latest.sequence_number
            )
        ORDER BY sent_invoices.sequence_number DESC LIMIT $1 OFFSET $2"#,
        PageQuery::LIMIT,
        query.offset(),
    )
    .fetch_all(pool)
    .await
}

async fn list_ids_by_status(
    pool: &PgPool,
    status: InvoiceStatus,
    query: PageQuery,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM sent_invoices WHERE status = $1 AND submitted_at IS NOT NULL
        ORDER BY sequence_number DESC LIMIT $2 OFFSET $3"#,
        status,
        PageQuery::LIMIT,
        query.offset(),
    )
    .fetch_all(pool)
    .await
}
