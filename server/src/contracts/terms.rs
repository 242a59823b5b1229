//! What a contract says, and the rule that matches invoices to it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{Category, Money};

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "contract_status", rename_all = "snake_case")]
pub enum ContractStatus {
    #[default]
    Active,
    Ended,
}

/// Whether budget windows count from the start date or from 1 January of its year.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "window_mode", rename_all = "snake_case")]
pub enum WindowMode {
    #[default]
    StartDate,
    CalendarYear,
}

/// Whether a contract covers treatment today, judged by its status and both dates.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CoverageState {
    Upcoming,
    Active,
    Ended,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct SubLimit {
    pub id: Uuid,
    pub name: String,
    pub cap_eur: Money,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ContractTerms {
    pub id: Uuid,
    #[serde(rename = "type")]
    pub category: Category,
    pub insurer_name: String,
    pub insurer_claims_email: String,
    pub policy_no: String,
    pub start_date: NaiveDate,
    /// The last covered day.
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
    /// Null for a tariff without a cap.
    #[schema(required)]
    pub budget_cap_eur: Option<Money>,
    pub window_mode: WindowMode,
    pub window_months: i32,
    pub reimbursement_percent: i32,
    pub status: ContractStatus,
    /// Stops the windows of a contract that was ended without an `end_date`.
    #[serde(skip)]
    pub marked_ended_on: Option<NaiveDate>,
    /// Null for the account holder.
    #[schema(required)]
    pub insured_person_id: Option<Uuid>,
    pub sub_limits: Vec<SubLimit>,
    pub created_at: DateTime<Utc>,
}

impl ContractTerms {
    /// The matching rule: whether an invoice with these fields can be claimed under the contract.
    pub fn covers(
        &self,
        category: Category,
        service_date: NaiveDate,
        insured_person_id: Option<Uuid>,
    ) -> bool {
        !self.is_ended_without_date()
            && self.find_excluding_field(category, service_date, insured_person_id).is_none()
    }

    /// Returns the name of the first contract field that excludes an invoice with these fields.
    pub(super) fn find_excluding_field(
        &self,
        category: Category,
        service_date: NaiveDate,
        insured_person_id: Option<Uuid>,
    ) -> Option<&'static str> {
        if category != self.category {
            Some("type")
        } else if insured_person_id != self.insured_person_id {
            Some("insured_person_id")
        } else if service_date < self.start_date {
            Some("start_date")
        } else if self.ends_before(service_date) {
            Some("end_date")
        } else {
            None
        }
    }

    pub fn get_coverage_state(&self, today: NaiveDate) -> CoverageState {
        if self.is_ended_without_date() || self.ends_before(today) {
            CoverageState::Ended
        } else if today < self.start_date {
            CoverageState::Upcoming
        } else {
            CoverageState::Active
        }
    }

    fn is_ended_without_date(&self) -> bool {
        self.status == ContractStatus::Ended && self.end_date.is_none()
    }

    fn ends_before(&self, date: NaiveDate) -> bool {
        self.end_date.is_some_and(|end_date| end_date < date)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::contracts::test_support::{build_terms, parse_date};

    fn covers_date(terms: &ContractTerms, service_date: &str) -> bool {
        terms.covers(Category::Outpatient, parse_date(service_date), None)
    }

    #[test]
    fn coverage_begins_on_the_start_date() {
        let terms = build_terms("2025-03-01");
        assert!(!covers_date(&terms, "2025-02-28"));
        assert!(covers_date(&terms, "2025-03-01"));
    }

    #[test]
    fn another_category_is_not_covered() {
        let terms = build_terms("2025-03-01");
        assert!(!terms.covers(Category::Dental, terms.start_date, None));
    }

    #[test]
    fn another_person_is_not_covered() {
        let terms = build_terms("2025-03-01");
        assert!(!terms.covers(terms.category, terms.start_date, Some(Uuid::new_v4())));
    }

    #[test]
    fn contract_ended_without_a_date_covers_nothing() {
        let terms = ContractTerms { status: ContractStatus::Ended, ..build_terms("2025-03-01") };
        assert!(!covers_date(&terms, "2025-03-01"));
    }

    #[test]
    fn end_date_limits_an_active_contract() {
        let end_date = Some(parse_date("2026-10-31"));
        let terms = ContractTerms { end_date, ..build_terms("2025-03-01") };
        assert!(!covers_date(&terms, "2026-11-01"));
    }

    #[test]
    fn coverage_state_follows_both_dates() {
        let end_date = Some(parse_date("2026-10-31"));
        let terms =
            ContractTerms { end_date, status: ContractStatus::Ended, ..build_terms("2025-03-01") };

        let states = ["2025-02-28", "2025-03-01", "2026-10-31", "2026-11-01"]
            .map(|today| terms.get_coverage_state(parse_date(today)));

        use CoverageState::{Active, Ended, Upcoming};
        assert_eq!(states, [Upcoming, Active, Active, Ended]);
    }
}
