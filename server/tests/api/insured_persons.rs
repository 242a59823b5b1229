use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp, TestUser, get_id, merge_json};

fn format_person_path(person: &Value) -> String {
    format!("/insured-persons/{}", get_id(person))
}

async fn create_family(pool: PgPool) -> (TestUser, Value) {
    let patient = TestApp::new(pool).create_patient().await;
    let child = patient.create_insured_person(json!({})).await;
    (patient, child)
}

#[sqlx::test]
async fn new_person_is_listed_with_the_time_of_consent(pool: PgPool) {
    let (patient, child) = create_family(pool).await;

    let expected = json!([{
        "id": child["id"],
        "name": "Mia Hoffmann",
        "birth_date": "2024-08-02",
        "consented_at": "2027-01-09T10:00:00Z",
    }]);
    assert_eq!(patient.get_json("/insured-persons").await, expected);
}

#[sqlx::test]
async fn person_without_consent_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = patient.post_insured_person(json!({ "health_data_consent": false })).await;

    response.assert_field_error("health_data_consent", "required");
}

#[sqlx::test]
async fn birth_date_in_the_future_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = patient.post_insured_person(json!({ "birth_date": "2027-01-10" })).await;

    response.assert_field_error("birth_date", "date_in_future");
}

#[sqlx::test]
async fn repeated_create_stores_one_person(pool: PgPool) {
    let (patient, child) = create_family(pool).await;

    patient.post_insured_person(json!({ "id": child["id"] })).await.assert_status_ok();

    assert_eq!(patient.get_json("/insured-persons").await, json!([child]));
}

#[sqlx::test]
async fn edit_keeps_absent_fields(pool: PgPool) {
    let (patient, child) = create_family(pool).await;
    let changes = json!({ "name": "Mia Aydın" });

    patient.patch(&format_person_path(&child)).json(&changes).await;

    assert_eq!(patient.get_json("/insured-persons").await, json!([merge_json(child, changes)]));
}

#[sqlx::test]
async fn deleted_person_is_not_listed(pool: PgPool) {
    let (patient, child) = create_family(pool).await;

    patient.delete(&format_person_path(&child)).await.assert_status(StatusCode::NO_CONTENT);

    assert_eq!(patient.get_json("/insured-persons").await, json!([]));
}

#[sqlx::test]
async fn person_with_a_contract_cannot_be_deleted(pool: PgPool) {
    let (patient, child) = create_family(pool).await;

    patient.create_contract(json!({ "insured_person_id": child["id"] })).await;

    patient.delete(&format_person_path(&child)).await.assert_problem(409, "insured_person_in_use");
}

#[sqlx::test]
async fn person_with_a_draft_cannot_be_deleted(pool: PgPool) {
    let (patient, child) = create_family(pool).await;

    patient.create_invoice(json!({ "insured_person_id": child["id"] })).await;

    patient.delete(&format_person_path(&child)).await.assert_problem(409, "insured_person_in_use");
}

#[sqlx::test]
async fn person_of_another_account_is_not_found(pool: PgPool) {
    let (_, child) = create_family(pool.clone()).await;
    let other_patient = TestApp::new(pool).create_patient().await;

    let responses = [
        other_patient.post_insured_person(json!({ "id": child["id"] })).await,
        other_patient.patch(&format_person_path(&child)).json(&json!({})).await,
        other_patient.delete(&format_person_path(&child)).await,
    ];

    responses.iter().for_each(|response| response.assert_problem(404, "not_found"));
}
