use chrono::{Datelike, NaiveDate};

use super::CommissionStatus;
use crate::domain::{Money, Role};

const COMMISSION_AMOUNT: Money = Money::from_euros(50);
const RETENTION_YEARS: i32 = 8;

/// Returns what a referrer with `role` earns for one patient.
pub fn get_commission_amount(role: Role) -> Option<Money> {
    (role == Role::Midwife).then_some(COMMISSION_AMOUNT)
}

/// Returns the last day of the retention period, which starts at the end of the year (§ 147 AO).
pub(super) fn compute_retention_end(payment_date: NaiveDate) -> NaiveDate {
    NaiveDate::from_ymd_opt(payment_date.year() + RETENTION_YEARS, 12, 31)
        .expect("every year has a 31 December")
}

impl CommissionStatus {
    pub fn can_change_to(self, next: Self) -> bool {
        matches!(
            (self, next),
            (Self::Pending, Self::Approved | Self::Cancelled)
                | (Self::Approved, Self::Paid | Self::Cancelled)
        )
    }
}

#[cfg(test)]
mod tests {
    use super::{CommissionStatus::*, *};

    #[test]
    fn retention_ends_eight_years_after_the_year_of_payment() {
        let retention_end = compute_retention_end("2027-01-01".parse().unwrap());
        assert_eq!(retention_end.to_string(), "2035-12-31");
    }

    #[test]
    fn paid_and_cancelled_are_final() {
        for next in [Pending, Approved, Paid, Cancelled] {
            assert!(!Paid.can_change_to(next), "{next:?}");
            assert!(!Cancelled.can_change_to(next), "{next:?}");
        }
    }
}
