use chrono::{Datelike, Days, Months, NaiveDate};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{MONTH_COUNT, MonthlyStats};

pub(super) struct PatientCounts {
    pub referred: i64,
    pub active: i64,
}

pub(super) async fn count_patients(
    connection: &mut PgConnection,
    referrer_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<PatientCounts> {
    sqlx::query_as!(
        PatientCounts,
        r#"SELECT count(*) AS "referred!", count(active_contract.profile_id) AS "active!"
        FROM referrals LEFT JOIN LATERAL (
            SELECT profile_id FROM contracts
            WHERE profile_id = patient_id AND is_contract_active(contracts, $2)
            LIMIT 1
        ) AS active_contract ON true
        WHERE referrer_id = $1"#,
        referrer_id,
        today,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn list_monthly_stats(
    connection: &mut PgConnection,
    referrer_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<Vec<MonthlyStats>> {
    let last_month = today - Days::new(today.day0().into());
    let first_month = last_month - Months::new(MONTH_COUNT - 1);
    sqlx::query_as!(
        MonthlyStats,
        r#"SELECT month_start::date AS "month!", coalesce(referrals, 0) AS "referrals!",
            coalesce(contracted, 0) AS "contracted!", coalesce(invoices, 0) AS "invoices!"
        FROM generate_series($2::date, $3::date, interval '1 month') AS month_start
        LEFT JOIN practice_stats ON practice_id = $1 AND month = month_start::date
        ORDER BY month_start"#,
        referrer_id,
        first_month,
        last_month,
    )
    .fetch_all(connection)
    .await
}
