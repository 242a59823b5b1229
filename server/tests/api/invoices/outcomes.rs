use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{
    CLAIMS_EMAIL, ProblemAssertions, TestApp, TestUser, create_blank_page, format_invoice_path,
    get_id,
};

fn build_payment(amount: &str) -> Value {
    json!({ "status": "paid", "reimbursed_eur": amount })
}

fn build_rejection() -> Value {
    json!({ "status": "rejected", "reject_reason": "Verordnung fehlt" })
}

async fn create_sent_invoice(app: &TestApp) -> (TestUser, Value) {
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_submitted_invoice(json!({ "amount_eur": "120.00" })).await;
    (patient, invoice)
}

async fn create_rejected_invoice(app: &TestApp) -> (TestUser, Value) {
    let (patient, invoice) = create_sent_invoice(app).await;
    let rejected = patient.record_outcome(&invoice, build_rejection()).await.json();
    (patient, rejected)
}

async fn count_images(patient: &TestUser, invoice: &Value) -> usize {
    patient.get_invoice(invoice).await["images"].as_array().unwrap().len()
}

#[sqlx::test]
async fn payment_replaces_the_estimate_with_the_own_share(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;

    patient.record_outcome(&invoice, build_payment("100")).await.assert_json_contains(&json!({
        "status": "paid",
        "reimbursed_eur": "100.00",
        "own_share_eur": "20.00",
        "expected_reimbursement_eur": null,
    }));
}

#[sqlx::test]
async fn every_correction_adds_a_timeline_entry_of_the_patient(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;

    for outcome in [
        json!({ "status": "approved", "reimbursed_eur": "120.00" }),
        build_payment("100.00"),
        build_payment("0.00"),
        build_rejection(),
        json!({ "status": "submitted" }),
    ] {
        let updated: Value = patient.record_outcome(&invoice, outcome.clone()).await.json();

        let entry = updated["timeline"].as_array().unwrap().last().unwrap();
        assert_eq!(entry["status"], outcome["status"]);
        assert_eq!(entry["reimbursed_eur"], outcome["reimbursed_eur"]);
        assert_eq!(entry["actor"], "patient");
    }
}

