//! Retraces the invoice's arithmetic, to confirm a total and to tell it from the amounts around it.

use std::collections::{BTreeSet, HashMap, HashSet};

use super::MIN_OCR_CONFIDENCE;
use super::roles::{Mention, Role};
use super::terms::find_terms;
use crate::fields::money::is_line_item;

/// The rows of a closing calculation lie within this many amounts of each other.
const CLOSING_BLOCK_LENGTH: usize = 4;

/// All amounts are in cents.
#[derive(Default)]
pub struct Ledger {
    /// Equal to the signed sum of the amounts above them.
    pub computed: HashSet<i64>,
    /// Close a calculation, with or without a known label.
    pub results: HashSet<i64>,
    /// A step towards a later result: a line item, a subtotal, a total before a deduction.
    pub intermediate: HashSet<i64>,
    /// What is left after a payment or an account charge.
    pub balances: HashSet<i64>,
    /// The amount that such a balance was computed from.
    pub settled: HashSet<i64>,
    /// Followed by a deduction whose result is not printed.
    pub unreduced: HashSet<i64>,
    /// What remains of a total after a negative amount that may be a discount or a payment.
    pub unexplained: HashSet<i64>,
    /// Differ in one digit from the sum of clearly legible amounts above them.
    pub contradicted: HashSet<i64>,
    /// From a contradicted result that is barely legible to that sum.
    pub corrections: HashMap<i64, i64>,
}

impl Ledger {
    pub fn new(mentions: &[Mention]) -> Self {
        let column: Vec<Mention> = mentions
            .chunk_by(|a, b| a.money.span.row_index == b.money.span.row_index)
            .filter_map(|row| row.last().copied())
            .filter(|mention| mention.money.cents > 0 && mention.role != Role::Unrelated)
            .collect();
        let mut ledger = Self::default();
        for (index, result) in column.iter().enumerate().filter(|(_, mention)| may_be_sum(mention))
        {
            match find_terms(&column[..index], |sum| sum == result.money.cents) {
                Some((_, terms)) => ledger.record_calculation(&column, index, &terms),
                None => {
                    ledger.record_closing_block(result, &column[..index]);
                    ledger.record_digit_mismatch(result, &column[..index]);
                }
            }
        }
        ledger.record_column_sums(mentions);
        ledger.record_leading_total(&column);
        ledger.record_differences(mentions);
        ledger.record_unreduced_results(&column);
        ledger
    }

    /// `terms` add up to `column[index]`, and are listed from the bottom up.
    fn record_calculation(&mut self, column: &[Mention], index: usize, terms: &[&Mention]) {
        let result = &column[index];
        let cents = result.money.cents;
        if terms.iter().any(|term| is_settlement(term.role)) {
            self.balances.insert(cents);
            let charges: Vec<_> = terms.iter().filter(|term| !is_settlement(term.role)).collect();
            if let [total] = charges[..] {
                self.settled.insert(total.money.cents);
                self.results.insert(total.money.cents);
            }
            return;
        }
        self.computed.insert(cents);
        if let [step, total] = terms
            && step.role == Role::Item
            && step.money.is_negative
            && total.role == Role::Total
        {
            self.unexplained.insert(cents);
        }
        let follows_adjustment = terms.iter().any(|term| {
            is_deduction(term.role) || term.role == Role::Tax || term.money.is_negative
        });
        let is_grand_total = (result.role == Role::Item
            || (result.role == Role::Subtotal && terms.iter().any(|term| term.role.is_result())))
            && column.iter().all(|other| other.money.cents <= cents);
        if result.role.is_result()
            || is_grand_total
            || (result.role == Role::Item && follows_adjustment)
        {
            self.results.insert(cents);
            // The partial sums between the terms are steps too.
            let first_row_index = terms.last().map_or(0, |term| term.money.span.row_index);
            let partial_sums = column[..index].iter().filter(|step| {
                step.money.span.row_index > first_row_index && step.money.cents < cents
            });
            let steps = terms.iter().copied().chain(partial_sums).map(|step| step.money.cents);
            self.intermediate.extend(steps.filter(|&step| step != cents));
        }
    }

    /// Goes by the order "result, steps, next result" where a misread digit breaks the sum.
    fn record_closing_block(&mut self, result: &Mention, above: &[Mention]) {
        if !result.role.is_result() {
            return;
        }
        let block = &above[above.len().saturating_sub(CLOSING_BLOCK_LENGTH)..];
        let Some(start) = block.iter().rposition(|mention| mention.role.is_result()) else {
            return;
        };
        let (earlier, steps) = (block[start].money, &block[start + 1..]);
        let has_step = |is_kind: fn(Role) -> bool| steps.iter().any(|step| is_kind(step.role));
        if steps.is_empty()
            || earlier.cents == result.money.cents
            || earlier.span.page_index() != result.money.span.page_index()
        {
            return;
        }
        let is_smaller = result.money.cents < earlier.cents;
        let adds_charges = result.role == Role::Total
            && block[start].role != Role::Total
            && !has_step(is_deduction)
            && !has_step(is_settlement);
        if is_smaller && has_step(is_settlement) {
            self.balances.insert(result.money.cents);
        } else if (is_smaller && has_step(is_deduction)) || (!is_smaller && adds_charges) {
            self.intermediate.insert(earlier.cents);
        }
    }

