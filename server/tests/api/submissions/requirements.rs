use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp, TestUser, get_id};

async fn submit_new_invoice(patient: &TestUser, overrides: Value) -> TestResponse {
    patient.submit_invoice(&patient.create_submittable_invoice(overrides).await).await
}

#[sqlx::test]
async fn only_matching_contract_is_assigned(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    let dental_contract = patient.create_contract(json!({ "type": "dental" })).await;

    let response = submit_new_invoice(&patient, json!({ "category": "dental" })).await;

    response.assert_json_contains(
        &json!({ "status": "submitted", "contract_id": dental_contract["id"] }),
    );
}

#[sqlx::test]
async fn date_before_the_contract_start_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;

    let response = submit_new_invoice(&patient, json!({ "service_date": "2025-02-20" })).await;

    response.assert_problem(422, "no_matching_contract");
}

#[sqlx::test]
async fn several_matching_contracts_require_a_choice(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    patient.create_contract(json!({})).await;

    submit_new_invoice(&patient, json!({})).await.assert_problem(409, "contract_choice_required");
}

#[sqlx::test]
async fn chosen_contract_receives_the_claim(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let contract =
        patient.create_contract(json!({ "insurer_claims_email": "post@elbtal.example" })).await;

    submit_new_invoice(&patient, json!({ "contract_id": contract["id"] })).await;

    assert_eq!(app.get_mails("post@elbtal.example").await.len(), 1);
}

#[sqlx::test]
async fn missing_page_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    let invoice = patient.create_complete_invoice(json!({})).await;
    patient.start_rescan(get_id(&invoice), 2).await;

    patient.submit_invoice(&invoice).await.assert_problem(422, "pages_missing");
}

#[sqlx::test]
async fn missing_field_is_named(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;

    for field in ["amount_eur", "provider_name", "service_date", "category"] {
        submit_new_invoice(&patient, json!({ field: null }))
            .await
            .assert_field_error(field, "required");
    }
}

#[sqlx::test]
async fn missing_iban_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    patient.patch("/me").json(&json!({ "iban": null })).await.assert_status_ok();

    submit_new_invoice(&patient, json!({})).await.assert_problem(422, "iban_required");
}

#[sqlx::test]
async fn account_makes_at_most_thirty_submissions_a_day(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    for _ in 0..30 {
        patient.create_submitted_invoice(json!({})).await;
    }
    let invoice = patient.create_submittable_invoice(json!({})).await;

    patient.submit_invoice(&invoice).await.assert_problem(429, "submission_limit_reached");
    app.advance_time(TimeDelta::days(1)).await;
    patient.submit_invoice(&invoice).await.assert_status_ok();
}

#[sqlx::test]
async fn withdrawn_consent_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    let invoice = patient.create_submittable_invoice(json!({})).await;
    patient.patch("/me").json(&json!({ "health_data_consent": false })).await;

    patient.submit_invoice(&invoice).await.assert_problem(403, "consent_required");
}
