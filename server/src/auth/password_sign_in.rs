use serde::Deserialize;
use utoipa::ToSchema;

use super::{SignInResponse, complete_sign_in, password::verify_password, repository};
use crate::{
    domain::input::parse_email,
    http::{ApiError, ApiResult, ErrorCode},
    rate_limit::RateLimit,
    state::Services,
};

const FAILURE_LIMIT: RateLimit = RateLimit::for_sign_in("password_failure");

#[derive(Deserialize, ToSchema)]
pub(super) struct PasswordSignInRequest {
    email: String,
    password: String,
}

pub(super) async fn sign_in(
    state: &Services,
    request: PasswordSignInRequest,
) -> ApiResult<SignInResponse> {
    let email = parse_email(&request.email).map_err(|code| ApiError::from_field("email", code))?;
    // Hashing comes first, so that no connection is held meanwhile. Above the limit its result
    // is discarded.
    let stored_hash = repository::find_password_hash(&state.pool, &email).await?;
    let is_match = verify_password(&request.password, stored_hash.as_deref()).await?;

    let mut transaction = state.pool.begin().await?;
    FAILURE_LIMIT.check_limit(&mut transaction, state, &email).await?;
    let profile_id = match stored_hash {
        Some(hash) if is_match => {
            repository::lock_password_account(&mut transaction, &email, &hash).await?
        }
        _ => None,
    };
    let Some(profile_id) = profile_id else {
        FAILURE_LIMIT.record_event(&mut transaction, state, &email).await?;
        transaction.commit().await?;
        return Err(ErrorCode::InvalidCredentials.into());
    };
    complete_sign_in(transaction, state, profile_id).await
}
