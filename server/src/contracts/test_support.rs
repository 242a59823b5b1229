use chrono::{DateTime, NaiveDate};
use proptest::test_runner::{Config, RngSeed};
use uuid::Uuid;

use super::{ContractStatus, ContractTerms, WindowMode};
use crate::domain::{Category, Money};

pub fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

/// The account holder's active outpatient contract with the default tariff.
pub fn build_terms(start_date: &str) -> ContractTerms {
    ContractTerms {
        id: Uuid::new_v4(),
        category: Category::Outpatient,
        insurer_name: "Nordlicht Versicherung".to_owned(),
        insurer_claims_email: "leistung@nordlicht.example".to_owned(),
        policy_no: "AZ-4471-0925".to_owned(),
        start_date: parse_date(start_date),
        end_date: None,
        budget_cap_eur: Some(Money::from_euros(3000)),
        window_mode: WindowMode::StartDate,
        window_months: 24,
        reimbursement_percent: 100,
        status: ContractStatus::Active,
        marked_ended_on: None,
        insured_person_id: None,
        sub_limits: Vec::new(),
        created_at: DateTime::UNIX_EPOCH,
    }
}

pub fn build_seeded_config() -> Config {
    Config {
        cases: 2000,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    }
}
