use axum::{extract::State, response::NoContent};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    domain::input::parse_text,
    http::{ApiError, ApiResult, Json},
    infrastructure::push::PushPlatform,
    sessions::{CurrentUser, begin_account_transaction},
    state::AppState,
};

const MAX_TOKEN_LENGTH: usize = 512;

#[derive(Deserialize, ToSchema)]
struct PushTokenRequest {
    token: String,
    platform: PushPlatform,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(register_push_token))
}

/// Binds the device's token to this session, and takes it from any earlier one.
#[utoipa::path(put, path = "/push-token", responses((status = NO_CONTENT)))]
async fn register_push_token(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<PushTokenRequest>,
) -> ApiResult<NoContent> {
    let token = parse_text(&request.token, MAX_TOKEN_LENGTH)
        .map_err(|code| ApiError::from_field("token", code))?;
    let mut transaction = begin_account_transaction(&state, user.id).await?;
    sqlx::query!("DELETE FROM push_tokens WHERE session_id = $1", user.session_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO push_tokens (token, platform, session_id) VALUES ($1, $2, $3)
        ON CONFLICT (token) DO UPDATE SET platform = $2, session_id = $3",
        token,
        request.platform,
        user.session_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(NoContent)
}
