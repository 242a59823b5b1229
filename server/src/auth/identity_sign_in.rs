//! Sign-in with an identity token from Apple or Google.

use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    SignInResponse,
    apple_tokens::{self, CodeExchange},
    complete_sign_in, repository,
};
use crate::{
    domain::{
        Language, Role,
        input::{FieldErrorCode, MAX_NAME_LENGTH, parse_email, parse_text},
    },
    http::{ApiError, ApiResult, ErrorCode},
    infrastructure::identity::{IdentityError, IdentityProvider},
    profiles::{self, NewProfile},
    rate_limit::RateLimit,
    state::Services,
};

/// Refuses a replayed request. The window exceeds the lifetime of both providers' tokens.
const NONCE_LIMIT: RateLimit = RateLimit {
    name: "identity_nonce",
    max_count: 1,
    window: TimeDelta::days(2),
    error_code: ErrorCode::InvalidIdentityToken,
};

#[derive(Deserialize, ToSchema)]
pub(super) struct IdentitySignInRequest {
    identity_token: String,
    /// A random value. The token's `nonce` claim must be its SHA-256 in lower-case hex.
    nonce: String,
    /// Required for Apple.
    authorization_code: Option<String>,
    /// Apple reports the name only on the first sign-in, and outside the token.
    name: Option<String>,
    /// Applies only to a new account.
    role: Role,
    #[serde(default)]
    language: Language,
}

pub(super) async fn sign_in(
    state: &Services,
    provider: IdentityProvider,
    request: IdentitySignInRequest,
) -> ApiResult<SignInResponse> {
    let apple_code = match (provider, request.authorization_code) {
        (IdentityProvider::Apple, None) => {
            return Err(ApiError::from_field("authorization_code", FieldErrorCode::Required));
        }
        (IdentityProvider::Apple, code) => code,
        (IdentityProvider::Google, _) => None,
    };
    let identity = state
        .identity_gateway
        .verify_token(provider, &request.identity_token, &request.nonce)
        .await
        .map_err(convert_to_error_code)?;
    let subject = identity.subject;

    let mut transaction = state.pool.begin().await?;
    NONCE_LIMIT.consume_quota(&mut transaction, state, &request.nonce).await?;
    let known_id = repository::lock_identity_account(&mut transaction, provider, &subject).await?;
    let profile_id = match known_id {
        Some(id) => id,
        None => {
            // An unproven address is refused also when it has no account: its real owner could
            // later sign in by email, to an account that this identity can read.
            let email = identity.owned_email.and_then(|email| parse_email(&email).ok());
            let profile = NewProfile {
                email: email.ok_or(ErrorCode::EmailSignInRequired)?,
                role: request.role,
                language: request.language,
                name: request.name.and_then(|name| parse_text(&name, MAX_NAME_LENGTH).ok()),
            };
            let id = profiles::find_or_create_profile(&mut transaction, state, profile).await?;
            repository::insert_identity(&mut transaction, provider, &subject, id).await?;
            id
        }
    };
    if let Some(authorization_code) = apple_code {
        let exchange = CodeExchange { subject, authorization_code };
        apple_tokens::enqueue_exchange(&mut transaction, state, exchange).await?;
    }
    complete_sign_in(transaction, state, profile_id).await
}

fn convert_to_error_code(error: IdentityError) -> ErrorCode {
    tracing::warn!(%error, "identity token not accepted");
    match error {
        IdentityError::InvalidToken(_) => ErrorCode::InvalidIdentityToken,
        IdentityError::Unavailable(_) => ErrorCode::ServiceUnavailable,
    }
}
