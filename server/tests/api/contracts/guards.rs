use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{CLAIMS_EMAIL, ProblemAssertions, TestApp, TestUser, format_contract_path};

/// Returns a contract after one attempt to send it an invoice for treatment on 2026-06-15.
async fn attempt_submission(pool: PgPool, claims_email: &str) -> (TestUser, Value) {
    let patient = TestApp::new(pool).create_patient().await;
    let contract = patient.create_contract(json!({ "insurer_claims_email": claims_email })).await;
    let invoice = patient.create_submittable_invoice(json!({ "service_date": "2026-06-15" })).await;
    patient.submit_invoice(&invoice).await;
    (patient, contract)
}

#[sqlx::test]
async fn edit_that_excludes_a_sent_invoice_is_refused(pool: PgPool) {
    let (patient, contract) = attempt_submission(pool, CLAIMS_EMAIL).await;
    let child = patient.create_insured_person(json!({})).await;
    let edits = [
        ("start_date", json!("2026-06-16")),
        ("end_date", json!("2026-06-14")),
        ("type", json!("dental")),
        ("insured_person_id", child["id"].clone()),
    ];

    for (field, value) in edits {
        let response = patient.patch_contract(&contract, json!({ field: value })).await;
        response.assert_field_error(field, "excludes_sent_invoice");
    }
}

#[sqlx::test]
async fn dates_can_move_up_to_a_sent_invoice(pool: PgPool) {
    let (patient, contract) = attempt_submission(pool, CLAIMS_EMAIL).await;

    let changes = json!({ "start_date": "2026-06-15", "end_date": "2026-06-15" });

    patient.patch_contract(&contract, changes).await.assert_status_ok();
}

#[sqlx::test]
async fn contract_with_a_sent_invoice_can_be_ended(pool: PgPool) {
    let (patient, contract) = attempt_submission(pool, CLAIMS_EMAIL).await;

    let ended: Value = patient.patch_contract(&contract, json!({ "status": "ended" })).await.json();

    assert_eq!(ended["status"], "ended");
}

#[sqlx::test]
async fn contract_with_a_sent_invoice_cannot_be_deleted(pool: PgPool) {
    let (patient, contract) = attempt_submission(pool, CLAIMS_EMAIL).await;

    let response = patient.delete(&format_contract_path(&contract)).await;

    response.assert_problem(409, "contract_has_invoices");
}

#[sqlx::test]
async fn submission_with_an_unknown_outcome_prevents_deletion(pool: PgPool) {
    let (patient, contract) = attempt_submission(pool, "unknown@nordlicht.example").await;

    let response = patient.delete(&format_contract_path(&contract)).await;

    response.assert_problem(409, "contract_has_invoices");
}

#[sqlx::test]
async fn unsent_invoice_survives_the_deletion_of_its_contract(pool: PgPool) {
    let (patient, contract) = attempt_submission(pool, "refused@nordlicht.example").await;

    patient.delete(&format_contract_path(&contract)).await.assert_status(StatusCode::NO_CONTENT);

    assert_eq!(patient.get_json("/invoices").await[0]["service_date"], "2026-06-15");
}
