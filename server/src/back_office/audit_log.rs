use askama::Template;
use axum::extract::State;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    error::PageResult,
    labels::ToLabel,
    pagination::{Page, PageQuery},
    session::StaffUser,
};
use crate::{
    http::Query,
    pages::render_page,
    state::{AppState, Services},
};

#[derive(Template)]
#[template(path = "back_office/audit_log.html")]
struct AuditLogPage {
    staff: StaffUser,
    page: Page<AuditEntry>,
}

struct AuditEntry {
    staff_email: String,
    account_email: Option<String>,
    description: String,
    occurred_at: DateTime<Utc>,
}

/// Call this in the transaction of the action. `profile_id` is the affected account.
pub async fn record_action(
    connection: &mut PgConnection,
    state: &Services,
    staff: &StaffUser,
    profile_id: Option<Uuid>,
    description: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audit_log (staff_email, profile_id, description, occurred_at)
        VALUES ($1, $2, $3, $4)",
        staff.email,
        profile_id,
        description,
        state.clock.now(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn show_entries(
    State(state): State<AppState>,
    staff: StaffUser,
    Query(query): Query<PageQuery>,
) -> PageResult {
    let rows = sqlx::query_as!(
        AuditEntry,
        "SELECT staff_email, description, occurred_at,
            (SELECT email FROM profiles WHERE profiles.id = profile_id) AS account_email
        FROM audit_log ORDER BY id DESC LIMIT $1 OFFSET $2",
        PageQuery::LIMIT,
        query.offset(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(render_page(&AuditLogPage { staff, page: query.build_page(rows) })?)
}
