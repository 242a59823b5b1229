use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, TestUser};

async fn post_invoice(patient: &TestUser, id: Uuid, page_count: i32) -> TestResponse {
    patient.post("/invoices").json(&json!({ "id": id, "page_count": page_count })).await
}

async fn list_provider_names(patient: &TestUser, path: &str) -> Vec<Value> {
    let invoices = patient.get_json(path).await;
    invoices.as_array().unwrap().iter().map(|invoice| invoice["provider_name"].clone()).collect()
}

#[sqlx::test]
async fn new_invoice_is_an_empty_draft(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = post_invoice(&patient, Uuid::new_v4(), 5).await;

    response.assert_status(StatusCode::CREATED);
    response.assert_json_contains(&json!({
        "status": "draft",
        "editable": true,
        "accepts_outcome": false,
        "page_count": 5,
        "amount_eur": null,
        "confidence": null,
        "timeline": [{ "status": "draft", "actor": "patient", "occurred_at": "2027-01-09T10:00:00Z" }],
    }));
}

#[sqlx::test]
async fn repeated_create_returns_the_stored_invoice(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = Uuid::new_v4();
    let stored: Value = post_invoice(&patient, id, 1).await.json();

    let response = post_invoice(&patient, id, 2).await;

    response.assert_status_ok();
    response.assert_json(&stored);
}

#[sqlx::test]
async fn create_with_the_id_of_another_account_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let id = Uuid::new_v4();
    post_invoice(&app.create_patient().await, id, 1).await;

    let response = post_invoice(&app.create_patient().await, id, 1).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn create_requires_consent(pool: PgPool) {
    let patient = TestApp::new(pool.clone()).create_patient().await;
    sqlx::query("UPDATE profiles SET consented_at = NULL").execute(&pool).await.unwrap();

    post_invoice(&patient, Uuid::new_v4(), 1).await.assert_problem(403, "consent_required");
}

#[sqlx::test]
async fn six_pages_are_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    post_invoice(&patient, Uuid::new_v4(), 6).await.assert_problem(422, "too_many_pages");
}

#[sqlx::test]
async fn zero_pages_are_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = post_invoice(&patient, Uuid::new_v4(), 0).await;

    response.assert_field_error("page_count", "invalid_choice");
}

#[sqlx::test]
async fn list_has_only_own_invoices_newest_first(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    patient.create_invoice(json!({ "provider_name": "First" })).await;
    app.create_patient().await.create_invoice(json!({ "provider_name": "Foreign" })).await;
    patient.create_invoice(json!({ "provider_name": "Second" })).await;

    assert_eq!(list_provider_names(&patient, "/invoices").await, ["Second", "First"]);
}

#[sqlx::test]
async fn limit_keeps_the_newest_invoices(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    for name in ["First", "Second", "Third"] {
        patient.create_invoice(json!({ "provider_name": name })).await;
    }

    assert_eq!(list_provider_names(&patient, "/invoices?limit=2").await, ["Third", "Second"]);
}
