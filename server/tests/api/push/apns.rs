use chrono::TimeDelta;
use clap::Parser;
use salbei_server::infrastructure::push::PushConfig;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::{MockServer, ResponseTemplate};

use super::{INVOICE_ID, VendorFixture};
use crate::support::{DEVICE_TOKEN, P256_KEY};

async fn create_fixture(pool: PgPool) -> VendorFixture {
    let vendor = MockServer::start().await;
    let options = [
        "--apns-team-id=TEAM".to_owned(),
        "--apns-key-id=KEY".to_owned(),
        format!("--apns-private-key={}", P256_KEY.pem),
        format!("--apns-url={}", vendor.uri()),
    ];
    VendorFixture::new(pool, vendor, "ios", &options, format!("/3/device/{DEVICE_TOKEN}")).await
}

async fn get_bearer_tokens(fixture: &VendorFixture) -> Vec<String> {
    let requests = fixture.get_requests().await;
    requests
        .iter()
        .map(|request| request.headers["authorization"].to_str().unwrap().replace("Bearer ", ""))
        .collect()
}

#[test]
fn incomplete_configuration_is_refused() {
    let error = PushConfig::try_parse_from(["test", "--apns-team-id=TEAM"]).err().unwrap();

    assert!(error.to_string().contains("APNS_PRIVATE_KEY"), "{error}");
}

#[sqlx::test]
async fn request_has_the_documented_headers_and_payload(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_push().await;

    let request = &fixture.get_requests().await[0];
    assert_eq!(request.headers["apns-topic"], "de.salbei.app");
    assert_eq!(request.headers["apns-push-type"], "alert");
    let alert = json!({ "title": "Salbei", "body": "Es gibt Neues zu deiner Rechnung." });
    let expected = json!({
        "aps": { "alert": alert, "sound": "default" },
        "body": { "type": "invoice_updated", "invoice_id": INVOICE_ID },
    });
    assert_eq!(request.body_json::<Value>().unwrap(), expected);
}

#[sqlx::test]
async fn bearer_token_is_signed_for_the_team(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_push().await;

    let token = P256_KEY.verify_token(&get_bearer_tokens(&fixture).await[0]);
    assert_eq!(token.header.kid.unwrap(), "KEY");
    assert_eq!(
        token.claims,
        json!({ "iss": "TEAM", "iat": fixture.app.state.clock.now().timestamp() })
    );
}

#[sqlx::test]
async fn bearer_token_is_renewed_between_20_and_60_minutes(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    for minutes in [0, 20, 39] {
        fixture.app.advance_time(TimeDelta::minutes(minutes)).await;
        fixture.send_push().await;
    }

    let tokens = get_bearer_tokens(&fixture).await;
    assert_eq!(tokens[0], tokens[1]);
    assert_ne!(tokens[0], tokens[2]);
}

#[sqlx::test]
async fn status_410_drops_the_device_token(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_failing_push(ResponseTemplate::new(410)).await;

    assert!(!fixture.has_device_token().await);
}

#[sqlx::test]
async fn status_400_is_not_retried(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_failing_push(ResponseTemplate::new(400)).await;

    assert_eq!(fixture.get_requests().await.len(), 1);
}

#[sqlx::test]
async fn status_429_is_retried(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_failing_push(ResponseTemplate::new(429)).await;

    assert_eq!(fixture.get_requests().await.len(), 2);
}
