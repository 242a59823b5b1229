use sqlx::PgConnection;
use uuid::Uuid;

use super::AdvisorRequest;
use crate::{
    http::{ApiResult, ErrorCode},
    state::Services,
};

/// Returns the account's requests, oldest first.
pub async fn list_advisor_requests(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<Vec<AdvisorRequest>> {
    let rows = sqlx::query!(
        "SELECT id, message, phone, created_at FROM advisor_requests
        WHERE profile_id = $1 ORDER BY created_at, id",
        profile_id,
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(AdvisorRequest {
                id: row.id,
                message: state.cipher.decrypt_text(&row.message)?,
                phone: state.cipher.decrypt_optional(row.phone.as_deref())?,
                created_at: row.created_at,
            })
        })
        .collect()
}

/// Fails with `not_found` when `request.id` is taken.
pub(super) async fn insert_advisor_request(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    request: &AdvisorRequest,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "INSERT INTO advisor_requests (id, profile_id, message, phone, created_at)
        VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING RETURNING id",
        request.id,
        profile_id,
        state.cipher.encrypt(&request.message),
        state.cipher.encrypt_optional(request.phone.as_deref()),
        request.created_at,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(())
}
