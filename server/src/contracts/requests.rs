//! Request bodies, and their conversion to terms that are not yet validated.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ContractStatus, ContractTerms, SubLimit, WindowMode};
use crate::domain::{Category, Money};

const DEFAULT_CAP: Money = Money::from_euros(3000);
const DEFAULT_WINDOW_MONTHS: i32 = 24;
const DEFAULT_PERCENT: i32 = 100;

#[derive(Deserialize, ToSchema)]
pub(super) struct CreateContractRequest {
    pub id: Uuid,
    #[serde(rename = "type")]
    category: Category,
    insurer_name: String,
    insurer_claims_email: String,
    policy_no: String,
    start_date: NaiveDate,
    end_date: Option<NaiveDate>,
    /// 3000.00 when absent. Null means no cap.
    #[serde(default, with = "double_option")]
    budget_cap_eur: Option<Option<Money>>,
    #[serde(default)]
    window_mode: WindowMode,
    /// 12 or 24; 24 when absent.
    #[schema(nullable = false)]
    window_months: Option<i32>,
    /// 1 to 100; 100 when absent.
    #[schema(nullable = false)]
    reimbursement_percent: Option<i32>,
    #[serde(default)]
    status: ContractStatus,
    insured_person_id: Option<Uuid>,
    #[serde(default)]
    sub_limits: Vec<SubLimitRequest>,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
pub(super) struct UpdateContractRequest {
    #[serde(rename = "type")]
    #[schema(nullable = false)]
    category: Option<Category>,
    #[schema(nullable = false)]
    insurer_name: Option<String>,
    #[schema(nullable = false)]
    insurer_claims_email: Option<String>,
    #[schema(nullable = false)]
    policy_no: Option<String>,
    #[schema(nullable = false)]
    start_date: Option<NaiveDate>,
    #[serde(default, with = "double_option")]
    end_date: Option<Option<NaiveDate>>,
    #[serde(default, with = "double_option")]
    budget_cap_eur: Option<Option<Money>>,
    #[schema(nullable = false)]
    window_mode: Option<WindowMode>,
    #[schema(nullable = false)]
    window_months: Option<i32>,
    #[schema(nullable = false)]
    reimbursement_percent: Option<i32>,
    #[schema(nullable = false)]
    status: Option<ContractStatus>,
    #[serde(default, with = "double_option")]
    insured_person_id: Option<Option<Uuid>>,
    /// Replaces the list. Invoices of a removed sub-limit then count against the cap only.
    #[schema(nullable = false)]
    sub_limits: Option<Vec<SubLimitRequest>>,
}

#[derive(Deserialize, ToSchema)]
struct SubLimitRequest {
    /// Generated when absent. A sub-limit keeps its invoices for as long as it keeps its id.
    #[serde(default = "Uuid::new_v4")]
    id: Uuid,
    name: String,
    cap_eur: Money,
}

impl CreateContractRequest {
    pub fn into_terms(self, created_at: DateTime<Utc>) -> ContractTerms {
        ContractTerms {
            id: self.id,
            category: self.category,
            insurer_name: self.insurer_name,
            insurer_claims_email: self.insurer_claims_email,
            policy_no: self.policy_no,
            start_date: self.start_date,
            end_date: self.end_date,
            budget_cap_eur: self.budget_cap_eur.unwrap_or(Some(DEFAULT_CAP)),
            window_mode: self.window_mode,
            window_months: self.window_months.unwrap_or(DEFAULT_WINDOW_MONTHS),
            reimbursement_percent: self.reimbursement_percent.unwrap_or(DEFAULT_PERCENT),
            status: self.status,
            marked_ended_on: None,
            insured_person_id: self.insured_person_id,
            sub_limits: convert_sub_limits(self.sub_limits),
            created_at,
        }
    }
}

impl UpdateContractRequest {
    pub fn apply_to(self, terms: ContractTerms) -> ContractTerms {
        ContractTerms {
            category: self.category.unwrap_or(terms.category),
            insurer_name: self.insurer_name.unwrap_or(terms.insurer_name),
            insurer_claims_email: self.insurer_claims_email.unwrap_or(terms.insurer_claims_email),
            policy_no: self.policy_no.unwrap_or(terms.policy_no),
            start_date: self.start_date.unwrap_or(terms.start_date),
            end_date: self.end_date.unwrap_or(terms.end_date),
            budget_cap_eur: self.budget_cap_eur.unwrap_or(terms.budget_cap_eur),
            window_mode: self.window_mode.unwrap_or(terms.window_mode),
            window_months: self.window_months.unwrap_or(terms.window_months),
            reimbursement_percent: self
                .reimbursement_percent
                .unwrap_or(terms.reimbursement_percent),
            status: self.status.unwrap_or(terms.status),
            insured_person_id: self.insured_person_id.unwrap_or(terms.insured_person_id),
            sub_limits: self.sub_limits.map_or(terms.sub_limits, convert_sub_limits),
            ..terms
        }
    }
}

fn convert_sub_limits(requests: Vec<SubLimitRequest>) -> Vec<SubLimit> {
    requests
        .into_iter()
        .map(|SubLimitRequest { id, name, cap_eur }| SubLimit { id, name, cap_eur })
        .collect()
}
