use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{INVOICE_PDF, TestApp, TestUser, format_invoice_path};

async fn create_invoice_with_unknown_outcome(pool: PgPool) -> (TestUser, Value) {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(json!({ "insurer_claims_email": "unknown@nordlicht.example" })).await;
    let invoice = patient.create_submittable_invoice(json!({})).await;
    patient.submit_invoice(&invoice).await;
    (patient, invoice)
}

#[sqlx::test]
async fn same_fields_are_a_duplicate_in_any_spelling_of_the_provider(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let sent = patient.create_submitted_invoice(json!({ "provider_name": "Dr. Weiß-Öz" })).await;

    let invoice = patient.create_complete_invoice(json!({ "provider_name": "DR WEISS ÖZ" })).await;

    assert_eq!(
        invoice["duplicate_of"],
        json!({ "id": sent["id"], "reference": sent["reference"] })
    );
}

#[sqlx::test]
async fn one_differing_field_is_no_duplicate(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let child = patient.create_insured_person(json!({})).await;
    patient.create_submitted_invoice(json!({})).await;

    for difference in [
        json!({ "amount_eur": "120.01" }),
        json!({ "provider_name": "Praxis Sommer" }),
        json!({ "service_date": "2027-01-05" }),
        json!({ "insured_person_id": child["id"] }),
    ] {
        let invoice = patient.create_complete_invoice(difference.clone()).await;

        assert_eq!(invoice["duplicate_of"], Value::Null, "{difference}");
    }
}

#[sqlx::test]
async fn same_file_is_a_duplicate_after_its_images_were_deleted(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let sent = patient.create_invoice_with_file(json!({}), INVOICE_PDF).await;
    patient.submit_invoice(&sent).await;
    patient.record_outcome(&sent, json!({ "status": "paid", "reimbursed_eur": "100" })).await;
    app.advance_time(TimeDelta::hours(24)).await;

    let invoice = patient.create_invoice_with_file(json!({ "amount_eur": "5" }), INVOICE_PDF).await;

    assert_eq!(patient.get_invoice(&invoice).await["duplicate_of"]["id"], sent["id"]);
}

#[sqlx::test]
async fn refused_submission_is_no_duplicate(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    patient.create_contract(json!({ "insurer_claims_email": "refused@nordlicht.example" })).await;
    patient.submit_invoice(&patient.create_submittable_invoice(json!({})).await).await;

    let invoice = patient.create_complete_invoice(json!({})).await;

    assert_eq!(invoice["duplicate_of"], Value::Null);
}

#[sqlx::test]
async fn invoice_is_no_duplicate_of_its_own_submission(pool: PgPool) {
    let (patient, sent) = create_invoice_with_unknown_outcome(pool).await;

    assert_eq!(patient.get_invoice(&sent).await["duplicate_of"], Value::Null);
}

#[sqlx::test]
async fn unknown_outcome_counts_with_its_mailed_and_its_edited_fields(pool: PgPool) {
    let (patient, sent) = create_invoice_with_unknown_outcome(pool).await;

    patient.update_invoice(&sent, json!({ "amount_eur": "80.00" })).await.assert_status_ok();

    for amount in ["120.00", "80.00"] {
        let invoice = patient.create_complete_invoice(json!({ "amount_eur": amount })).await;
        assert_eq!(invoice["duplicate_of"]["id"], sent["id"], "{amount}");
    }
}

#[sqlx::test]
async fn unknown_outcome_counts_after_its_invoice_was_deleted(pool: PgPool) {
    let (patient, sent) = create_invoice_with_unknown_outcome(pool).await;

    patient.delete(&format_invoice_path(&sent)).await.assert_status_no_content();

    let invoice = patient.create_complete_invoice(json!({})).await;
    assert_eq!(invoice["duplicate_of"], json!({ "id": null, "reference": sent["reference"] }));
}

#[sqlx::test]
async fn deleted_rejected_invoice_is_no_duplicate(pool: PgPool) {
    let (patient, sent) = create_invoice_with_unknown_outcome(pool).await;
    patient.record_outcome(&sent, json!({ "status": "rejected", "reject_reason": "Irrtum" })).await;

    patient.delete(&format_invoice_path(&sent)).await;

    assert_eq!(patient.create_complete_invoice(json!({})).await["duplicate_of"], Value::Null);
}

#[sqlx::test]
async fn invoice_of_another_account_is_no_duplicate(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_insured_patient().await.create_submitted_invoice(json!({})).await;

    let invoice = app.create_insured_patient().await.create_complete_invoice(json!({})).await;

    assert_eq!(invoice["duplicate_of"], Value::Null);
}
