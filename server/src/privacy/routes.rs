use axum::{
    extract::State,
    http::header::{CONTENT_DISPOSITION, CONTENT_TYPE},
    response::{IntoResponse, NoContent},
};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{archive::stream_archive, deletion::request_deletion, export::collect_account_data};
use crate::{http::ApiResult, sessions::CurrentUser, state::AppState};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_account)).routes(routes!(export_account))
}

/// Ends all sessions and answers once the account's files are gone. A job erases the rest.
#[utoipa::path(delete, path = "/me", responses((status = NO_CONTENT)))]
async fn delete_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<NoContent> {
    request_deletion(&state, user.id).await?;
    Ok(NoContent)
}

/// A ZIP archive with `data.json` and the remaining pages.
#[utoipa::path(get, path = "/me/export", responses((status = OK, content_type = "application/zip")))]
async fn export_account(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<impl IntoResponse> {
    let data = collect_account_data(&state, user.id).await?;
    let headers = [
        (CONTENT_TYPE, "application/zip"),
        (CONTENT_DISPOSITION, r#"attachment; filename="salbei-export.zip""#),
    ];
    Ok((headers, stream_archive(state, data)))
}
