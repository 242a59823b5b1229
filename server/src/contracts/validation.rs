//! The input rules of a contract, which a create and an edit share.

use std::collections::HashSet;

use chrono::{Datelike, NaiveDate};

use super::{ContractTerms, SubLimit};
use crate::{
    domain::{
        Money,
        input::{
            FieldErrorCode, FieldResult, MAX_NAME_LENGTH, MIN_YEAR, check_positive_amount,
            parse_email, parse_text,
        },
    },
    http::{ApiResult, FieldErrors},
    insured_persons::InsuredPerson,
};

const MAX_YEAR: i32 = 2199;
const MAX_POLICY_NO_LENGTH: usize = 40;
const MAX_CAP: Money = Money::from_euros(1_000_000);
const MAX_SUB_LIMIT_COUNT: usize = 12;
const MAX_SUB_LIMIT_NAME_LENGTH: usize = 60;

/// Returns `terms` with normalized text. `insured_persons` are those of the contract's account.
pub(super) fn validate_terms(
    mut terms: ContractTerms,
    insured_persons: &[InsuredPerson],
) -> ApiResult<ContractTerms> {
    let mut errors = FieldErrors::default();
    terms.insurer_name =
        errors.check("insurer_name", parse_text(&terms.insurer_name, MAX_NAME_LENGTH));
    terms.insurer_claims_email =
        errors.check("insurer_claims_email", parse_email(&terms.insurer_claims_email));
    terms.policy_no = errors.check("policy_no", parse_text(&terms.policy_no, MAX_POLICY_NO_LENGTH));
    errors.check("start_date", check_year(terms.start_date));
    if let Some(end_date) = terms.end_date {
        errors.check("end_date", check_end_date(end_date, terms.start_date));
    }
    let cap = errors.check_optional(
        "budget_cap_eur",
        terms.budget_cap_eur.map(|cap| check_positive_amount(cap, MAX_CAP)),
    );
    if !matches!(terms.window_months, 12 | 24) {
        errors.add("window_months", FieldErrorCode::InvalidChoice);
    }
    if !(1..=100).contains(&terms.reimbursement_percent) {
        errors.add("reimbursement_percent", FieldErrorCode::PercentOutOfRange);
    }
    if let Some(person_id) = terms.insured_person_id
        && !insured_persons.iter().any(|person| person.id == person_id)
    {
        errors.add("insured_person_id", FieldErrorCode::UnknownReference);
    }
    validate_sub_limits(&mut terms.sub_limits, cap, &mut errors);
    errors.into_result(terms)
}

fn check_year(date: NaiveDate) -> FieldResult<()> {
    match date.year() {
        ..MIN_YEAR => Err(FieldErrorCode::DateTooEarly),
        MIN_YEAR..=MAX_YEAR => Ok(()),
        _ => Err(FieldErrorCode::InvalidDate),
    }
}

fn check_end_date(end_date: NaiveDate, start_date: NaiveDate) -> FieldResult<()> {
    if end_date < start_date { Err(FieldErrorCode::EndBeforeStart) } else { check_year(end_date) }
}

fn validate_sub_limits(sub_limits: &mut [SubLimit], cap: Option<Money>, errors: &mut FieldErrors) {
    if sub_limits.len() > MAX_SUB_LIMIT_COUNT {
        errors.add("sub_limits", FieldErrorCode::TooLong);
        return;
    }
    let mut ids = HashSet::new();
    let mut names = HashSet::new();
    for (index, sub_limit) in sub_limits.iter_mut().enumerate() {
        let format_path = |field| format!("sub_limits.{index}.{field}");
        if !ids.insert(sub_limit.id) {
            errors.add(&format_path("id"), FieldErrorCode::Duplicate);
        }
        let name = parse_text(&sub_limit.name, MAX_SUB_LIMIT_NAME_LENGTH).and_then(|name| {
            names.insert(name.to_lowercase()).then_some(name).ok_or(FieldErrorCode::Duplicate)
        });
        sub_limit.name = errors.check(&format_path("name"), name);
        errors.check(&format_path("cap_eur"), check_sub_limit_cap(sub_limit.cap_eur, cap));
    }
}

fn check_sub_limit_cap(amount: Money, contract_cap: Option<Money>) -> FieldResult<Money> {
    if contract_cap.is_some_and(|cap| amount > cap) {
        return Err(FieldErrorCode::AboveCap);
    }
    check_positive_amount(amount, MAX_CAP)
}
