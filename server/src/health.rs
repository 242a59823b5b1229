use axum::extract::State;
use sqlx::Connection;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{http::ApiResult, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

/// Answers 200 when the database answers.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK)))]
async fn check_health(State(state): State<AppState>) -> ApiResult<()> {
    Ok(state.pool.acquire().await?.ping().await?)
}
