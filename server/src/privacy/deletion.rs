use chrono::TimeDelta;
use futures_util::{StreamExt, TryStreamExt};
use object_store::path::Path;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    auth,
    http::ApiResult,
    live_updates::{self, Resource},
    sessions::{self, begin_account_transaction},
    state::Services,
};

/// Leaves staff time to pay a midwife's open commissions, and a week of margin to the 28 days
/// within which an account must be gone.
const ERASURE_DELAY: TimeDelta = TimeDelta::days(21);

pub async fn request_deletion(state: &Services, profile_id: Uuid) -> ApiResult<()> {
    let mut transaction = begin_account_transaction(state, profile_id).await?;
    auth::release_identities(&mut transaction, state, profile_id).await?;
    sessions::delete_all_sessions(&mut transaction, profile_id).await?;
    deactivate_account(&mut transaction, state, profile_id).await?;
    live_updates::publish_change(&mut transaction, profile_id, &[Resource::Profile]).await?;
    transaction.commit().await?;
    // If this fails, the files are still listed in file_deletions, whose job removes them.
    delete_account_files(state, profile_id).await
}

async fn deactivate_account(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_images AS (
            DELETE FROM invoice_images
            WHERE invoice_id IN (SELECT id FROM invoices WHERE profile_id = $1)
        ), marked_invoices AS (
            UPDATE invoices SET images_deleted_at = $2
            WHERE profile_id = $1 AND images_deleted_at IS NULL
        ), unlinked_referral AS (
            UPDATE referrals SET patient_id = NULL WHERE patient_id = $1
        ), cancelled_order AS (
            UPDATE flyer_orders SET status = 'cancelled'
            WHERE practice_id = $1 AND status = 'requested'
        )
        UPDATE profiles
        SET deletion_requested_at = $2, email = NULL, password_hash = NULL, referral_code = NULL
        WHERE id = $1",
        profile_id,
        state.clock.now(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_account_files(state: &Services, profile_id: Uuid) -> ApiResult<()> {
    let prefix = Path::from(profile_id.to_string());
    let paths = state.storage.list(Some(&prefix)).map_ok(|file| file.location).boxed();
    let mut results = state.storage.delete_stream(paths);
    while let Some(result) = results.next().await {
        match result {
            // The job over file_deletions may have been faster.
            Ok(_) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error.into()),
        }
    }
    Ok(())
}

/// Deletes due profiles and, by cascade, all their records. Only paid commissions remain.
pub async fn erase_due_accounts(state: &Services) -> ApiResult<()> {
    sqlx::query!(
        "WITH due AS (
            SELECT id FROM profiles WHERE deletion_requested_at <= $1 FOR UPDATE SKIP LOCKED
        ), unpaid_commissions AS (
            DELETE FROM commissions WHERE midwife_id IN (SELECT id FROM due) AND status <> 'paid'
        )
        DELETE FROM profiles WHERE id IN (SELECT id FROM due)",
        state.clock.now() - ERASURE_DELAY,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
