//! The mailed code and its link. They confirm a sign-up, sign in, and reset a password.

use chrono::TimeDelta;
use serde::Deserialize;
use sqlx::PgTransaction;
use utoipa::ToSchema;

use super::{
    SignInResponse, complete_sign_in,
    mail::build_sign_in_mail,
    password::{check_new_password, hash_password},
    repository,
};
use crate::{
    domain::{
        Language, Role,
        code::{generate_six_digit_code, generate_token},
        input::{FieldErrorCode, normalize_code, parse_email},
    },
    http::{ApiError, ApiResult, ErrorCode, FieldErrors},
    outbox::{self, Task},
    profiles::{self, NewProfile},
    rate_limit::RateLimit,
    sessions,
    state::Services,
};

pub(super) const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);

const MAIL_LIMIT: RateLimit = RateLimit::for_sign_in("sign_in_mail");
const FAILURE_LIMIT: RateLimit = RateLimit::for_sign_in("code_failure");
/// At the rate that [`FAILURE_LIMIT`] allows, a month of guessing has a 10 % chance of a hit.
const DAILY_FAILURE_LIMIT: RateLimit = RateLimit {
    name: "daily_code_failure",
    max_count: 20,
    window: TimeDelta::days(1),
    ..FAILURE_LIMIT
};

#[derive(Deserialize, ToSchema)]
pub(super) struct SignInMailRequest {
    pub email: String,
    /// Applies only when the address has no account yet.
    pub role: Role,
    #[serde(default)]
    pub language: Language,
}

/// Needs the link's `token`, or `email` and `code`.
#[derive(Deserialize, ToSchema)]
pub(super) struct CodeSignInRequest {
    /// With `token`, the link is accepted only if it was sent to this address.
    email: Option<String>,
    code: Option<String>,
    token: Option<String>,
    /// Becomes the account's password, and ends its other sessions.
    password: Option<String>,
}

/// The two forms of one single-use secret.
pub(super) struct SignInSecret {
    pub code: String,
    pub token: String,
}

enum Credential {
    Code { email: String, code: String },
    Link { email: Option<String>, token: String },
}

impl CodeSignInRequest {
    /// Returns the credential and the new password.
    fn validate(self) -> ApiResult<(Credential, Option<String>)> {
        let mut errors = FieldErrors::default();
        let email = self.email.as_deref().map(parse_email);
        let credential = match self.token {
            Some(token) => Credential::Link { email: errors.check_optional("email", email), token },
            None => {
                let code = self.code.as_deref().map(normalize_code);
                Credential::Code {
                    email: errors.check("email", email.unwrap_or(Err(FieldErrorCode::Required))),
                    code: errors.check("code", code.ok_or(FieldErrorCode::Required)),
                }
            }
        };
        let password = errors.check_optional("password", self.password.map(check_new_password));
        errors.into_result((credential, password))
    }
}

pub(super) async fn send_mail(state: &Services, request: SignInMailRequest) -> ApiResult<()> {
    let email = parse_email(&request.email).map_err(|code| ApiError::from_field("email", code))?;
    let request = SignInMailRequest { email, ..request };
    let secret = SignInSecret { code: generate_six_digit_code(), token: generate_token() };
    let mail = build_sign_in_mail(&request, &secret, &state.settings.public_url);

    let mut transaction = state.pool.begin().await?;
    MAIL_LIMIT.consume_quota(&mut transaction, state, &request.email).await?;
    repository::insert_code(&mut transaction, state, &request, &secret).await?;
    outbox::enqueue_task(&mut transaction, state, &Task::SendMail(mail), CODE_LIFETIME).await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn sign_in(
    state: &Services,
    request: CodeSignInRequest,
) -> ApiResult<SignInResponse> {
    let (credential, password) = request.validate()?;
    let password_hash = match password {
        Some(password) => Some(hash_password(&password).await?),
        None => None,
    };

    let mut transaction = state.pool.begin().await?;
    let Some(SignInMailRequest { email, role, language }) =
        consume_credential(&mut transaction, state, credential).await?
    else {
        // The recorded failure must outlive the refusal.
        transaction.commit().await?;
        return Err(ErrorCode::InvalidCode.into());
    };
    let profile = NewProfile { email, role, language, name: None };
    let profile_id = profiles::find_or_create_profile(&mut transaction, state, profile).await?;
    if let Some(hash) = password_hash {
        repository::set_password_hash(&mut transaction, profile_id, &hash).await?;
        sessions::delete_all_sessions(&mut transaction, profile_id).await?;
    }
    complete_sign_in(transaction, state, profile_id).await
}

/// Returns the request that caused the mail with `credential`.
async fn consume_credential(
    transaction: &mut PgTransaction<'_>,
    state: &Services,
    credential: Credential,
) -> ApiResult<Option<SignInMailRequest>> {
    match credential {
        // A token is too long to guess, so wrong codes from a stranger do not block the link.
        Credential::Link { email, token } => {
            repository::consume_token(transaction, state, email.as_deref(), &token).await
        }
        Credential::Code { email, code } => {
            FAILURE_LIMIT.check_limit(transaction, state, &email).await?;
            DAILY_FAILURE_LIMIT.check_limit(transaction, state, &email).await?;
            let mail_request = repository::consume_code(transaction, state, &email, &code).await?;
            if mail_request.is_none() {
                FAILURE_LIMIT.record_event(transaction, state, &email).await?;
                DAILY_FAILURE_LIMIT.record_event(transaction, state, &email).await?;
            }
            Ok(mail_request)
        }
    }
}
