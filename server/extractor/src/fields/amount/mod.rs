//! The amount: the gross total, less the statutory insurer's share, never less a prepayment.

mod ledger;
mod roles;
#[cfg(test)]
mod tests;

use std::collections::BTreeMap;

use self::ledger::Ledger;
use self::roles::{Mention, Role, find_mentions, precedes_deduction, precedes_unread_amount};
use super::money::Notation;
use super::{Certainty, Finding, sum_weights};
use crate::girocode::GiroCode;
use crate::layout::Document;
use crate::pattern::Pattern;
use crate::statistics::find_median;

/// Far more than five pages of line items hold. It bounds the quadratic cross-checks.
const MAX_MENTION_COUNT: usize = 1000;
const MIN_SCORE: f32 = 2.0;
const MIN_CONFIDENT_SCORE: f32 = 6.0;
const MIN_CONFIDENT_MARGIN: f32 = 2.0;
const EMPHASIS_SIZE_RATIO: f32 = 1.25;
const MIN_CLEAR_READING: f32 = 0.85;

static INSURER_SHARE: Pattern = Pattern::new("zuschuss|kassen(anteil|leistung)|festbetrag");
static EURO: Pattern = Pattern::new(r"\$|\beuro?\b");
static FOREIGN_CURRENCY: Pattern = Pattern::new(r"\b(chf|usd|gbp|pln|czk|huf|dkk)\b");

/// Returns the amount in cents. It is printed on the invoice, encoded in its GiroCode, or the line
/// sum that corrects one digit of a barely legible total.
pub fn find_amount(document: &Document, giro_code: Option<&GiroCode>) -> Option<Finding<i64>> {
    let mut mentions = find_mentions(document);
    mentions.truncate(MAX_MENTION_COUNT);
    let ledger = Ledger::new(&mentions);
    let giro_cents = giro_code.and_then(|code| code.amount_cents);
    let names_insurer_share = INSURER_SHARE.occurs_in(document);
    let usual_size = find_median(mentions.iter().map(|mention| mention.money.span.font_size()));

    let mut mentions_by_cents: BTreeMap<i64, Vec<Mention>> =
        giro_cents.map(|cents| (cents, Vec::new())).into_iter().collect();
    for &mention in mentions.iter().filter(|mention| mention.money.cents > 0) {
        mentions_by_cents.entry(mention.money.cents).or_default().push(mention);
    }
    let candidates: Vec<Candidate> = mentions_by_cents
        .into_iter()
        .map(|(cents, mentions)| Candidate {
            cents,
            mentions,
            ledger: &ledger,
            giro_cents,
            names_insurer_share,
            emphasis_size: EMPHASIS_SIZE_RATIO * usual_size.unwrap_or(f32::INFINITY),
        })
        .filter(|candidate| {
            candidate.is_written_as_money()
                || candidate.is_cross_checked()
                || candidate.is_labelled_result()
        })
        .collect();
    let mut ranking: Vec<(f32, &Candidate)> = candidates
        .iter()
        .map(|candidate| (candidate.compute_score(&candidates), candidate))
        .collect();
    ranking.sort_by(|a, b| a.0.total_cmp(&b.0));

    let (score, best) = ranking
        .pop()
        .filter(|(score, _)| *score >= MIN_SCORE && !is_in_foreign_currency(document))?;
    if let Some(&line_sum) =
        ledger.corrections.get(&best.cents).filter(|_| !best.is_cross_checked())
    {
        return Some(Finding { value: line_sum, certainty: Certainty::PossiblyMisread });
    }
    let margin = score - ranking.last().map_or(0.0, |(score, _)| *score);
    Some(Finding { value: best.cents, certainty: best.rate_certainty(score, margin) })
}

fn is_in_foreign_currency(document: &Document) -> bool {
    FOREIGN_CURRENCY.occurs_in(document) && !EURO.occurs_in(document)
}

/// One value with all the places where it is printed.
struct Candidate<'a> {
    cents: i64,
    mentions: Vec<Mention<'a>>,
    ledger: &'a Ledger,
    giro_cents: Option<i64>,
    names_insurer_share: bool,
    /// The font size from which an amount stands out from the others.
    emphasis_size: f32,
}

