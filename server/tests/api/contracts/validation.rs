use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp};

/// Asserts that a create with each of `values` in `field` is refused with `code`.
async fn assert_refused(pool: PgPool, field: &str, values: &[Value], code: &str) {
    let patient = TestApp::new(pool).create_patient().await;
    for value in values {
        patient.post_contract(json!({ field: value })).await.assert_field_error(field, code);
    }
}

fn build_sub_limit(name: &str, cap_eur: &str) -> Value {
    json!({ "name": name, "cap_eur": cap_eur })
}

#[sqlx::test]
async fn rate_of_0_or_101_is_refused(pool: PgPool) {
    let values = [json!(0), json!(101)];
    assert_refused(pool, "reimbursement_percent", &values, "percent_out_of_range").await;
}

#[sqlx::test]
async fn cap_out_of_range_is_refused(pool: PgPool) {
    let values = [json!("0.00"), json!("-1.00"), json!("1000000.01")];
    assert_refused(pool, "budget_cap_eur", &values, "amount_out_of_range").await;
}

#[sqlx::test]
async fn window_other_than_12_or_24_months_is_refused(pool: PgPool) {
    assert_refused(pool, "window_months", &[json!(0), json!(18)], "invalid_choice").await;
}

#[sqlx::test]
async fn malformed_claims_address_is_refused(pool: PgPool) {
    let values = [json!("leistung@nordlicht"), json!("a@nordlicht.example, b@nordlicht.example")];
    assert_refused(pool, "insurer_claims_email", &values, "invalid_email").await;
}

#[sqlx::test]
async fn blank_policy_number_is_refused(pool: PgPool) {
    assert_refused(pool, "policy_no", &[json!(" ")], "required").await;
}

#[sqlx::test]
async fn start_that_is_no_calendar_date_is_refused(pool: PgPool) {
    let values = [json!("2025-02-29"), json!("2025-03-01T00:00:00Z")];
    assert_refused(pool, "start_date", &values, "invalid_format").await;
}

#[sqlx::test]
async fn start_with_a_mistyped_year_is_refused(pool: PgPool) {
    assert_refused(pool, "start_date", &[json!("0025-03-01")], "date_too_early").await;
}

#[sqlx::test]
async fn end_before_the_start_is_refused(pool: PgPool) {
    assert_refused(pool, "end_date", &[json!("2025-02-28")], "end_before_start").await;
}

#[sqlx::test]
async fn thirteenth_sub_limit_is_refused(pool: PgPool) {
    let sub_limits = (1..=13).map(|number| build_sub_limit(&number.to_string(), "100.00"));
    assert_refused(pool, "sub_limits", &[sub_limits.collect()], "too_long").await;
}

#[sqlx::test]
async fn family_member_of_another_account_is_refused(pool: PgPool) {
    let other_patient = TestApp::new(pool.clone()).create_patient().await;
    let mut person = other_patient.create_insured_person(json!({})).await;

    assert_refused(pool, "insured_person_id", &[person["id"].take()], "unknown_reference").await;
}

#[sqlx::test]
async fn sub_limit_above_the_cap_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let sub_limits = [build_sub_limit("Vorsorge", "3000.00"), build_sub_limit("Brille", "3000.01")];

    let response = patient.post_contract(json!({ "sub_limits": sub_limits })).await;

    response.assert_field_error("sub_limits.1.cap_eur", "above_cap");
}

#[sqlx::test]
async fn cap_cannot_be_lowered_below_a_sub_limit(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let fields = json!({ "sub_limits": [build_sub_limit("Vorsorge", "500.00")] });
    let contract = patient.create_contract(fields).await;

    let response = patient.patch_contract(&contract, json!({ "budget_cap_eur": "499.99" })).await;

    response.assert_field_error("sub_limits.0.cap_eur", "above_cap");
}

#[sqlx::test]
async fn repeated_sub_limit_name_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let sub_limits = [build_sub_limit("Vorsorge", "500.00"), build_sub_limit(" vorsorge", "50.00")];

    let response = patient.post_contract(json!({ "sub_limits": sub_limits })).await;

    response.assert_field_error("sub_limits.1.name", "duplicate");
}
