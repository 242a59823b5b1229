use axum_test::TestResponse;
use chrono::{DateTime, TimeDelta, Utc};
use salbei_server::domain::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{IBAN, ProblemAssertions, TestApp, TestUser};

const EMAIL: &str = "lena@example.org";

async fn update_profile(user: &TestUser, changes: Value) -> TestResponse {
    user.patch("/me").json(&changes).await
}

/// Asserts that the last of `steps`, and no earlier one, completes onboarding.
async fn assert_onboarding_steps(pool: PgPool, role: &str, steps: &[Value]) {
    let user = TestApp::new(pool).sign_up(EMAIL, role).await;
    for (index, changes) in steps.iter().enumerate() {
        let profile: Value = update_profile(&user, changes.clone()).await.json();
        assert_eq!(profile["onboarding_complete"], index == steps.len() - 1, "after {changes}");
    }
}

#[sqlx::test]
async fn patient_onboarding_needs_name_birth_date_and_consent(pool: PgPool) {
    let steps = [
        json!({ "name": "Lena" }),
        json!({ "birth_date": "1990-05-17" }),
        json!({ "health_data_consent": true }),
    ];
    assert_onboarding_steps(pool, "patient", &steps).await;
}

#[sqlx::test]
async fn practice_onboarding_needs_both_names(pool: PgPool) {
    let steps = [json!({ "practice_name": "Praxis Sommer" }), json!({ "name": "Jan" })];
    assert_onboarding_steps(pool, "practice", &steps).await;
}

#[sqlx::test]
async fn midwife_onboarding_also_needs_an_iban(pool: PgPool) {
    let steps = [json!({ "name": "Mira", "practice_name": "Morgenrot" }), json!({ "iban": IBAN })];
    assert_onboarding_steps(pool, "midwife", &steps).await;
}

#[sqlx::test]
async fn new_account_has_the_lock_on_and_no_consent(pool: PgPool) {
    let patient = TestApp::new(pool).sign_up(EMAIL, "patient").await;

    let expected = json!({ "biometric_on": true, "health_data_consent": false });
    patient.get("/me").await.assert_json_contains(&expected);
}

#[sqlx::test]
async fn only_partners_get_a_referral_code(pool: PgPool) {
    let app = TestApp::new(pool);

    for (role, expected_length) in [("patient", None), ("practice", Some(6)), ("midwife", Some(6))]
    {
        let profile = app.sign_up(&format!("{role}@example.org"), role).await.get_json("/me").await;
        assert_eq!(profile["referral_code"].as_str().map(str::len), expected_length, "{role}");
    }
}

#[sqlx::test]
async fn referral_code_survives_the_next_sign_in(pool: PgPool) {
    let app = TestApp::new(pool);
    let original = app.sign_up(EMAIL, "midwife").await.get_json("/me").await;

    let current = app.sign_up(EMAIL, "midwife").await.get_json("/me").await;

    assert_eq!(current["referral_code"], original["referral_code"]);
}

#[sqlx::test]
async fn changes_are_stored_normalized(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let changes = json!({
        "name": "  Ayşe \n Yılmaz",
        "iban": "at61 1904 3002\u{A0}3457 3201",
        "biometric_on": false,
        "language": "en",
    });

    update_profile(&patient, changes).await;

    patient.get("/me").await.assert_json_contains(&json!({
        "name": "Ayşe Yılmaz",
        "iban": "AT611904300234573201",
        "biometric_on": false,
        "language": "en",
    }));
}

#[sqlx::test]
async fn email_role_and_absent_fields_stay_unchanged(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let original = patient.get_json("/me").await;

    let response = update_profile(&patient, json!({ "email": EMAIL, "role": "midwife" })).await;

    response.assert_json(&original);
}

#[sqlx::test]
async fn every_invalid_field_is_named(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let changes =
        json!({ "name": " ", "birth_date": "2027-01-10", "iban": "DE89370400440532013001" });

    let problem: Value = update_profile(&patient, changes).await.json();

    let expected = json!([
        { "field": "name", "code": "required" },
        { "field": "birth_date", "code": "date_in_future" },
        { "field": "iban", "code": "invalid_iban" },
    ]);
    assert_eq!(problem["errors"], expected);
}

#[sqlx::test]
async fn patient_can_remove_the_iban(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = update_profile(&patient, json!({ "iban": null })).await;

    response.assert_json_contains(&json!({ "iban": null, "onboarding_complete": true }));
}

#[sqlx::test]
async fn midwife_cannot_remove_the_iban(pool: PgPool) {
    let midwife = TestApp::new(pool).create_user(Role::Midwife).await;

    update_profile(&midwife, json!({ "iban": null })).await.assert_field_error("iban", "required");
}

#[sqlx::test]
async fn repeated_consent_keeps_its_version_and_first_time(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let patient = app.sign_up(EMAIL, "patient").await;
    let first_time = app.state.clock.now();

    for _ in 0..2 {
        update_profile(&patient, json!({ "health_data_consent": true })).await;
        app.advance_time(TimeDelta::days(1)).await;
    }

    let query = sqlx::query_as("SELECT consent_version, consented_at FROM profiles");
    let consent: (String, DateTime<Utc>) = query.fetch_one(&pool).await.unwrap();
    assert_eq!(consent, ("1".to_owned(), first_time));
}

#[sqlx::test]
async fn consent_can_be_withdrawn(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = update_profile(&patient, json!({ "health_data_consent": false })).await;

    response.assert_json_contains(&json!({ "health_data_consent": false }));
}
