use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestUser};

async fn create_paid_invoice(app: &TestApp) -> (TestUser, Value) {
    let patient = app.create_insured_patient().await;
    let invoice = patient.create_submitted_invoice(json!({})).await;
    let payment = json!({ "status": "paid", "reimbursed_eur": "100.00" });
    patient.record_outcome(&invoice, payment).await.assert_status_ok();
    (patient, invoice)
}

#[sqlx::test]
async fn images_remain_during_the_first_24_hours(pool: PgPool) {
    let app = TestApp::new(pool);
    create_paid_invoice(&app).await;

    app.advance_time(TimeDelta::hours(24) - TimeDelta::seconds(1)).await;

    assert_eq!(app.read_stored_files().await.len(), 1);
}

#[sqlx::test]
async fn images_are_deleted_24_hours_after_payment(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_paid_invoice(&app).await;

    app.advance_time(TimeDelta::hours(24)).await;

    assert!(app.read_stored_files().await.is_empty());
    assert_eq!(patient.get_invoice(&invoice).await["images_deleted_at"], "2027-01-10T10:00:00Z");
}

#[sqlx::test]
async fn two_instances_catch_up_after_downtime(pool: PgPool) {
    let app = TestApp::new(pool);
    create_paid_invoice(&app).await;
    create_paid_invoice(&app).await;
    let second_app = app.start_instance(|_| {});
    app.fakes.clock.advance_time(TimeDelta::days(5));
    app.open_all_connections().await;

    tokio::join!(app.run_jobs(), second_app.run_jobs());

    assert!(app.read_stored_files().await.is_empty());
}

#[sqlx::test]
async fn correction_to_rejected_keeps_the_images(pool: PgPool) {
    let app = TestApp::new(pool);
    let (patient, invoice) = create_paid_invoice(&app).await;
    patient
        .record_outcome(&invoice, json!({ "status": "rejected", "reject_reason": "Irrtum" }))
        .await;

    app.advance_time(TimeDelta::days(30)).await;

    assert_eq!(app.read_stored_files().await.len(), 1);
}
