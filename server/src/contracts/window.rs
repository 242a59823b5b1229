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

#[cfg(test)]
mod tests {
    use proptest::{option, prelude::*, sample::select};

    use super::*;
    use crate::contracts::test_support::{build_seeded_config, build_terms, parse_date};

    fn format_windows(terms: &ContractTerms, today: &str) -> Vec<String> {
        list_windows(terms, parse_date(today))
            .iter()
            .map(|window| format!("{}..{}", window.start, window.end))
            .collect()
    }

    #[test]
    fn window_lasts_until_the_day_before_the_second_anniversary() {
        let windows = format_windows(&build_terms("2025-03-01"), "2027-02-28");
        assert_eq!(windows, ["2025-03-01..2027-02-28"]);
    }

    #[test]
    fn next_window_starts_on_the_second_anniversary() {
        let windows = format_windows(&build_terms("2025-03-01"), "2027-03-01");
        assert_eq!(windows, ["2025-03-01..2027-02-28", "2027-03-01..2029-02-28"]);
    }

    #[test]
    fn start_on_29_february_returns_in_the_next_leap_year() {
        let windows = format_windows(&build_terms("2024-02-29"), "2028-02-29");
        let expected =
            ["2024-02-29..2026-02-27", "2026-02-28..2028-02-28", "2028-02-29..2030-02-27"];
        assert_eq!(windows, expected);
    }

    #[test]
    fn start_on_the_31st_stays_on_the_31st() {
        let terms = ContractTerms { window_months: 12, ..build_terms("2025-01-31") };
        let windows = format_windows(&terms, "2026-01-31");
        assert_eq!(windows, ["2025-01-31..2026-01-30", "2026-01-31..2027-01-30"]);
    }

    prop_compose! {
        fn generate_date()(day_count in 0..20_000_u64) -> NaiveDate {
            parse_date("1990-01-01") + Days::new(day_count)
        }
    }

    prop_compose! {
        fn generate_terms()(
            start_date in prop_oneof![4 => generate_date(), 1 => Just(parse_date("2000-02-29"))],
            duration_days in option::of(0..5000_u64),
            window_mode in select(&[WindowMode::StartDate, WindowMode::CalendarYear]),
            window_months in select(&[12, 24]),
        ) -> ContractTerms {
            let end_date = duration_days.map(|day_count| start_date + Days::new(day_count));
            let terms = build_terms(&start_date.to_string());
            ContractTerms { end_date, window_mode, window_months, ..terms }
        }
    }

    proptest! {
        #![proptest_config(build_seeded_config())]

        #[test]
        fn windows_have_no_gap_or_overlap(terms in generate_terms(), today in generate_date()) {
            let mut expected_start = terms.start_date;
            for window in list_windows(&terms, today) {
                prop_assert_eq!(window.start, expected_start);
                prop_assert!(window.start <= window.end);
                expected_start = window.end + Days::new(1);
            }
        }

        #[test]
        fn window_holds_exactly_the_covered_dates(terms in generate_terms(), date in generate_date()) {
            let window = find_window(&terms, date);
            let is_covered = terms.covers(terms.category, date, None);
            prop_assert_eq!((window.start..=window.end).contains(&date), is_covered);
        }

        #[test]
        fn boundary_days_belong_to_their_window(terms in generate_terms(), date in generate_date()) {
            let window = find_window(&terms, date);
            prop_assert_eq!(find_window(&terms, window.start), window);
            prop_assert_eq!(find_window(&terms, window.end), window);
        }

        #[test]
        fn renewal_day_never_drifts(terms in generate_terms(), today in generate_date()) {
            for (window, index) in list_windows(&terms, today).into_iter().zip(0..).skip(1) {
                let year = terms.start_date.year() + index * terms.window_months / 12;
                let expected = match terms.window_mode {
                    WindowMode::CalendarYear => NaiveDate::from_ymd_opt(year, 1, 1),
                    WindowMode::StartDate => {
                        terms.start_date.with_year(year).or(NaiveDate::from_ymd_opt(year, 2, 28))
                    }
                };
                prop_assert_eq!(Some(window.start), expected);
            }
        }
    }
}
