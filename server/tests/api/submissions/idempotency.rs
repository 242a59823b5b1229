use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{CLAIMS_EMAIL, TestApp, TestUser};

async fn reject_invoice(patient: &TestUser, invoice: &Value) -> Value {
    let outcome = json!({ "status": "rejected", "reject_reason": "Diagnose fehlt" });
    patient.record_outcome(invoice, outcome).await.json()
}

#[sqlx::test]
async fn repeated_submit_returns_the_invoice_without_a_second_mail(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_submitted_invoice(json!({})).await;

    patient.submit_invoice(&invoice).await.assert_json(&invoice);

    assert_eq!(app.get_mails(CLAIMS_EMAIL).await.len(), 1);
}

#[sqlx::test]
async fn twenty_simultaneous_submits_over_two_instances_send_one_mail(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_submittable_invoice(json!({})).await;
    let clients =
        [TestUser { server: app.start_instance(|_| {}).server, ..patient.clone() }, patient];
    let submits = clients.iter().cycle().take(20).map(|client| client.submit_invoice(&invoice));

    let responses = app.force_race("submissions", join_all(submits)).await;

    assert!(responses.iter().all(|response| matches!(response.status_code().as_u16(), 200 | 409)));
    assert_eq!(app.get_mails(CLAIMS_EMAIL).await.len(), 1);
}

#[sqlx::test]
async fn late_retry_after_a_rejection_sends_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_submitted_invoice(json!({})).await;
    reject_invoice(&patient, &invoice).await;

    patient.submit_invoice(&invoice).await.assert_json_contains(&json!({ "status": "rejected" }));

    assert_eq!(app.get_mails(CLAIMS_EMAIL).await.len(), 1);
}

#[sqlx::test]
async fn resubmission_tells_the_insurer_that_it_replaces_a_claim(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let rejected =
        reject_invoice(&patient, &patient.create_submitted_invoice(json!({})).await).await;

    patient
        .resubmit_invoice(&rejected)
        .await
        .assert_json_contains(&json!({ "status": "submitted" }));

    assert!(app.get_mails(CLAIMS_EMAIL).await[1].body.contains("ersetzt eine frühere Einreichung"));
}

#[sqlx::test]
async fn late_retry_of_a_resubmission_sends_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_insured_patient().await;
    let rejected =
        reject_invoice(&patient, &patient.create_submitted_invoice(json!({})).await).await;
    patient.resubmit_invoice(&rejected).await;
    reject_invoice(&patient, &rejected).await;

    patient.resubmit_invoice(&rejected).await;

    assert_eq!(app.get_mails(CLAIMS_EMAIL).await.len(), 2);
}
