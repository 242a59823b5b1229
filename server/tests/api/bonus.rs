use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp, TestUser, merge_json};

async fn save_program(patient: &TestUser, overrides: Value) -> TestResponse {
    let defaults = json!({ "insurer_name": "BARMER", "member_no": "A123456780", "active": true });
    patient.put("/bonus-program").json(&merge_json(defaults, overrides)).await
}

#[sqlx::test]
async fn new_patient_has_no_program(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    assert_eq!(patient.get_json("/bonus-program").await, Value::Null);
}

#[sqlx::test]
async fn saved_program_is_returned_normalized(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    save_program(&patient, json!({ "member_no": " a 123 456 780", "start_bonus_eur": "50" })).await;

    let expected = json!({
        "insurer_name": "BARMER",
        "member_no": "A123456780",
        "active": true,
        "start_bonus_eur": "50.00",
        "activated_at": "2027-01-09T10:00:00Z",
    });
    assert_eq!(patient.get_json("/bonus-program").await, expected);
}

#[sqlx::test]
async fn active_program_requires_a_member_number(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = save_program(&patient, json!({ "member_no": null })).await;

    response.assert_field_error("member_no", "required");
}

#[sqlx::test]
async fn third_decimal_place_is_a_field_error(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = save_program(&patient, json!({ "start_bonus_eur": "1.005" })).await;

    response.assert_field_error("start_bonus_eur", "invalid_format");
}

#[sqlx::test]
async fn edit_keeps_the_activation_time(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let original: Value = save_program(&patient, json!({})).await.json();
    app.advance_time(TimeDelta::days(1)).await;

    let edited: Value = save_program(&patient, json!({ "start_bonus_eur": "80.00" })).await.json();

    assert_eq!(edited["activated_at"], original["activated_at"]);
}
