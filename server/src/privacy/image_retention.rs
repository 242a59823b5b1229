use chrono::TimeDelta;

use crate::{
    http::ApiResult,
    images,
    live_updates::{self, Resource},
    state::Services,
};

const RETENTION_AFTER_PAYMENT: TimeDelta = TimeDelta::hours(24);

pub async fn delete_images_of_paid_invoices(state: &Services) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    // This takes the account lock too, so a correction in progress postpones the deletion.
    let profile_ids = sqlx::query_scalar!(
        "WITH due AS (
            SELECT invoices.id FROM invoices JOIN profiles ON profiles.id = profile_id
            WHERE paid_at <= $1 AND images_deleted_at IS NULL
            FOR NO KEY UPDATE SKIP LOCKED
        ), deleted_images AS (
            DELETE FROM invoice_images WHERE invoice_id IN (SELECT id FROM due)
        )
        UPDATE invoices SET images_deleted_at = $2 WHERE id IN (SELECT id FROM due)
        RETURNING profile_id",
        now - RETENTION_AFTER_PAYMENT,
        now,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for profile_id in profile_ids {
        live_updates::publish_change(&mut transaction, profile_id, &[Resource::Invoices]).await?;
    }
    transaction.commit().await?;
    images::delete_due_files(state).await
}
