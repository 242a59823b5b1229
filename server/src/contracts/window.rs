//! The periods after which a contract's budget starts again.

use chrono::{Datelike, Days, Months, NaiveDate};

use super::{ContractTerms, WindowMode};

/// Both dates are inclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub(super) struct Window {
    pub start: NaiveDate,
    pub end: NaiveDate,
}

/// Returns the window that holds `date`, or the nearest one when `date` is outside the contract.
pub(super) fn find_window(terms: &ContractTerms, date: NaiveDate) -> Window {
    build_window(terms, find_index(terms, date))
}

pub(super) fn find_current_window(terms: &ContractTerms, today: NaiveDate) -> Window {
    build_window(terms, find_current_index(terms, today))
}

/// Returns the windows from the first to the current one.
pub(super) fn list_windows(terms: &ContractTerms, today: NaiveDate) -> Vec<Window> {
    (0..=find_current_index(terms, today)).map(|index| build_window(terms, index)).collect()
}

fn find_current_index(terms: &ContractTerms, today: NaiveDate) -> u32 {
    match (terms.end_date, terms.marked_ended_on) {
        (None, Some(marked_ended_on)) => find_index(terms, marked_ended_on),
        _ => find_index(terms, today),
    }
}

fn find_index(terms: &ContractTerms, date: NaiveDate) -> u32 {
    let date = clamp_to_contract(terms, date);
    let mut index = 0;
    while compute_boundary(terms, index + 1) <= date {
        index += 1;
    }
    index
}

fn build_window(terms: &ContractTerms, index: u32) -> Window {
    Window {
        start: clamp_to_contract(terms, compute_boundary(terms, index)),
        end: clamp_to_contract(terms, compute_boundary(terms, index + 1) - Days::new(1)),
    }
}

/// Counts from the origin each time. Adding to the previous boundary would turn 29 February into
/// the 28th permanently.
fn compute_boundary(terms: &ContractTerms, index: u32) -> NaiveDate {
    let origin = match terms.window_mode {
        WindowMode::StartDate => terms.start_date,
        WindowMode::CalendarYear => {
            terms.start_date.with_ordinal(1).expect("every year has a first day")
        }
    };
    origin + Months::new(index * terms.window_months.unsigned_abs())
}

fn clamp_to_contract(terms: &ContractTerms, date: NaiveDate) -> NaiveDate {
    date.clamp(terms.start_date, terms.end_date.unwrap_or(NaiveDate::MAX))
}
