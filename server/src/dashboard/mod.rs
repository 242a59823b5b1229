//! Statistics on the patients who came through a practice or midwife.

mod repository;
mod routes;

use chrono::NaiveDate;
pub use routes::build_router;
use serde::Serialize;
use utoipa::ToSchema;

use crate::commissions::CommissionTotals;

const MONTH_COUNT: u32 = 6;

#[derive(Serialize, ToSchema)]
struct Dashboard {
    referral_count: i64,
    /// Referred patients with an active contract.
    active_patient_count: i64,
    /// The last six months, oldest first, including those without activity.
    monthly_stats: Vec<MonthlyStats>,
    /// Present only for a midwife.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    commissions: Option<CommissionTotals>,
}

#[derive(Serialize, ToSchema)]
struct MonthlyStats {
    /// The first day of the month.
    month: NaiveDate,
    referrals: i32,
    contracted: i32,
    /// Invoices that referred patients submitted.
    invoices: i32,
}