    /// Looks for a line sum that misses `result` by one digit, so that one of them is misread.
    fn record_digit_mismatch(&mut self, result: &Mention, above: &[Mention]) {
        if !result.role.is_result() {
            return;
        }
        let digits = result.money.cents.to_string();
        let differs_in_one_digit =
            |sum: i64| sum > 0 && strsim::levenshtein(&sum.to_string(), &digits) == 1;
        let Some((sum, terms)) = find_terms(above, differs_in_one_digit) else {
            return;
        };
        let is_clear = |mention: &Mention| mention.money.span.confidence() >= MIN_OCR_CONFIDENCE;
        if terms.into_iter().all(is_clear) {
            self.contradicted.insert(result.money.cents);
            if !is_clear(result) {
                self.corrections.insert(result.money.cents, sum);
            }
        }
    }

    /// Finds two sums side by side, as for the left and the right ear, that the next amount adds up.
    fn record_column_sums(&mut self, mentions: &[Mention]) {
        for [left, right, total] in mentions.array_windows() {
            let (parts, cents) = ([left.money.cents, right.money.cents], total.money.cents);
            let are_side_by_side = left.money.span.row_index == right.money.span.row_index
                && right.money.span.row_index < total.money.span.row_index;
            if are_side_by_side
                && right.role.is_result()
                && !parts.contains(&0)
                && parts[0] + parts[1] == cents
            {
                self.intermediate.extend(parts);
                self.computed.insert(cents);
                self.results.insert(cents);
            }
        }
    }

    /// Finds a total that is printed above the amounts that add up to it, as in a cover letter.
    fn record_leading_total(&mut self, column: &[Mention]) {
        let Some((total, below)) = column.split_first() else {
            return;
        };
        let cents = total.money.cents;
        let is_plain_sum = below
            .iter()
            .all(|other| other.role != Role::InsurerShare && !is_settlement(other.role));
        if total.role.is_result()
            && is_plain_sum
            && let Some((_, terms)) = find_terms(below, |sum| sum == cents)
        {
            self.computed.insert(cents);
            self.intermediate.extend(terms.iter().map(|term| term.money.cents));
        }
    }

    fn record_unreduced_results(&mut self, column: &[Mention]) {
        for (index, result) in column
            .iter()
            .enumerate()
            .filter(|(_, result)| result.role.is_result() || result.role == Role::Subtotal)
        {
            let mut steps = column[index + 1..]
                .iter()
                .take(CLOSING_BLOCK_LENGTH)
                .take_while(|step| !step.role.is_result());
            if steps.any(|step| is_deduction(step.role) && is_line_item(step.money.span)) {
                self.unreduced.insert(result.money.cents);
            }
        }
    }

    /// Finds "result - deduction = result" in any order, as in a sentence or across columns.
    fn record_differences(&mut self, mentions: &[Mention]) {
        let results: BTreeSet<i64> = mentions
            .iter()
            .filter(|mention| mention.role.is_result())
            .map(|mention| mention.money.cents)
            .collect();
        for (index, step) in mentions.iter().enumerate().filter(|(_, step)| step.money.cents > 0) {
            for &total in &results {
                let remainder = total - step.money.cents;
                if remainder <= 0 {
                    continue;
                }
                let is_labelled = results.contains(&remainder);
                let follows_step =
                    mentions.get(index + 1).is_some_and(|next| next.money.cents == remainder);
                if step.role == Role::InsurerShare && (is_labelled || follows_step) {
                    self.intermediate.insert(total);
                    self.computed.insert(remainder);
                    self.results.insert(remainder);
                } else if step.role == Role::Paid
                    && is_labelled
                    && !self.intermediate.contains(&total)
                {
                    self.settled.insert(total);
                    self.balances.insert(remainder);
                }
            }
        }
    }
}

fn may_be_sum(mention: &Mention) -> bool {
    mention.role.is_result() || !mention.money.is_negative
}

fn is_deduction(role: Role) -> bool {
    matches!(role, Role::InsurerShare | Role::Discount)
}

fn is_settlement(role: Role) -> bool {
    matches!(role, Role::Paid | Role::AccountCharge)
}
