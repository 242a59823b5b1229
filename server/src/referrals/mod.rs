//! Which practice or midwife a patient came through. A referrer never learns who the patient is.

mod page;
mod repository;
mod routes;

use chrono::{DateTime, Utc};
pub use page::build_page_router;
pub use repository::list_referrals;
pub(crate) use repository::mark_paid;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    commissions::{self, CommissionStatus},
    domain::{
        Money, Role,
        input::{FieldErrorCode, normalize_code},
    },
    http::{ApiError, ApiResult, ErrorCode},
    live_updates::{self, Resource},
    state::Services,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "referral_status", rename_all = "snake_case")]
pub enum ReferralStatus {
    SignedUp,
    Contracted,
    Paid,
}

#[derive(Serialize, ToSchema)]
pub struct Referral {
    id: Uuid,
    /// Counts from 1 for each referrer, and stands in for the patient's name.
    number: i32,
    status: ReferralStatus,
    created_at: DateTime<Utc>,
    /// Present only for a midwife, once the patient has activated a first contract.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    commission: Option<ReferralCommission>,
}

#[derive(Serialize, ToSchema)]
struct ReferralCommission {
    amount_eur: Money,
    status: CommissionStatus,
}

/// Selects a part of the referral list. The default selects all of it.
#[derive(Default, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReferralRange {
    before_number: Option<i32>,
    limit: Option<u16>,
}

/// What anyone who holds a referral code may know about it.
#[derive(Serialize, ToSchema)]
pub struct ReferralCode {
    pub code: String,
    /// The public page that the QR code opens.
    pub url: String,
    /// Null until the owner has finished onboarding.
    #[schema(required)]
    pub practice_name: Option<String>,
    /// What the owner receives for a patient with a contract. Present only for a midwife.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub commission_eur: Option<Money>,
}

/// Accepts `code` in any letter case and with any whitespace.
pub async fn find_referral_code(
    connection: &mut PgConnection,
    state: &Services,
    code: &str,
) -> ApiResult<Option<ReferralCode>> {
    let code = normalize_code(code);
    let Some(owner) = repository::find_code_owner(connection, &code).await? else {
        return Ok(None);
    };
    let mut url = state.settings.public_url.clone();
    url.set_path(&format!("/r/{code}"));
    Ok(Some(ReferralCode {
        code,
        url: url.into(),
        practice_name: owner.practice_name,
        commission_eur: commissions::get_commission_amount(owner.role),
    }))
}

/// Links the patient to the owner of `code` and sets `profiles.referred_by_code`.
///
/// The caller holds the patient's account lock. A blank `code` is ignored, and so is every code
/// after the first. An unknown one is an error of the field `referred_by_code`.
pub async fn apply_referral_code(
    connection: &mut PgConnection,
    state: &Services,
    patient_id: Uuid,
    code: &str,
) -> ApiResult<()> {
    let code = normalize_code(code);
    let patient =
        repository::get_patient_state(connection, patient_id, state.clock.today()).await?;
    if code.is_empty() || patient.is_referred {
        return Ok(());
    }
    if patient.role != Role::Patient {
        return Err(ErrorCode::Forbidden.into());
    }
    let referrer_id = repository::lock_code_owner(connection, &code).await?.ok_or_else(|| {
        ApiError::from_field("referred_by_code", FieldErrorCode::UnknownReferralCode)
    })?;
    let now = state.clock.now();
    let referral_id = repository::insert_referral(connection, referrer_id, patient_id, now).await?;
    repository::set_referred_by_code(connection, patient_id, &code).await?;
    // A first contract that precedes the referral earns no commission.
    if patient.has_active_contract {
        repository::mark_contracted(connection, referral_id, now).await?;
    }
    publish_referral_change(connection, referrer_id).await
}

/// Marks the patient's referral as contracted, and creates the commission of a midwife.
///
/// The caller holds the patient's account lock. Only the first call for a patient has an effect,
/// because a referral never returns to `signed_up`.
pub async fn record_contract_activation(
    connection: &mut PgConnection,
    state: &Services,
    patient_id: Uuid,
) -> ApiResult<()> {
    let Some(referral) = repository::lock_signed_up_referral(connection, patient_id).await? else {
        return Ok(());
    };
    repository::mark_contracted(connection, referral.id, state.clock.now()).await?;
    if let Some(amount) = commissions::get_commission_amount(referral.referrer_role) {
        commissions::insert_commission(connection, state, referral.id, amount).await?;
    }
    publish_referral_change(connection, referral.referrer_id).await
}

pub(crate) async fn publish_referral_change(
    connection: &mut PgConnection,
    referrer_id: Uuid,
) -> ApiResult<()> {
    let resources = [Resource::Dashboard, Resource::Referrals];
    live_updates::publish_change(connection, referrer_id, &resources).await
}
