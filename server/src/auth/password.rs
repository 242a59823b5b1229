//! Password rules and Argon2id hashing, for users and staff users.

use std::hint::black_box;

use anyhow::{Context, Result};
use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::{sync::Semaphore, task::spawn_blocking};
use unicode_normalization::UnicodeNormalization;

use crate::domain::input::{FieldErrorCode, FieldResult};

const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_PASSWORD_LENGTH: usize = 128;

/// Each hash takes 19 MiB and a core, so a burst of sign-ins waits here.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(4);

pub fn check_new_password(password: String) -> FieldResult<String> {
    match password.chars().count() {
        ..MIN_PASSWORD_LENGTH => Err(FieldErrorCode::PasswordTooShort),
        MIN_PASSWORD_LENGTH..=MAX_PASSWORD_LENGTH => Ok(password),
        _ => Err(FieldErrorCode::TooLong),
    }
}

pub async fn hash_password(password: &str) -> Result<String> {
    let password = normalize_password(password);
    let hash = run_hashing(move || Argon2::default().hash_password(password.as_bytes())).await?;
    Ok(hash.context("cannot hash the password")?.to_string())
}

/// Without a `stored_hash` the result is false, but takes as long as a real comparison.
pub async fn verify_password(password: &str, stored_hash: Option<&str>) -> Result<bool> {
    let Some(stored_hash) = stored_hash else {
        black_box(hash_password(password).await?);
        return Ok(false);
    };
    let hash = PasswordHash::new(stored_hash).context("malformed password hash")?;
    let password = normalize_password(password);
    run_hashing(move || Argon2::default().verify_password(password.as_bytes(), &hash).is_ok()).await
}

/// Keyboards differ in how they encode an accented letter.
fn normalize_password(password: &str) -> String {
    password.nfkc().collect()
}

async fn run_hashing<T: Send + 'static>(compute: impl FnOnce() -> T + Send + 'static) -> Result<T> {
    let permit = HASHING_PERMITS.acquire().await?;
    // The thread owns the permit, because it keeps running when the request is dropped.
    let result = spawn_blocking(move || {
        let _permit = permit;
        compute()
    });
    Ok(result.await?)
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn composed_and_decomposed_accents_are_the_same_password() {
        let hash = hash_password("gr\u{FC}ner Salbei").await.unwrap();

        assert!(verify_password("gru\u{308}ner Salbei", Some(&hash)).await.unwrap());
    }

    #[tokio::test]
    async fn missing_hash_waits_for_a_permit_like_a_real_comparison() {
        let _permits = HASHING_PERMITS.acquire_many(4).await.unwrap();

        assert!(verify_password("password", None).now_or_never().is_none());
    }
}
