//! Sign-in with a mailed code, a password, Apple or Google.
//!
//! Until the caller has proved that an address is theirs, neither the content nor the duration of
//! a response depends on whether the address has an account.

pub mod apple_tokens;
mod code_sign_in;
mod identity_sign_in;
mod link_page;
mod mail;
pub mod password;
mod password_sign_in;
mod repository;
mod routes;

pub use link_page::build_page_router;
pub use repository::delete_expired_codes;
pub use routes::build_router;
use serde::Serialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    http::ApiResult,
    profiles::{self, Profile},
    sessions,
    state::Services,
};

#[derive(Serialize, ToSchema)]
struct SignInResponse {
    /// The bearer token of the new session.
    token: String,
    profile: Profile,
}

/// Creates a session and commits `transaction`, which must hold the account's lock.
async fn complete_sign_in(
    mut transaction: PgTransaction<'_>,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<SignInResponse> {
    let token = sessions::create_session(&mut transaction, state, profile_id).await?;
    let profile = profiles::get_profile(&mut transaction, state, profile_id).await?;
    transaction.commit().await?;
    Ok(SignInResponse { token, profile })
}

/// Deletes the account's identities and sign-in codes, and has Apple revoke its tokens.
/// Call it while the profile still has its email address.
pub async fn release_identities(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<()> {
    repository::delete_codes(connection, profile_id).await?;
    for refresh_token in repository::delete_identities(connection, state, profile_id).await? {
        apple_tokens::enqueue_revocation(connection, state, refresh_token).await?;
    }
    Ok(())
}
