use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestUser, merge_json};

const SUB_LIMIT_ID: Uuid = Uuid::from_u128(1);

/// Creates a patient whose contract has a sub-limit of 1000.00 and the fields of `tariff`.
async fn create_patient(pool: PgPool, tariff: Value) -> TestUser {
    let patient = TestApp::new(pool).create_patient().await;
    let sub_limit = json!({ "id": SUB_LIMIT_ID, "name": "Naturheilkunde", "cap_eur": "1000.00" });
    patient.create_contract(merge_json(json!({ "sub_limits": [sub_limit] }), tariff)).await;
    patient
}

fn build_sub_limit_invoice(amount_eur: &str) -> Value {
    json!({ "amount_eur": amount_eur, "sub_limit_id": SUB_LIMIT_ID })
}

/// Returns the estimate of a new invoice under the sub-limit.
async fn get_estimate(patient: &TestUser, amount_eur: &str) -> Value {
    let mut invoice = patient.create_complete_invoice(build_sub_limit_invoice(amount_eur)).await;
    invoice["expected_reimbursement_eur"].take()
}

#[sqlx::test]
async fn estimate_applies_the_rate(pool: PgPool) {
    let patient = create_patient(pool, json!({ "reimbursement_percent": 90 })).await;

    assert_eq!(get_estimate(&patient, "120.00").await, "108.00");
}

#[sqlx::test]
async fn estimate_is_limited_by_what_is_left_of_the_sub_limit(pool: PgPool) {
    let patient = create_patient(pool, json!({ "reimbursement_percent": 90 })).await;
    let invoice = patient.create_submitted_invoice(build_sub_limit_invoice("1000.00")).await;

    patient.record_outcome(&invoice, json!({ "status": "paid", "reimbursed_eur": "850.00" })).await;

    assert_eq!(get_estimate(&patient, "450.00").await, "150.00");
}

#[sqlx::test]
async fn submitted_invoice_reserves_its_amount_at_the_rate(pool: PgPool) {
    let patient = create_patient(pool, json!({ "reimbursement_percent": 50 })).await;

    patient.create_submitted_invoice(build_sub_limit_invoice("900.00")).await;

    assert_eq!(get_estimate(&patient, "400.00").await, "200.00");
    assert_eq!(get_estimate(&patient, "2000.00").await, "550.00");
}

#[sqlx::test]
async fn invoice_outside_the_sub_limit_reduces_only_the_cap(pool: PgPool) {
    let patient = create_patient(pool, json!({})).await;

    patient.create_submitted_invoice(json!({ "amount_eur": "2930.00" })).await;

    assert_eq!(get_estimate(&patient, "120.00").await, "70.00");
}

#[sqlx::test]
async fn estimate_is_zero_when_the_budget_is_exceeded(pool: PgPool) {
    let patient = create_patient(pool, json!({})).await;

    patient.create_submitted_invoice(json!({ "amount_eur": "3500.00" })).await;

    assert_eq!(get_estimate(&patient, "120.00").await, "0.00");
}

#[sqlx::test]
async fn contract_without_a_cap_does_not_limit_the_estimate(pool: PgPool) {
    let patient = create_patient(pool, json!({ "budget_cap_eur": null })).await;

    let invoice = patient.create_complete_invoice(json!({ "amount_eur": "9000.00" })).await;

    assert_eq!(invoice["expected_reimbursement_eur"], "9000.00");
}

#[sqlx::test]
async fn submitted_invoice_does_not_reduce_its_own_estimate(pool: PgPool) {
    let patient = create_patient(pool, json!({})).await;

    let invoice = patient.create_submitted_invoice(build_sub_limit_invoice("800.00")).await;

    assert_eq!(invoice["expected_reimbursement_eur"], "800.00");
}

#[sqlx::test]
async fn rejected_invoice_reserves_nothing(pool: PgPool) {
    let patient = create_patient(pool, json!({})).await;
    let invoice = patient.create_submitted_invoice(build_sub_limit_invoice("1000.00")).await;

    let outcome = json!({ "status": "rejected", "reject_reason": "Nicht versichert" });
    patient.record_outcome(&invoice, outcome).await;

    assert_eq!(get_estimate(&patient, "120.00").await, "120.00");
}

#[sqlx::test]
async fn estimate_uses_the_window_of_the_service_date(pool: PgPool) {
    let patient = create_patient(pool, json!({ "window_mode": "calendar_year" })).await;
    let fields = json!({ "amount_eur": "2950.00", "service_date": "2026-12-31" });
    patient.create_submitted_invoice(fields.clone()).await;

    let earlier_invoice = patient.create_complete_invoice(fields).await;

    assert_eq!(earlier_invoice["expected_reimbursement_eur"], "50.00");
    assert_eq!(get_estimate(&patient, "120.00").await, "120.00");
}
