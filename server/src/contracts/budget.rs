//! Used, pending and remaining amounts of one window.

use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ContractTerms, SubLimit, window::Window};
use crate::domain::Money;

#[derive(Serialize, ToSchema)]
pub struct Budget {
    window_start: NaiveDate,
    /// The last day of the window.
    window_end: NaiveDate,
    /// The reimbursements of approved and paid invoices.
    used_eur: Money,
    /// The amounts of submitted invoices.
    pending_eur: Money,
    /// Null for a tariff without a cap.
    #[schema(required)]
    remaining_eur: Option<Money>,
    sub_limits: Vec<SubLimitBudget>,
}

#[derive(Serialize, ToSchema)]
struct SubLimitBudget {
    #[serde(flatten)]
    sub_limit: SubLimit,
    used_eur: Money,
    pending_eur: Money,
    remaining_eur: Money,
}

/// The sums over a window's invoices that share `sub_limit_id`.
#[derive(Clone)]
pub(super) struct Usage {
    pub sub_limit_id: Option<Uuid>,
    pub used_eur: Money,
    pub pending_eur: Money,
}

pub(super) fn compute_budget(terms: &ContractTerms, window: Window, usages: &[Usage]) -> Budget {
    let used_eur = usages.iter().map(|usage| usage.used_eur).sum();
    Budget {
        window_start: window.start,
        window_end: window.end,
        used_eur,
        pending_eur: usages.iter().map(|usage| usage.pending_eur).sum(),
        remaining_eur: terms.budget_cap_eur.map(|cap| cap.saturating_sub(used_eur)),
        sub_limits: terms
            .sub_limits
            .iter()
            .map(|sub_limit| compute_sub_limit_budget(sub_limit, usages))
            .collect(),
    }
}

fn compute_sub_limit_budget(sub_limit: &SubLimit, usages: &[Usage]) -> SubLimitBudget {
    let usage = usages.iter().find(|usage| usage.sub_limit_id == Some(sub_limit.id));
    let used_eur = usage.map_or(Money::ZERO, |usage| usage.used_eur);
    SubLimitBudget {
        sub_limit: sub_limit.clone(),
        used_eur,
        pending_eur: usage.map_or(Money::ZERO, |usage| usage.pending_eur),
        remaining_eur: sub_limit.cap_eur.saturating_sub(used_eur),
    }
}
