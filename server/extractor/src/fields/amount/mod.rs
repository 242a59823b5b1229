//! The amount: the gross total, less the statutory insurer's share, never less a prepayment.

mod ledger;
mod roles;
mod terms;
#[cfg(test)]
mod tests;

use std::collections::BTreeMap;

use self::ledger::Ledger;
use self::roles::{Mention, Role, find_mentions, precedes_unread_amount};
use super::money::Notation;
use super::{Certainty, Finding, sum_weights};
use crate::girocode::GiroCode;
use crate::layout::Document;
use crate::pattern::Pattern;
use crate::statistics::find_median;

const MIN_SCORE: f32 = 2.0;
const MIN_CONFIDENT_SCORE: f32 = 6.0;
const MIN_CONFIDENT_MARGIN: f32 = 2.0;
const EMPHASIS_SIZE_RATIO: f32 = 1.25;
const MIN_OCR_CONFIDENCE: f32 = 0.85;

static INSURER_SHARE: Pattern = Pattern::new("zuschuss|kassen(anteil|leistung)|festbetrag");
static EURO: Pattern = Pattern::new(r"\$|\beuro?\b");
static FOREIGN_CURRENCY: Pattern = Pattern::new(r"\b(chf|usd|gbp|pln|czk|huf|dkk)\b");

/// Returns the amount in cents. It is printed on the invoice, encoded in its GiroCode, or the line
/// sum that corrects one digit of a barely legible total.
pub fn find_amount(document: &Document, giro_code: Option<&GiroCode>) -> Option<Finding<i64>> {
    let mentions = find_mentions(document);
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
        .filter(|candidate| !candidate.is_unclaimable())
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
        .filter(|(score, best)| *score >= MIN_SCORE && !is_in_foreign_currency(best, document))?;
    if let Some(&line_sum) =
        ledger.corrections.get(&best.cents).filter(|_| !best.is_cross_checked())
    {
        return Some(Finding { value: line_sum, certainty: Certainty::PossiblyMisread });
    }
    let margin = score - ranking.last().map_or(0.0, |(score, _)| *score);
    Some(Finding { value: best.cents, certainty: best.rate_certainty(score, margin) })
}

fn is_in_foreign_currency(amount: &Candidate, document: &Document) -> bool {
    let has_foreign_unit = |mention: &Mention| {
        let row = mention.money.span.row();
        let has_symbol = row.is_exact() && mention.money.span.cell().text().contains(['$', '£']);
        (has_symbol || FOREIGN_CURRENCY.is_match(row.folded())) && !EURO.is_match(row.folded())
    };
    amount.mentions.iter().any(has_foreign_unit)
        || (FOREIGN_CURRENCY.occurs_in(document) && !EURO.occurs_in(document))
}

/// One value with all its mentions.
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
            || self.ledger.unexplained.contains(&self.cents)
        {
            return Certainty::Ambiguous;
        }
        let mut readings = self.mentions.iter().map(|mention| mention.money);
        // Whole euros add up as well as cents that all lost their comma.
        let is_unit_known = self.is_written_as_money() || self.giro_cents == Some(self.cents);
        let is_plausible = is_unit_known
            && !self.ledger.contradicted.contains(&self.cents)
            && readings.clone().any(|money| !money.is_negative);
        if (is_unit_known && self.is_cross_checked())
            || (is_plausible && readings.clone().any(|money| money.span.is_exact()))
        {
            Certainty::Confirmed
        } else if is_plausible
            && readings.any(|money| money.span.confidence() >= MIN_OCR_CONFIDENCE)
        {
            Certainty::Likely
        } else {
            Certainty::PossiblyMisread
        }
    }

    /// Whether something that changes the amount follows it, while no final result was found.
    fn may_be_subtotal(&self) -> bool {
        let is_final = self.has_role(Role::PatientShare)
            || self.has_role(Role::Payable)
            || self.giro_cents == Some(self.cents);
        let precedes_unread =
            self.mentions.last().is_some_and(|mention| precedes_unread_amount(mention.money.span));
        !is_final && (precedes_unread || self.ledger.unreduced.contains(&self.cents))
    }

    /// A reminder fee or a credit is nothing to claim.
    fn is_unclaimable(&self) -> bool {
        !self.mentions.is_empty()
            && self.mentions.iter().all(|mention| {
                mention.role == Role::AccountCharge
                    || (mention.money.is_negative && mention.money.span.is_exact())
            })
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
