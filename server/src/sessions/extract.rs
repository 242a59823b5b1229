use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};

use super::{CurrentUser, authenticate_token};
use crate::{
    domain::Role,
    http::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// A signed-in patient.
pub struct Patient(pub CurrentUser);

/// A signed-in practice or midwife.
pub struct Partner(pub CurrentUser);

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ErrorCode::Unauthenticated)?;
        authenticate_token(state, header.token()).await
    }
}

impl FromRequestParts<AppState> for Patient {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        require_role(parts, state, &[Role::Patient]).await.map(Self)
    }
}

impl FromRequestParts<AppState> for Partner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        require_role(parts, state, &[Role::Practice, Role::Midwife]).await.map(Self)
    }
}

async fn require_role(
    parts: &mut Parts,
    state: &AppState,
    roles: &[Role],
) -> ApiResult<CurrentUser> {
    let user = CurrentUser::from_request_parts(parts, state).await?;
    if roles.contains(&user.role) { Ok(user) } else { Err(ErrorCode::Forbidden.into()) }
}
