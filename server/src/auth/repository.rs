use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::code_sign_in::{CODE_LIFETIME, SignInMailRequest, SignInSecret};
use crate::{http::ApiResult, infrastructure::identity::IdentityProvider, state::Services};

fn hash_token(state: &Services, token: &str) -> Vec<u8> {
    state.signer.hash_value("sign_in_token", token)
}

fn hash_code(state: &Services, email: &str, code: &str) -> Vec<u8> {
    state.signer.hash_value("sign_in_code", &format!("{email}:{code}"))
}

pub(super) async fn insert_code(
    connection: &mut PgConnection,
    state: &Services,
    request: &SignInMailRequest,
    secret: &SignInSecret,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (token_hash, code_hash, email, role, language, expires_at)
        VALUES ($1, $2, $3, $4, $5, $6)",
        hash_token(state, &secret.token),
        hash_code(state, &request.email, &secret.code),
        request.email,
        request.role,
        request.language,
        state.clock.now() + CODE_LIFETIME,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn consume_code(
    connection: &mut PgConnection,
    state: &Services,
    email: &str,
    code: &str,
) -> ApiResult<Option<SignInMailRequest>> {
    Ok(sqlx::query_as!(
        SignInMailRequest,
        "DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 AND expires_at > $3
        RETURNING email, role, language",
        email,
        hash_code(state, email, code),
        state.clock.now(),
    )
    .fetch_optional(connection)
    .await?)
}

pub(super) async fn consume_token(
    connection: &mut PgConnection,
    state: &Services,
    email: Option<&str>,
    token: &str,
) -> ApiResult<Option<SignInMailRequest>> {
    Ok(sqlx::query_as!(
        SignInMailRequest,
        "DELETE FROM sign_in_codes
        WHERE token_hash = $1 AND email = coalesce($2, email) AND expires_at > $3
        RETURNING email, role, language",
        hash_token(state, token),
        email,
        state.clock.now(),
    )
    .fetch_optional(connection)
    .await?)
}

/// A locked code is being consumed by a request that waits for the caller's account lock, so
/// waiting for it would deadlock.
pub(super) async fn delete_codes(connection: &mut PgConnection, profile_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE token_hash IN (
            SELECT token_hash FROM sign_in_codes
            WHERE email = (SELECT email FROM profiles WHERE id = $1) FOR UPDATE SKIP LOCKED
        )",
        profile_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_codes(state: &Services) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= $1", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}

pub(super) async fn find_password_hash(pool: &PgPool, email: &str) -> ApiResult<Option<String>> {
    let hash = sqlx::query_scalar!("SELECT password_hash FROM profiles WHERE email = $1", email)
        .fetch_optional(pool)
        .await?;
    Ok(hash.flatten())
}

/// Finds nothing when the password was reset or the account deleted since `password_hash` was read.
pub(super) async fn lock_password_account(
    connection: &mut PgConnection,
    email: &str,
    password_hash: &str,
) -> ApiResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM profiles WHERE email = $1 AND password_hash = $2 FOR NO KEY UPDATE",
        email,
        password_hash,
    )
    .fetch_optional(connection)
    .await?)
}

pub(super) async fn set_password_hash(
    connection: &mut PgConnection,
    profile_id: Uuid,
    password_hash: &str,
) -> ApiResult<()> {
    sqlx::query!("UPDATE profiles SET password_hash = $2 WHERE id = $1", profile_id, password_hash)
        .execute(connection)
        .await?;
    Ok(())
}

pub(super) async fn lock_identity_account(
    connection: &mut PgConnection,
    provider: IdentityProvider,
    subject: &str,
) -> ApiResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT profiles.id FROM identities JOIN profiles ON profiles.id = profile_id
        WHERE provider = $1 AND subject = $2 AND deletion_requested_at IS NULL
        FOR NO KEY UPDATE OF profiles",
        provider,
        subject,
    )
    .fetch_optional(connection)
    .await?)
}

pub(super) async fn insert_identity(
    connection: &mut PgConnection,
    provider: IdentityProvider,
    subject: &str,
    profile_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO identities (provider, subject, profile_id) VALUES ($1, $2, $3)
        ON CONFLICT DO NOTHING",
        provider,
        subject,
        profile_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns false when no identity has `subject`.
pub(super) async fn set_apple_token(
    connection: &mut PgConnection,
    state: &Services,
    subject: &str,
    refresh_token: &str,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "UPDATE identities SET refresh_token = $2 WHERE provider = 'apple' AND subject = $1",
        subject,
        state.cipher.encrypt(refresh_token),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Returns the refresh tokens of the deleted identities.
pub(super) async fn delete_identities(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
) -> ApiResult<Vec<String>> {
    let refresh_tokens = sqlx::query_scalar!(
        "DELETE FROM identities WHERE profile_id = $1 RETURNING refresh_token",
        profile_id,
    )
    .fetch_all(connection)
    .await?;
    refresh_tokens.iter().flatten().map(|token| Ok(state.cipher.decrypt_text(token)?)).collect()
}