#[sqlx::test]
async fn invalid_outcome_is_an_error_of_its_field(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;

    for (outcome, field, code) in [
        (json!({ "status": "approved" }), "reimbursed_eur", "required"),
        (build_payment("120.01"), "reimbursed_eur", "amount_above_invoice"),
        (build_payment("-1.00"), "reimbursed_eur", "amount_out_of_range"),
        (json!({ "status": "rejected", "reject_reason": " " }), "reject_reason", "required"),
    ] {
        patient.record_outcome(&invoice, outcome).await.assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn unsent_invoice_accepts_no_outcome(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    let invoice = patient.create_complete_invoice(json!({})).await;

    let response = patient.record_outcome(&invoice, build_payment("100")).await;

    response.assert_problem(409, "illegal_transition");
}

#[sqlx::test]
async fn sent_invoice_cannot_return_to_draft(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;

    let response = patient.record_outcome(&invoice, json!({ "status": "draft" })).await;

    response.assert_problem(409, "illegal_transition");
}

#[sqlx::test]
async fn sent_invoice_cannot_be_edited_or_deleted(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;

    for response in [
        patient.update_invoice(&invoice, json!({ "amount_eur": "1.00" })).await,
        patient.delete(&format_invoice_path(&invoice)).await,
    ] {
        response.assert_problem(409, "invoice_not_editable");
    }
}

#[sqlx::test]
async fn outcome_settles_an_unknown_submission(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    patient.create_contract(json!({ "insurer_claims_email": "unknown@nordlicht.example" })).await;

    for outcome in [json!({ "status": "submitted" }), build_rejection()] {
        let invoice = patient.create_submittable_invoice(json!({})).await;
        patient.submit_invoice(&invoice).await;

        let settled: Value = patient.record_outcome(&invoice, outcome.clone()).await.json();

        assert_eq!(settled["status"], outcome["status"]);
        assert_eq!(settled["latest_submission"]["outcome"], "accepted");
    }
}

#[sqlx::test]
async fn own_entry_sends_no_push_and_no_mail(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;
    patient.register_push_token("ios").await;

    patient.record_outcome(&invoice, build_payment("100")).await.assert_status_ok();

    assert!(app.get_pushes().await.is_empty());
    assert_eq!(app.get_mails(CLAIMS_EMAIL).await.len(), 1);
}

#[sqlx::test]
async fn repeated_payment_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;
    let paid: Value = patient.record_outcome(&invoice, build_payment("100")).await.json();
    app.advance_time(TimeDelta::hours(1)).await;

    patient.record_outcome(&invoice, build_payment("100.00")).await.assert_json(&paid);
}

#[sqlx::test]
async fn corrected_payment_restarts_the_retention_period(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;
    patient.record_outcome(&invoice, build_payment("100")).await;
    app.advance_time(TimeDelta::hours(23)).await;

    patient.record_outcome(&invoice, build_payment("90")).await;

    app.advance_time(TimeDelta::hours(23)).await;
    assert_eq!(count_images(&patient, &invoice).await, 1);
    app.advance_time(TimeDelta::hours(1)).await;
    assert_eq!(count_images(&patient, &invoice).await, 0);
}

#[sqlx::test]
async fn pages_added_after_a_deletion_are_deleted_after_the_next_payment(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_sent_invoice(&app).await;
    patient.record_outcome(&invoice, build_payment("100")).await;
    app.advance_time(TimeDelta::hours(24)).await;
    patient.record_outcome(&invoice, build_rejection()).await;
    patient.upload_page(get_id(&invoice), 1, &create_blank_page(0)).await.assert_status_ok();

    patient.record_outcome(&invoice, build_payment("100")).await;
    app.advance_time(TimeDelta::hours(24)).await;

    assert_eq!(count_images(&patient, &invoice).await, 0);
}

#[sqlx::test]
async fn edited_rejected_invoice_keeps_its_status_and_reason(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_rejected_invoice(&app).await;

    let response = patient.update_invoice(&invoice, json!({ "amount_eur": "80.00" })).await;

    response.assert_json_contains(&build_rejection());
}

#[sqlx::test]
async fn field_of_a_rejected_invoice_cannot_be_cleared(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_rejected_invoice(&app).await;

    let response = patient.update_invoice(&invoice, json!({ "amount_eur": null })).await;

    response.assert_field_error("amount_eur", "required");
}

#[sqlx::test]
async fn rejection_can_be_corrected_after_the_contract_has_ended(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_rejected_invoice(&app).await;
    let contract = json!({ "id": invoice["contract_id"] });
    patient.patch_contract(&contract, json!({ "status": "ended" })).await.assert_status_ok();

    let response = patient.record_outcome(&invoice, build_payment("100")).await;

    response.assert_json_contains(&json!({ "status": "paid", "contract_id": contract["id"] }));
}

#[sqlx::test]
async fn payment_after_an_edit_counts_for_the_contract_that_matches_now(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_rejected_invoice(&app).await;
    let dental = patient.create_contract(json!({ "type": "dental" })).await;
    patient.update_invoice(&invoice, json!({ "category": "dental" })).await;

    let response = patient.record_outcome(&invoice, build_payment("100")).await;

    response.assert_json_contains(&json!({ "status": "paid", "contract_id": dental["id"] }));
}

#[sqlx::test]
async fn payment_is_refused_after_an_edit_that_no_contract_covers(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_rejected_invoice(&app).await;
    patient.update_invoice(&invoice, json!({ "service_date": "2025-02-20" })).await;

    let response = patient.record_outcome(&invoice, build_payment("100")).await;

    response.assert_problem(422, "no_matching_contract");
}
