//! The `file_deletions` table. A row whose `due_at` is the epoch can no longer be cancelled.

use chrono::TimeDelta;
use futures_util::future::join_all;
use object_store::ObjectStoreExt;
use sqlx::PgConnection;

use crate::{http::ApiResult, state::Services};

/// An upload that has not recorded its file after this long counts as crashed.
const UPLOAD_LEASE: TimeDelta = TimeDelta::minutes(10);
const BATCH_SIZE: i64 = 32;

/// Schedules the deletion of a file that is about to be written, in case its upload never ends.
pub async fn schedule_provisional_deletion(state: &Services, storage_path: &str) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO file_deletions (storage_path, due_at) VALUES ($1, $2)",
        storage_path,
        state.clock.now() + UPLOAD_LEASE,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Returns false when the lease has expired, in which case the file may be gone.
pub async fn cancel_provisional_deletion(
    connection: &mut PgConnection,
    storage_path: &str,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "DELETE FROM file_deletions WHERE storage_path = $1 AND due_at > 'epoch'",
        storage_path,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Deletes a file that no `invoice_images` row refers to.
pub async fn discard_file(state: &Services, storage_path: &str) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO file_deletions (storage_path, due_at) VALUES ($1, 'epoch')
        ON CONFLICT (storage_path) DO UPDATE SET due_at = 'epoch'",
        storage_path,
    )
    .execute(&state.pool)
    .await?;
    delete_file(state, storage_path).await
}

/// Returns once every file that is due is gone.
///
/// It does not skip files that another run is deleting, because deleting one twice is harmless.
pub async fn delete_due_files(state: &Services) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE file_deletions SET due_at = 'epoch' WHERE storage_path IN (
            SELECT storage_path FROM file_deletions WHERE due_at > 'epoch' AND due_at <= $1
            FOR UPDATE SKIP LOCKED
        )",
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    loop {
        let storage_paths = sqlx::query_scalar!(
            "SELECT storage_path FROM file_deletions WHERE due_at = 'epoch' LIMIT $1",
            BATCH_SIZE,
        )
        .fetch_all(&state.pool)
        .await?;
        if storage_paths.is_empty() {
            return Ok(());
        }
        // The whole batch runs before an error is returned, so one file cannot block the others.
        let results = join_all(storage_paths.iter().map(|path| delete_file(state, path))).await;
        results.into_iter().collect::<ApiResult<()>>()?;
    }
}

async fn delete_file(state: &Services, storage_path: &str) -> ApiResult<()> {
    match state.storage.delete(&storage_path.into()).await {
        Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
        Err(error) => return Err(error.into()),
    }
    sqlx::query!("DELETE FROM file_deletions WHERE storage_path = $1", storage_path)
        .execute(&state.pool)
        .await?;
    Ok(())
}
