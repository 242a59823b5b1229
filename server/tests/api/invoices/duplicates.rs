use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{INVOICE_PDF, TestApp};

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
async fn unknown_outcome_counts_as_sent_but_a_refusal_does_not(pool: PgPool) {
    let app = TestApp::new(pool);

    for (claims_email, expected_warning) in
        [("unknown@nordlicht.example", true), ("refused@nordlicht.example", false)]
    {
        let patient = app.create_patient().await;
        patient.create_contract(json!({ "insurer_claims_email": claims_email })).await;
        patient.submit_invoice(&patient.create_submittable_invoice(json!({})).await).await;

        let invoice = patient.create_complete_invoice(json!({})).await;

        assert_eq!(invoice["duplicate_of"].is_object(), expected_warning, "{claims_email}");
    }
}

#[sqlx::test]
async fn invoice_of_another_account_is_no_duplicate(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_insured_patient().await.create_submitted_invoice(json!({})).await;

    let invoice = app.create_insured_patient().await.create_complete_invoice(json!({})).await;

    assert_eq!(invoice["duplicate_of"], Value::Null);
}
