use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Commission, CommissionStatus, CommissionTotals};
use crate::{domain::Money, http::ApiResult, state::Services};

pub(super) struct Midwife {
    pub id: Uuid,
    pub name: Option<String>,
    pub encrypted_iban: Option<Vec<u8>>,
}

pub(super) struct CommissionState {
    pub status: CommissionStatus,
    pub referral_id: Option<Uuid>,
}

pub(super) struct Payment {
    pub payee_name: String,
    pub encrypted_payee_iban: Vec<u8>,
    pub paid_at: DateTime<Utc>,
    pub retain_until: NaiveDate,
}

/// Returns the commissions oldest first.
pub async fn list_commissions(
    connection: &mut PgConnection,
    state: &Services,
    midwife_id: Uuid,
) -> ApiResult<Vec<Commission>> {
    let rows = sqlx::query!(
        "SELECT id, amount_eur, status, payee_name, payee_iban, created_at, paid_at, retain_until
        FROM commissions WHERE midwife_id = $1 ORDER BY created_at, id",
        midwife_id,
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(Commission {
                id: row.id,
                amount_eur: row.amount_eur,
                status: row.status,
                payee_name: row.payee_name,
                payee_iban: state.cipher.decrypt_optional(row.payee_iban.as_deref())?,
                created_at: row.created_at,
                paid_at: row.paid_at,
                retain_until: row.retain_until,
            })
        })
        .collect()
}

pub(crate) async fn sum_commissions(
    connection: &mut PgConnection,
    midwife_id: Uuid,
) -> sqlx::Result<CommissionTotals> {
    sqlx::query_as!(
        CommissionTotals,
        r#"SELECT
            coalesce(sum(amount_eur) FILTER (WHERE status = 'pending'), 0) AS "pending_eur!",
            coalesce(sum(amount_eur) FILTER (WHERE status = 'approved'), 0) AS "approved_eur!",
            coalesce(sum(amount_eur) FILTER (WHERE status = 'paid'), 0) AS "paid_eur!"
        FROM commissions WHERE midwife_id = $1"#,
        midwife_id,
    )
    .fetch_one(connection)
    .await
}

pub(crate) async fn insert_commission(
    connection: &mut PgConnection,
    state: &Services,
    referral_id: Uuid,
    amount: Money,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO commissions (id, referral_id, midwife_id, amount_eur, status, created_at)
        SELECT $1, id, referrer_id, $3, 'pending', $4 FROM referrals WHERE id = $2",
        Uuid::new_v4(),
        referral_id,
        amount,
        state.clock.now(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn lock_midwife(
    connection: &mut PgConnection,
    commission_id: Uuid,
) -> sqlx::Result<Option<Midwife>> {
    sqlx::query_as!(
        Midwife,
        "SELECT id, name, iban AS encrypted_iban FROM profiles
        WHERE id = (SELECT midwife_id FROM commissions WHERE id = $1) FOR NO KEY UPDATE",
        commission_id,
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn get_commission_state(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<CommissionState> {
    sqlx::query_as!(
        CommissionState,
        "SELECT status, referral_id FROM commissions WHERE id = $1",
        id
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn set_status(
    connection: &mut PgConnection,
    id: Uuid,
    status: CommissionStatus,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE commissions SET status = $2 WHERE id = $1", id, status)
        .execute(connection)
        .await?;
    Ok(())
}

pub(super) async fn record_payment(
    connection: &mut PgConnection,
    id: Uuid,
    payment: Payment,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE commissions
        SET status = 'paid', payee_name = $2, payee_iban = $3, paid_at = $4, retain_until = $5
        WHERE id = $1",
        id,
        payment.payee_name,
        payment.encrypted_payee_iban,
        payment.paid_at,
        payment.retain_until,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_commissions(state: &Services) -> ApiResult<()> {
    sqlx::query!("DELETE FROM commissions WHERE retain_until < $1", state.clock.today())
        .execute(&state.pool)
        .await?;
    Ok(())
}
