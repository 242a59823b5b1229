use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Referral, ReferralCommission, ReferralRange};
use crate::{domain::Role, http::ApiResult};

pub(super) struct CodeOwner {
    pub role: Role,
    pub practice_name: Option<String>,
}

pub(super) struct PatientState {
    pub role: Role,
    pub is_referred: bool,
    pub has_active_contract: bool,
}

pub(super) struct SignedUpReferral {
    pub id: Uuid,
    pub referrer_id: Uuid,
    pub referrer_role: Role,
}

/// Returns the referrals newest first, with commissions only while the referrer is a midwife.
pub async fn list_referrals(
    connection: &mut PgConnection,
    referrer_id: Uuid,
    range: ReferralRange,
) -> ApiResult<Vec<Referral>> {
    let referrals = sqlx::query!(
        r#"SELECT referrals.id, number, referrals.status, referrals.created_at,
            amount_eur AS "commission_eur?", commissions.status AS "commission_status?"
        FROM referrals
        LEFT JOIN commissions ON referral_id = referrals.id
            AND (SELECT role FROM profiles WHERE id = $1) = 'midwife'
        WHERE referrer_id = $1 AND ($2::integer IS NULL OR number < $2)
        ORDER BY number DESC LIMIT $3"#,
        referrer_id,
        range.before_number,
        range.limit.map(i64::from),
    )
    .map(|row| Referral {
        id: row.id,
        number: row.number,
        status: row.status,
        created_at: row.created_at,
        commission: row
            .commission_eur
            .zip(row.commission_status)
            .map(|(amount_eur, status)| ReferralCommission { amount_eur, status }),
    })
    .fetch_all(connection)
    .await?;
    Ok(referrals)
}

pub(super) async fn find_code_owner(
    connection: &mut PgConnection,
    code: &str,
) -> sqlx::Result<Option<CodeOwner>> {
    sqlx::query_as!(
        CodeOwner,
        "SELECT role, practice_name FROM profiles
        WHERE referral_code = $1 AND role <> 'patient' AND deletion_requested_at IS NULL",
        code,
    )
    .fetch_optional(connection)
    .await
}

/// Takes the account lock of the code's owner, which serializes the numbering of its referrals.
pub(super) async fn lock_code_owner(
    connection: &mut PgConnection,
    code: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM profiles
        WHERE referral_code = $1 AND role <> 'patient' AND deletion_requested_at IS NULL
        FOR NO KEY UPDATE",
        code,
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn get_patient_state(
    connection: &mut PgConnection,
    patient_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<PatientState> {
    sqlx::query_as!(
        PatientState,
        r#"SELECT role, referred_by_code IS NOT NULL AS "is_referred!",
            EXISTS (
                SELECT FROM contracts
                WHERE profile_id = $1 AND is_contract_active(contracts, $2)
            ) AS "has_active_contract!"
        FROM profiles WHERE id = $1"#,
        patient_id,
        today,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn insert_referral(
    connection: &mut PgConnection,
    referrer_id: Uuid,
    patient_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO referrals (id, referrer_id, patient_id, number, status, created_at)
        SELECT $1, $2, $3, coalesce(max(number), 0) + 1, 'signed_up', $4
        FROM referrals WHERE referrer_id = $2
        RETURNING id",
        Uuid::new_v4(),
        referrer_id,
        patient_id,
        now,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn set_referred_by_code(
    connection: &mut PgConnection,
    patient_id: Uuid,
    code: &str,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE profiles SET referred_by_code = $2 WHERE id = $1", patient_id, code)
        .execute(connection)
        .await?;
    Ok(())
}

/// Also takes the referrer's account lock, so that no commission follows a deletion request.
pub(super) async fn lock_signed_up_referral(
    connection: &mut PgConnection,
    patient_id: Uuid,
) -> sqlx::Result<Option<SignedUpReferral>> {
    sqlx::query_as!(
        SignedUpReferral,
        "SELECT referrals.id, referrer_id, role AS referrer_role
        FROM referrals JOIN profiles ON profiles.id = referrer_id
        WHERE patient_id = $1 AND status = 'signed_up' AND deletion_requested_at IS NULL
        FOR NO KEY UPDATE OF profiles",
        patient_id,
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn mark_contracted(
    connection: &mut PgConnection,
    id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE referrals SET status = 'contracted', contracted_at = $2 WHERE id = $1",
        id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(crate) async fn mark_paid(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE referrals SET status = 'paid' WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}
