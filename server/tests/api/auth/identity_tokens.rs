use std::sync::Arc;

use axum_test::TestResponse;
use chrono::TimeDelta;
use clap::{Parser, error::ErrorKind};
use jsonwebtoken::{EncodingKey, Header};
use salbei_server::infrastructure::identity::{IdentityConfig, VendorIdentityGateway};
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::provider_server::{
    APPLE, GOOGLE, KEY_ID, KEYS_PATH, ProviderFixture, sign_with_published_key,
};
use crate::support::{ProblemAssertions, RSA_KEY, TestApp, TestKey};

async fn sign_in_with_key(fixture: &ProviderFixture, key: &TestKey, key_id: &str) -> TestResponse {
    let request =
        fixture.build_request(&GOOGLE, json!({}), |claims| key.sign_token(key_id, claims));
    fixture.post_request(&GOOGLE, &request).await
}

async fn start_with_cached_keys(pool: PgPool) -> ProviderFixture {
    let fixture = ProviderFixture::start(pool).await;
    fixture.sign_in(&GOOGLE, json!({})).await.assert_status_ok();
    fixture
}

#[sqlx::test]
async fn google_accepts_both_issuer_forms_and_every_client_id(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;

    for claims in [json!({ "iss": "accounts.google.com" }), json!({ "aud": "ios-client" })] {
        fixture.sign_in(&GOOGLE, claims).await.assert_status_ok();
    }
}

#[sqlx::test]
async fn wrong_claim_is_refused(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let now = fixture.app.state.clock.now().timestamp();

    for provider in [APPLE, GOOGLE] {
        for claims in [
            json!({ "iss": "https://issuer.example" }),
            json!({ "aud": "another.app" }),
            json!({ "nonce": "another nonce" }),
            json!({ "exp": now }),
        ] {
            fixture.sign_in(&provider, claims).await.assert_problem(401, "invalid_identity_token");
        }
    }
}

#[sqlx::test]
async fn missing_claim_is_refused(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;

    for claim in ["iss", "aud", "sub", "exp", "nonce"] {
        let response = fixture.sign_in(&APPLE, json!({ claim: null })).await;
        response.assert_problem(401, "invalid_identity_token");
    }
}

#[sqlx::test]
async fn signature_of_another_key_is_refused(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;

    let response = sign_in_with_key(&fixture, &TestKey::generate_rsa(), KEY_ID).await;

    response.assert_problem(401, "invalid_identity_token");
}

#[sqlx::test]
async fn symmetric_algorithm_is_refused(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let request = fixture.build_request(&GOOGLE, json!({}), |claims| {
        let header = Header { kid: Some(KEY_ID.to_owned()), ..Header::default() };
        jsonwebtoken::encode(&header, claims, &EncodingKey::from_secret(&[7; 32]).unwrap()).unwrap()
    });

    fixture.post_request(&GOOGLE, &request).await.assert_problem(401, "invalid_identity_token");
}

#[sqlx::test]
async fn replayed_request_is_refused(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let request = fixture.build_request(&GOOGLE, json!({}), sign_with_published_key);
    fixture.post_request(&GOOGLE, &request).await.assert_status_ok();

    fixture.post_request(&GOOGLE, &request).await.assert_problem(401, "invalid_identity_token");
}

#[sqlx::test]
async fn keys_are_cached_until_max_age(pool: PgPool) {
    let fixture = start_with_cached_keys(pool).await;

    for (minutes, expected_request_count) in [(59, 1), (1, 2)] {
        fixture.app.fakes.clock.advance_time(TimeDelta::minutes(minutes));
        fixture.sign_in(&GOOGLE, json!({})).await.assert_status_ok();
        assert_eq!(fixture.get_requests(KEYS_PATH).await.len(), expected_request_count);
    }
}

#[sqlx::test]
async fn rotated_key_is_fetched_before_max_age(pool: PgPool) {
    let fixture = start_with_cached_keys(pool).await;
    fixture.server.reset().await;
    fixture.publish_key("key-2").await;
    fixture.app.fakes.clock.advance_time(TimeDelta::seconds(10));

    sign_in_with_key(&fixture, &RSA_KEY, "key-2").await.assert_status_ok();
}

#[sqlx::test]
async fn unknown_key_ids_cause_one_request_per_interval(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;

    for key_id in ["a", "b", "c"] {
        let response = sign_in_with_key(&fixture, &RSA_KEY, key_id).await;
        response.assert_problem(401, "invalid_identity_token");
    }

    assert_eq!(fixture.get_requests(KEYS_PATH).await.len(), 1);
}

#[sqlx::test]
async fn key_server_outage_is_not_blamed_on_the_token(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    fixture.server.reset().await;
    fixture.mount_response(KEYS_PATH, ResponseTemplate::new(503)).await;

    for _ in 0..2 {
        fixture.sign_in(&APPLE, json!({})).await.assert_problem(503, "service_unavailable");
    }
}

#[sqlx::test]
async fn unconfigured_provider_is_unavailable(pool: PgPool) {
    let app = TestApp::with_services(pool, |services| {
        let config = IdentityConfig::parse_from(["test"]);
        let gateway = VendorIdentityGateway::new(config, services.clock.clone()).unwrap();
        services.identity_gateway = Arc::new(gateway);
    });
    let request = json!({ "identity_token": "token", "nonce": "nonce", "role": "patient" });

    app.server.post("/auth/google").json(&request).await.assert_problem(503, "service_unavailable");
}

#[test]
fn half_set_configuration_is_an_error() {
    for argument in ["--apple-team-id=TEAM123456", "--google-keys-url=http://127.0.0.1/keys"] {
        let error = IdentityConfig::try_parse_from(["test", argument]).err();
        assert_eq!(error.map(|error| error.kind()), Some(ErrorKind::MissingRequiredArgument));
    }
}
