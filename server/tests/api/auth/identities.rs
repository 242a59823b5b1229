use serde_json::json;
use sqlx::PgPool;

use super::{
    EMAIL,
    provider_server::{APPLE, GOOGLE, ProviderFixture},
};
use crate::support::{ProblemAssertions, TestApp};

#[sqlx::test]
async fn first_sign_in_creates_an_account_with_role_and_name(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;

    let response = fixture.sign_in(&APPLE, json!({})).await;

    let expected = json!({ "email": EMAIL, "role": "midwife", "name": "Lena Hoffmann" });
    response.assert_json_contains(&json!({ "profile": expected }));
}

#[sqlx::test]
async fn identity_is_found_by_subject_whatever_its_address(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let user = fixture.app.read_user(&fixture.sign_in(&APPLE, json!({})).await);

    for email in [json!("new@example.org"), json!(null)] {
        let response = fixture.sign_in(&APPLE, json!({ "email": email })).await;
        assert_eq!(fixture.app.read_user(&response).id, user.id);
    }
}

#[sqlx::test]
async fn same_subject_at_another_provider_is_another_identity(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let apple_user = fixture.app.read_user(&fixture.sign_in(&APPLE, json!({})).await);

    let response = fixture.sign_in(&GOOGLE, json!({ "email": "other@gmail.com" })).await;

    assert_ne!(fixture.app.read_user(&response).id, apple_user.id);
}

#[sqlx::test]
async fn gmail_address_joins_its_account(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let patient = fixture.app.sign_up(EMAIL, "patient").await;

    let response = fixture.sign_in(&GOOGLE, json!({ "email": "Lena@Gmail.com" })).await;

    assert_eq!(fixture.app.read_user(&response).id, patient.id);
}

#[sqlx::test]
async fn workspace_address_joins_its_account(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let patient = fixture.app.create_patient().await;

    let response =
        fixture.sign_in(&GOOGLE, json!({ "email": patient.email, "hd": "example.org" })).await;

    assert_eq!(fixture.app.read_user(&response).id, patient.id);
}

#[sqlx::test]
async fn address_that_google_does_not_host_is_refused_with_and_without_an_account(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let patient = fixture.app.create_patient().await;

    for email in [patient.email.as_str(), "nobody@notgmail.com"] {
        let response = fixture.sign_in(&GOOGLE, json!({ "email": email })).await;
        response.assert_problem(409, "email_sign_in_required");
    }
}

#[sqlx::test]
async fn unverified_address_is_refused(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;

    for provider in [APPLE, GOOGLE] {
        for value in [json!(false), json!("false"), json!(null)] {
            let response = fixture.sign_in(&provider, json!({ "email_verified": value })).await;
            response.assert_problem(409, "email_sign_in_required");
        }
    }
}

#[sqlx::test]
async fn email_verified_may_be_a_string(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;

    fixture.sign_in(&APPLE, json!({ "email_verified": "true" })).await.assert_status_ok();
}

#[sqlx::test]
async fn joining_an_account_keeps_its_profile(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let original = patient.get_json("/me").await;

    let apple_user = app.sign_in_with_fake_apple(&patient.email).await;

    assert_eq!(apple_user.get_json("/me").await, original);
}
