//! What a midwife earns for a referred patient. Staff approve and pay each commission.

mod repository;
mod rules;

use chrono::{DateTime, NaiveDate, Utc};
pub use repository::{delete_expired_commissions, list_commissions};
pub(crate) use repository::{insert_commission, sum_commissions};
pub use rules::get_commission_amount;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::Money,
    http::{ApiResult, ErrorCode},
    push::{self, PushEvent},
    referrals,
    state::Services,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "commission_status", rename_all = "snake_case")]
pub enum CommissionStatus {
    Pending,
    Approved,
    Paid,
    Cancelled,
}

/// The full record, for the midwife's data export.
#[derive(Serialize)]
pub struct Commission {
    pub id: Uuid,
    pub amount_eur: Money,
    pub status: CommissionStatus,
    pub payee_name: Option<String>,
    pub payee_iban: Option<String>,
    pub created_at: DateTime<Utc>,
    pub paid_at: Option<DateTime<Utc>>,
    pub retain_until: Option<NaiveDate>,
}

#[derive(Serialize, ToSchema)]
pub struct CommissionTotals {
    pending_eur: Money,
    approved_eur: Money,
    paid_eur: Money,
}

/// Approves, cancels or pays a commission in the caller's transaction, and notifies the midwife.
///
/// Takes the midwife's account lock itself, also after a deletion request: money that she has
/// earned can be paid until her account is erased.
pub async fn change_status(
    connection: &mut PgConnection,
    state: &Services,
    id: Uuid,
    status: CommissionStatus,
) -> ApiResult<()> {
    let midwife = repository::lock_midwife(connection, id).await?.ok_or(ErrorCode::NotFound)?;
    let commission = repository::get_commission_state(connection, id).await?;
    if !commission.status.can_change_to(status) {
        return Err(ErrorCode::IllegalTransition.into());
    }
    if status == CommissionStatus::Paid {
        let payment = repository::Payment {
            payee_name: midwife.name.ok_or(ErrorCode::ProfileIncomplete)?,
            encrypted_payee_iban: midwife.encrypted_iban.ok_or(ErrorCode::IbanRequired)?,
            paid_at: state.clock.now(),
            retain_until: rules::compute_retention_end(state.clock.today()),
        };
        repository::record_payment(connection, id, payment).await?;
        if let Some(referral_id) = commission.referral_id {
            referrals::mark_paid(connection, referral_id).await?;
        }
    } else {
        repository::set_status(connection, id, status).await?;
    }
    push::enqueue_push(connection, state, midwife.id, PushEvent::CommissionUpdated).await?;
    referrals::publish_referral_change(connection, midwife.id).await
}
