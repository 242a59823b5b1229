use axum::{extract::FromRequestParts, http::request::Parts};
use axum_extra::extract::{
    CookieJar,
    cookie::{Cookie, SameSite},
};
use sqlx::PgConnection;

use super::{
    ROOT_PATH,
    error::{PageError, PageResult},
};
use crate::{
    http::{ApiResult, ErrorCode},
    state::{AppState, Services},
};

const COOKIE_NAME: &str = "staff_session";

/// A staff user who has confirmed both the password and the mailed code.
pub struct StaffUser {
    pub email: String,
}

pub struct StaffSession {
    pub token_hash: Vec<u8>,
    pub staff_email: String,
    pub code_hash: Option<Vec<u8>>,
}

impl FromRequestParts<AppState> for StaffUser {
    type Rejection = PageError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> PageResult<Self> {
        let cookies = CookieJar::from_headers(&parts.headers);
        let session = get_session(&mut *state.pool.acquire().await?, state, &cookies).await?;
        match session.code_hash {
            None => Ok(Self { email: session.staff_email }),
            Some(_) => Err(ErrorCode::Unauthenticated.into()),
        }
    }
}

pub fn build_cookie(state: &Services, token: String) -> Cookie<'static> {
    Cookie::build((COOKIE_NAME, token))
        .path(ROOT_PATH)
        .http_only(true)
        .same_site(SameSite::Strict)
        .secure(state.settings.public_url.scheme() == "https")
        .build()
}

pub fn hash_token(state: &Services, token: &str) -> Vec<u8> {
    state.signer.hash_value("staff_session", token)
}

pub async fn get_session(
    connection: &mut PgConnection,
    state: &Services,
    cookies: &CookieJar,
) -> ApiResult<StaffSession> {
    let cookie = cookies.get(COOKIE_NAME).ok_or(ErrorCode::Unauthenticated)?;
    let session = sqlx::query_as!(
        StaffSession,
        "SELECT token_hash, staff_email, code_hash FROM staff_sessions
        WHERE token_hash = $1 AND expires_at > $2",
        hash_token(state, cookie.value()),
        state.clock.now(),
    )
    .fetch_optional(connection)
    .await?;
    Ok(session.ok_or(ErrorCode::Unauthenticated)?)
}

pub async fn delete_expired_sessions(state: &Services) -> ApiResult<()> {
    sqlx::query!("DELETE FROM staff_sessions WHERE expires_at <= $1", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}