impl Candidate<'_> {
    /// `candidates` is in ascending order of value.
    fn compute_score(&self, candidates: &[Self]) -> f32 {
        let is_largest = candidates
            .iter()
            .rfind(|candidate| !candidate.has_role(Role::Unrelated))
            .is_some_and(|largest| largest.cents == self.cents);
        let has_currency = self.mentions.iter().any(|mention| mention.money.has_currency);
        let evidence = [
            (3.0, self.ledger.computed.contains(&self.cents)),
            (3.0, self.ledger.settled.contains(&self.cents)),
            (6.0, self.giro_cents == Some(self.cents)),
            (2.0, self.is_repeated()),
            (
                2.0,
                self.mentions
                    .iter()
                    .any(|mention| mention.money.span.font_size() >= self.emphasis_size),
            ),
            (1.5, is_largest),
            (0.5, has_currency),
            (3.5, has_currency && candidates.len() == 1),
            (
                -4.0,
                self.has_role(Role::Subtotal)
                    && self.ledger.results.iter().any(|&result| result > self.cents),
            ),
            (-9.0, self.is_no_charge()),
            (3.0, self.names_insurer_share && self.has_role(Role::PatientShare)),
            (-2.0, !self.mentions.is_empty() && !self.is_written_as_money()),
            (-9.0, self.ledger.intermediate.contains(&self.cents)),
            (-14.0, self.ledger.balances.contains(&self.cents)),
        ];
        let implied_role = self.ledger.results.contains(&self.cents).then_some(Role::Sum);
        let roles = self.mentions.iter().map(|mention| mention.role).chain(implied_role);
        roles.map(rate_role).fold(0.0, f32::max) + sum_weights(evidence)
    }

    fn rate_certainty(&self, score: f32, margin: f32) -> Certainty {
        let contradicts_giro_code = self
            .giro_cents
            .is_some_and(|cents| cents != self.cents && !self.ledger.balances.contains(&cents));
        if score < MIN_CONFIDENT_SCORE
            || margin < MIN_CONFIDENT_MARGIN
            || contradicts_giro_code
            || self.may_be_subtotal()
        {
            return Certainty::Ambiguous;
        }
        let mut readings = self.mentions.iter().map(|mention| mention.money);
        if self.is_cross_checked() || readings.clone().any(|money| money.span.is_exact()) {
            return Certainty::Confirmed;
        }
        let is_plausible =
            self.is_written_as_money() && !self.ledger.contradicted.contains(&self.cents);
        if is_plausible && readings.any(|money| money.span.confidence() >= MIN_CLEAR_READING) {
            Certainty::Likely
        } else {
            Certainty::PossiblyMisread
        }
    }

    fn may_be_subtotal(&self) -> bool {
        let is_final = self.has_role(Role::PatientShare)
            || self.has_role(Role::Payable)
            || self.giro_cents == Some(self.cents);
        !is_final
            && self.mentions.last().is_some_and(|mention| {
                precedes_unread_amount(mention.money.span) || precedes_deduction(mention.money.span)
            })
    }

    fn is_no_charge(&self) -> bool {
        !self.mentions.is_empty()
            && self.mentions.iter().all(|mention| mention.role == Role::AccountCharge)
    }

    fn has_role(&self, role: Role) -> bool {
        self.mentions.iter().any(|mention| mention.role == role)
    }

    fn is_labelled_result(&self) -> bool {
        self.mentions.iter().any(|mention| mention.role.is_result())
    }

    fn is_written_as_money(&self) -> bool {
        self.mentions.iter().any(|mention| mention.money.notation != Notation::LostComma)
    }

    /// Equal line items do not count: one of the mentions must be a result or a payment.
    fn is_repeated(&self) -> bool {
        self.mentions.len() >= 2
            && self.is_written_as_money()
            && (self.is_labelled_result() || self.has_role(Role::Paid))
    }

    fn is_cross_checked(&self) -> bool {
        self.is_repeated()
            || self.giro_cents == Some(self.cents)
            || self.ledger.computed.contains(&self.cents)
            || self.ledger.settled.contains(&self.cents)
    }
}

fn rate_role(role: Role) -> f32 {
    match role {
        Role::PatientShare => 9.0,
        Role::Total => 8.0,
        Role::Payable => 7.0,
        Role::Sum => 5.0,
        Role::Paid => 3.0,
        Role::Subtotal => 1.0,
        Role::Tax
        | Role::Discount
        | Role::InsurerShare
        | Role::AccountCharge
        | Role::Unrelated
        | Role::Item => 0.0,
    }
}
