use askama::Template;
use axum::{extract::State, response::Redirect};
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    audit_log::record_action,
    error::PageResult,
    labels::ToLabel,
    pagination::{Page, PageQuery},
    redirect_to_page,
    session::StaffUser,
};
use crate::{
    http::{ErrorCode, Path, Query},
    pages::render_page,
    state::AppState,
};

#[derive(Template)]
#[template(path = "back_office/advisor_requests.html")]
struct RequestsPage {
    staff: StaffUser,
    page: Page<RequestRow>,
}

struct RequestRow {
    id: Uuid,
    name: Option<String>,
    email: Option<String>,
    phone: Option<String>,
    message: String,
    created_at: DateTime<Utc>,
    is_handled: bool,
}

pub async fn show_requests(
    State(state): State<AppState>,
    staff: StaffUser,
    Query(query): Query<PageQuery>,
) -> PageResult {
    let records = sqlx::query!(
        "SELECT requests.id, name, email, phone, message, requests.created_at, handled_at
        FROM advisor_requests AS requests JOIN profiles ON profiles.id = profile_id
        WHERE deletion_requested_at IS NULL
        ORDER BY handled_at DESC NULLS FIRST, requests.created_at, requests.id LIMIT $1 OFFSET $2",
        PageQuery::LIMIT,
        query.offset(),
    )
    .fetch_all(&state.pool)
    .await?;
    let mut rows = Vec::new();
    for record in records {
        rows.push(RequestRow {
            id: record.id,
            name: record.name,
            email: record.email,
            phone: state.cipher.decrypt_optional(record.phone.as_deref())?,
            message: state.cipher.decrypt_text(&record.message)?,
            created_at: record.created_at,
            is_handled: record.handled_at.is_some(),
        });
    }
    Ok(render_page(&RequestsPage { staff, page: query.build_page(rows) })?)
}

pub async fn mark_handled(
    State(state): State<AppState>,
    staff: StaffUser,
    Path(id): Path<Uuid>,
) -> PageResult<Redirect> {
    let mut transaction = state.pool.begin().await?;
    let profile_id = sqlx::query_scalar!(
        "UPDATE advisor_requests SET handled_at = $2 WHERE id = $1 AND handled_at IS NULL
        RETURNING profile_id",
        id,
        state.clock.now(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::ConcurrentModification)?;
    record_action(&mut transaction, &state, &staff, Some(profile_id), "Beratungsanfrage erledigt")
        .await?;
    transaction.commit().await?;
    Ok(redirect_to_page("/advisor-requests"))
}
