//! Everything that is stored about an account (GDPR Art. 15 and 20).

use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;

use super::export_repository::{self, InvoiceRecord, PageRecord, SubmissionRecord};
use crate::{
    advisor_requests::{self, AdvisorRequest},
    bonus::{self, BonusProgram},
    commissions::{self, Commission},
    contracts::{self, Contract},
    flyers::{self, FlyerOrder},
    http::ApiResult,
    insured_persons::{self, InsuredPerson},
    profiles::{self, Profile},
    referrals::{self, Referral},
    state::Services,
};

/// Covers the records of every role, because staff can change an account's role.
#[derive(Serialize)]
pub struct AccountData {
    profile: Profile,
    consent_version: Option<String>,
    consented_at: Option<DateTime<Utc>>,
    identity_providers: Vec<String>,
    bonus_program: Option<BonusProgram>,
    insured_persons: Vec<InsuredPerson>,
    contracts: Vec<Contract>,
    invoices: Vec<InvoiceRecord>,
    submissions: Vec<SubmissionRecord>,
    advisor_requests: Vec<AdvisorRequest>,
    referrals: Vec<Referral>,
    #[serde(skip_serializing_if = "Vec::is_empty")]
    commissions: Vec<Commission>,
    flyer_orders: Vec<FlyerOrder>,
    #[serde(skip)]
    pub pages: Vec<PageRecord>,
    /// The names in the archive of those `pages` whose file the store has lost.
    pub missing_pages: Vec<String>,
}

pub async fn collect_account_data(state: &Services, id: Uuid) -> ApiResult<AccountData> {
    let connection = &mut state.pool.acquire().await?;
    let account = sqlx::query!(
        r#"SELECT consent_version, consented_at,
            ARRAY(SELECT provider::text FROM identities WHERE profile_id = $1) AS "providers!"
        FROM profiles WHERE id = $1"#,
        id,
    )
    .fetch_one(&mut **connection)
    .await?;
    Ok(AccountData {
        consent_version: account.consent_version,
        consented_at: account.consented_at,
        identity_providers: account.providers,
        profile: profiles::get_profile(connection, state, id).await?,
        bonus_program: bonus::find_bonus_program(connection, state, id).await?,
        insured_persons: insured_persons::list_insured_persons(connection, id).await?,
        contracts: contracts::list_contracts(connection, state, id).await?,
        invoices: export_repository::list_invoices(connection, state, id).await?,
        submissions: export_repository::list_submissions(connection, state, id).await?,
        advisor_requests: advisor_requests::list_advisor_requests(connection, state, id).await?,
        referrals: referrals::list_referrals(connection, id, Default::default()).await?,
        commissions: commissions::list_commissions(connection, state, id).await?,
        flyer_orders: flyers::list_flyer_orders(connection, id).await?,
        pages: export_repository::list_pages(connection, id).await?,
        missing_pages: Vec::new(),
    })
}
