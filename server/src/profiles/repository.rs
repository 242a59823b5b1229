use anyhow::anyhow;
use sqlx::{Connection, PgConnection, PgPool};
use uuid::Uuid;

use super::{CONSENT_VERSION, Profile, changes::ProfileChanges};
use crate::{
    domain::{Language, Role, code::generate_code},
    http::{ApiResult, ErrorCode},
    state::Services,
};

const REFERRAL_CODE_LENGTH: usize = 6;
const MAX_REFERRAL_CODE_ATTEMPTS: usize = 10;

pub async fn get_profile(
    connection: &mut PgConnection,
    state: &Services,
    id: Uuid,
) -> ApiResult<Profile> {
    let row = sqlx::query!(
        r#"SELECT role, email AS "email!", name, birth_date, iban, practice_name, referral_code,
            referred_by_code, biometric_on, language, consented_at, created_at,
            deletion_requested_at
        FROM profiles WHERE id = $1 AND deletion_requested_at IS NULL"#,
        id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::AccountDeleted)?;
    let mut profile = Profile {
        id,
        role: row.role,
        email: row.email,
        name: row.name,
        birth_date: row.birth_date,
        iban: state.cipher.decrypt_optional(row.iban.as_deref())?,
        practice_name: row.practice_name,
        referral_code: row.referral_code,
        referred_by_code: row.referred_by_code,
        biometric_on: row.biometric_on,
        language: row.language,
        health_data_consent: row.consented_at.is_some(),
        onboarding_complete: false,
        created_at: row.created_at,
        deletion_requested_at: row.deletion_requested_at,
    };
    profile.onboarding_complete = profile.has_required_fields();
    Ok(profile)
}

/// False once the account's deletion has been requested.
pub async fn is_account_active(pool: &PgPool, id: Uuid) -> sqlx::Result<bool> {
    sqlx::query!("SELECT id FROM profiles WHERE id = $1 AND deletion_requested_at IS NULL", id)
        .fetch_optional(pool)
        .await
        .map(|row| row.is_some())
}

pub struct NewProfile {
    pub email: String,
    pub role: Role,
    pub language: Language,
    pub name: Option<String>,
}

/// Returns the id of the account with the address of `profile`, and holds that account's lock.
/// An existing account takes only a missing name from `profile`.
pub async fn find_or_create_profile(
    connection: &mut PgConnection,
    state: &Services,
    profile: NewProfile,
) -> ApiResult<Uuid> {
    let id = sqlx::query_scalar!(
        "INSERT INTO profiles (id, email, role, language, name, created_at)
        VALUES ($1, $2, $3, $4, $5, $6)
        ON CONFLICT (email) DO UPDATE SET name = coalesce(profiles.name, $5)
        RETURNING id",
        Uuid::new_v4(),
        profile.email,
        profile.role,
        profile.language,
        profile.name,
        state.clock.now(),
    )
    .fetch_one(&mut *connection)
    .await?;
    assign_referral_code(connection, id).await?;
    Ok(id)
}

/// Gives a practice or midwife a referral code, unless the profile has one.
pub async fn assign_referral_code(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    for _ in 0..MAX_REFERRAL_CODE_ATTEMPTS {
        // Without the savepoint, a collision would abort the caller's transaction.
        let mut savepoint = connection.begin().await?;
        let result = sqlx::query!(
            "UPDATE profiles SET referral_code = $2
            WHERE id = $1 AND role <> 'patient' AND referral_code IS NULL",
            id,
            generate_code(REFERRAL_CODE_LENGTH),
        )
        .execute(&mut *savepoint)
        .await;
        match result {
            Ok(_) => return Ok(savepoint.commit().await?),
            Err(sqlx::Error::Database(error)) if error.is_unique_violation() => {
                savepoint.rollback().await?;
            }
            Err(error) => return Err(error.into()),
        }
    }
    Err(anyhow!("no unused referral code in {MAX_REFERRAL_CODE_ATTEMPTS} attempts").into())
}

pub(super) async fn update_profile(
    connection: &mut PgConnection,
    state: &Services,
    id: Uuid,
    changes: &ProfileChanges,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE profiles SET
            name = coalesce($2, name),
            birth_date = coalesce($3, birth_date),
            iban = CASE WHEN $4 THEN $5 ELSE iban END,
            practice_name = coalesce($6, practice_name),
            biometric_on = coalesce($7, biometric_on),
            language = coalesce($8, language)
        WHERE id = $1",
        id,
        changes.name,
        changes.birth_date,
        changes.iban.is_some(),
        state.cipher.encrypt_optional(changes.iban.as_ref().and_then(Option::as_deref)),
        changes.practice_name,
        changes.biometric_on,
        changes.language,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Consent to the same version keeps the time at which it was first given.
pub(super) async fn set_consent(
    connection: &mut PgConnection,
    state: &Services,
    id: Uuid,
    is_given: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE profiles SET consent_version = $2, consented_at = $3
        WHERE id = $1 AND consent_version IS DISTINCT FROM $2",
        id,
        is_given.then_some(CONSENT_VERSION),
        is_given.then(|| state.clock.now()),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails unless the account's consent to the processing of health data is in force.
pub async fn require_consent(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!("SELECT consented_at FROM profiles WHERE id = $1", id)
        .fetch_one(connection)
        .await?
        .ok_or(ErrorCode::ConsentRequired)?;
    Ok(())
}
