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

#[cfg(test)]
mod tests {
    use proptest::{collection, prelude::*};

    use super::*;
    use crate::contracts::test_support::{build_seeded_config, build_terms};

    prop_compose! {
        fn generate_amount()(cents in 1..200_000) -> Money {
            format!("{}.{:02}", cents / 100, cents % 100).parse().unwrap()
        }
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn successive_estimates_add_up_to_the_rate_until_the_cap_is_reached(
            amounts in collection::vec(generate_amount(), 1..8),
            cap in generate_amount(),
            percent in 1..=100,
        ) {
            let mut terms = build_terms("2025-03-01");
            terms.budget_cap_eur = Some(cap);
            terms.reimbursement_percent = percent;
            let mut invoices = Vec::new();
            let mut total = Money::ZERO;

            for &amount_eur in &amounts {
                total = total + compute_estimate(&terms, amount_eur, None, &invoices);
                let invoice = ClaimedInvoice { sub_limit_id: None, amount_eur, reimbursed_eur: None };
                invoices.push(invoice);
            }

            let uncapped: Money = amounts.iter().map(|amount| amount.apply_percent(percent)).sum();
            prop_assert_eq!(total, uncapped.min(cap));
        }
    }
}
