//! Writes a status together with the columns that depend on it, and its timeline row.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    domain::{Actor, InvoiceStatus, Money},
    http::{ApiResult, ErrorCode},
    live_updates::{self, Resource},
    state::Services,
};

pub(super) struct StatusChange {
    pub status: InvoiceStatus,
    pub actor: Actor,
    pub reimbursed_eur: Option<Money>,
    pub reject_reason: Option<String>,
    /// Whether `submitted_at` becomes the current time.
    pub sets_submitted_at: bool,
}

/// Sets draft, extracting, review or submitted. The caller has checked the transition.
pub async fn set_status(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
    status: InvoiceStatus,
    actor: Actor,
) -> ApiResult<()> {
    let change = StatusChange {
        status,
        actor,
        reimbursed_eur: None,
        reject_reason: None,
        sets_submitted_at: status == InvoiceStatus::Submitted,
    };
    apply_status_change(connection, state, profile_id, id, change).await
}

/// Images are deleted 24 hours after `paid_at`, so a change to paid restarts that period and any
/// other change cancels it.
pub(super) async fn apply_status_change(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
    change: StatusChange,
) -> ApiResult<()> {
    let now = state.clock.now();
    let extraction_deadline = now + state.settings.timeouts.extraction;
    sqlx::query_scalar!(
        "WITH updated AS (
            UPDATE invoices SET
                status = $3, reimbursed_eur = $4, reject_reason = $5, extraction_deadline_at = $6,
                submitted_at = coalesce($7, submitted_at), paid_at = $8
            WHERE profile_id = $1 AND id = $2
            RETURNING id, status, reimbursed_eur
        )
        INSERT INTO invoice_events (invoice_id, status, reimbursed_eur, actor, occurred_at)
        SELECT id, status, reimbursed_eur, $9, $10 FROM updated
        RETURNING id",
        profile_id,
        id,
        change.status,
        change.reimbursed_eur,
        state.cipher.encrypt_optional(change.reject_reason.as_deref()),
        (change.status == InvoiceStatus::Extracting).then_some(extraction_deadline),
        change.sets_submitted_at.then_some(now),
        (change.status == InvoiceStatus::Paid).then_some(now),
        change.actor,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    // A contract's budget depends on the statuses of its invoices.
    let resources = [Resource::Invoices, Resource::Contracts];
    live_updates::publish_change(connection, profile_id, &resources).await
}
