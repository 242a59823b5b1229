//! Searches for the amounts that add up to a given sum.

use super::roles::{Mention, Role};
use crate::fields::money::{Notation, is_line_item};

/// Bounds the search, and with it the chance that unrelated amounts add up by accident.
const MAX_PARTIAL_SUM_COUNT: usize = 48;
const MAX_TERM_COUNT: usize = 120;

/// Walks up from a result and returns the first two or more amounts whose sum is a target.
pub fn find_terms<'a, 'b>(
    above: &'b [Mention<'a>],
    is_target: impl Fn(i64) -> bool,
) -> Option<(i64, Vec<&'b Mention<'a>>)> {
    let mut partial_sums: Vec<(i64, Vec<&Mention>)> = vec![(0, Vec::new())];
    for mention in above.iter().rev().take(MAX_TERM_COUNT) {
        let mut extended_sums = Vec::new();
        for (sum, terms) in &partial_sums {
            for &sign in list_signs(mention) {
                let (sum, mut terms) = (sum + sign * mention.money.cents, terms.clone());
                if sign != 0 {
                    terms.push(mention);
                }
                if terms.len() >= 2 && is_target(sum) {
                    return Some((sum, terms));
                }
                extended_sums.push((sum, terms));
            }
        }
        extended_sums.truncate(MAX_PARTIAL_SUM_COUNT);
        partial_sums = extended_sums;
    }
    None
}

/// The signs with which an amount can enter a sum, likeliest first. 0 leaves it out.
fn list_signs(mention: &Mention) -> &'static [i64] {
    match mention.role {
        Role::Discount | Role::InsurerShare | Role::Paid => &[-1, 0],
        _ if mention.money.is_negative => &[-1, 1],
        Role::Item
            if mention.money.notation == Notation::DecimalComma
                && is_line_item(mention.money.span) =>
        {
            &[1]
        }
        Role::Item => &[1, 0],
        _ => &[0, 1],
    }
}
