use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::headers::{Authorization, HeaderMapExt, authorization::Bearer};
use sqlx::{Postgres, pool::PoolConnection};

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

/// A user and the connection that authenticated it, which saves a read one acquire from the pool.
/// Only for requests without a body, since a slow upload would hold the connection.
pub struct WithConnection<T>(pub T, pub PoolConnection<Postgres>);

impl FromRequestParts<AppState> for WithConnection<CurrentUser> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ErrorCode::Unauthenticated)?;
        authenticate_token(state, header.token()).await
    }
}

impl FromRequestParts<AppState> for WithConnection<Patient> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let WithConnection(user, connection) =
            WithConnection::<CurrentUser>::from_request_parts(parts, state).await?;
        match user.role {
            Role::Patient => Ok(Self(Patient(user), connection)),
            Role::Practice | Role::Midwife => Err(ErrorCode::Forbidden.into()),
        }
    }
}

impl FromRequestParts<AppState> for WithConnection<Partner> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let WithConnection(user, connection) =
            WithConnection::<CurrentUser>::from_request_parts(parts, state).await?;
        match user.role {
            Role::Practice | Role::Midwife => Ok(Self(Partner(user), connection)),
            Role::Patient => Err(ErrorCode::Forbidden.into()),
        }
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(WithConnection::<Self>::from_request_parts(parts, state).await?.0)
    }
}

impl FromRequestParts<AppState> for Patient {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(WithConnection::<Self>::from_request_parts(parts, state).await?.0)
    }
}

impl FromRequestParts<AppState> for Partner {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(WithConnection::<Self>::from_request_parts(parts, state).await?.0)
    }
}
