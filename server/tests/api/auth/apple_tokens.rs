use std::collections::HashMap;

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::provider_server::{APPLE, ProviderFixture, sign_with_published_key};
use crate::support::{P256_KEY, ProblemAssertions, TestUser};

const TOKEN_PATH: &str = "/auth/token";
const REVOKE_PATH: &str = "/auth/revoke";

fn build_token_response() -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({
        "access_token": "access-1",
        "token_type": "Bearer",
        "expires_in": 3600,
        "refresh_token": "refresh-1",
    }))
}

fn build_error_response(error: &str) -> ResponseTemplate {
    ResponseTemplate::new(400).set_body_json(json!({ "error": error }))
}

/// Leaves the exchange of the authorization code in the outbox.
async fn sign_in(pool: PgPool, token_response: ResponseTemplate) -> (ProviderFixture, TestUser) {
    let fixture = ProviderFixture::start(pool).await;
    fixture.mount_response(TOKEN_PATH, token_response).await;
    let user = fixture.app.read_user(&fixture.sign_in(&APPLE, json!({})).await);
    (fixture, user)
}

async fn delete_account(fixture: &ProviderFixture, user: &TestUser, response: ResponseTemplate) {
    fixture.mount_response(REVOKE_PATH, response).await;
    user.delete("/me").await.assert_status_success();
}

/// Runs the outbox up to its first retry, then returns the forms that were posted to `path`.
async fn collect_forms(fixture: &ProviderFixture, path: &str) -> Vec<HashMap<String, String>> {
    fixture.app.run_jobs().await;
    fixture.app.advance_time(TimeDelta::minutes(1)).await;
    let requests = fixture.get_requests(path).await;
    let parse_form = |body| url::form_urlencoded::parse(body).into_owned().collect();
    requests.iter().map(|request| parse_form(&request.body)).collect()
}

#[sqlx::test]
async fn authorization_code_is_required(pool: PgPool) {
    let fixture = ProviderFixture::start(pool).await;
    let mut request = fixture.build_request(&APPLE, json!({}), sign_with_published_key);
    request["authorization_code"] = json!(null);

    let response = fixture.post_request(&APPLE, &request).await;

    response.assert_field_error("authorization_code", "required");
}

#[sqlx::test]
async fn authorization_code_is_exchanged_once(pool: PgPool) {
    let (fixture, _) = sign_in(pool, build_token_response()).await;

    let forms = collect_forms(&fixture, TOKEN_PATH).await;

    assert_eq!(forms.len(), 1);
    let fields = ["client_id", "grant_type", "code"].map(|name| &forms[0][name]);
    assert_eq!(fields, ["de.salbei.app", "authorization_code", "code-1"]);
}

#[sqlx::test]
async fn client_secret_is_signed_with_the_team_key(pool: PgPool) {
    let (fixture, _) = sign_in(pool, build_token_response()).await;
    let now = fixture.app.state.clock.now().timestamp();

    let forms = collect_forms(&fixture, TOKEN_PATH).await;

    let secret = P256_KEY.verify_token(&forms[0]["client_secret"]);
    assert_eq!(secret.header.kid.as_deref(), Some("KEY1234567"));
    let expected = json!({
        "iss": "TEAM123456",
        "sub": "de.salbei.app",
        "aud": "https://appleid.apple.com",
        "iat": now,
        "exp": now + 300,
    });
    assert_eq!(secret.claims, expected);
}

#[sqlx::test]
async fn invalid_grant_is_not_retried(pool: PgPool) {
    let (fixture, _) = sign_in(pool, build_error_response("invalid_grant")).await;

    assert_eq!(collect_forms(&fixture, TOKEN_PATH).await.len(), 1);
}

#[sqlx::test]
async fn exchange_is_retried_after_an_outage(pool: PgPool) {
    let (fixture, _) = sign_in(pool, ResponseTemplate::new(503)).await;

    assert_eq!(collect_forms(&fixture, TOKEN_PATH).await.len(), 2);
}

#[sqlx::test]
async fn refresh_token_is_stored_encrypted(pool: PgPool) {
    let (fixture, _) = sign_in(pool.clone(), build_token_response()).await;

    fixture.app.run_jobs().await;

    let stored: Vec<u8> =
        sqlx::query_scalar("SELECT refresh_token FROM identities").fetch_one(&pool).await.unwrap();
    assert_eq!(fixture.app.state.cipher.decrypt_text(&stored).unwrap(), "refresh-1");
}

#[sqlx::test]
async fn deletion_revokes_the_refresh_token(pool: PgPool) {
    let (fixture, user) = sign_in(pool, build_token_response()).await;
    fixture.app.run_jobs().await;

    delete_account(&fixture, &user, ResponseTemplate::new(200)).await;

    let forms = collect_forms(&fixture, REVOKE_PATH).await;
    assert_eq!(forms.len(), 1);
    assert_eq!([&forms[0]["token"], &forms[0]["token_type_hint"]], ["refresh-1", "refresh_token"]);
}

#[sqlx::test]
async fn deletion_before_the_exchange_still_revokes(pool: PgPool) {
    let (fixture, user) = sign_in(pool, build_token_response()).await;

    delete_account(&fixture, &user, ResponseTemplate::new(200)).await;

    assert_eq!(collect_forms(&fixture, REVOKE_PATH).await[0]["token"], "refresh-1");
}

#[sqlx::test]
async fn revocation_is_retried_after_invalid_client(pool: PgPool) {
    let (fixture, user) = sign_in(pool, build_token_response()).await;

    delete_account(&fixture, &user, build_error_response("invalid_client")).await;

    assert_eq!(collect_forms(&fixture, REVOKE_PATH).await.len(), 2);
}
