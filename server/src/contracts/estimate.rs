//! What the insurer is expected to pay for one invoice.

use uuid::Uuid;

use super::ContractTerms;
use crate::domain::Money;

/// A submitted, approved or paid invoice.
pub(super) struct ClaimedInvoice {
    pub sub_limit_id: Option<Uuid>,
    pub amount_eur: Money,
    /// `None` until the insurer has decided.
    pub reimbursed_eur: Option<Money>,
}

/// Returns `amount` at the contract's rate, limited by what `other_invoices` of the same window
/// leave of the cap and of the sub-limit.
pub(super) fn compute_estimate(
    terms: &ContractTerms,
    amount: Money,
    sub_limit_id: Option<Uuid>,
    other_invoices: &[ClaimedInvoice],
) -> Money {
    let percent = terms.reimbursement_percent;
    let mut estimate = amount.apply_percent(percent);
    if let Some(cap) = terms.budget_cap_eur {
        estimate = estimate.min(cap.saturating_sub(sum_reserved(other_invoices.iter(), percent)));
    }
    if let Some(sub_limit) = terms.sub_limits.iter().find(|limit| Some(limit.id) == sub_limit_id) {
        let invoices = other_invoices.iter().filter(|other| other.sub_limit_id == sub_limit_id);
        estimate = estimate.min(sub_limit.cap_eur.saturating_sub(sum_reserved(invoices, percent)));
    }
    estimate
}

/// An undecided invoice reserves its amount at the contract's rate.
fn sum_reserved<'a>(invoices: impl Iterator<Item = &'a ClaimedInvoice>, percent: i32) -> Money {
    invoices
        .map(|invoice| {
            invoice.reimbursed_eur.unwrap_or_else(|| invoice.amount_eur.apply_percent(percent))
        })
        .sum()
}
