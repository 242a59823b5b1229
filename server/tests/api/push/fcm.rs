use std::collections::HashMap;

use serde_json::{Value, json};
use sqlx::PgPool;
use url::form_urlencoded;
use wiremock::{Mock, MockServer, ResponseTemplate, matchers::path};

use super::{INVOICE_ID, VendorFixture};
use crate::support::{DEVICE_TOKEN, RSA_KEY};

async fn create_fixture(pool: PgPool) -> VendorFixture {
    let vendor = MockServer::start().await;
    let token_response =
        ResponseTemplate::new(200).set_body_json(json!({ "access_token": "ya29" }));
    Mock::given(path("/token")).respond_with(token_response).mount(&vendor).await;
    let service_account = json!({
        "project_id": "salbei",
        "client_email": "push@salbei.example",
        "private_key": RSA_KEY.pem,
        "token_uri": format!("{}/token", vendor.uri()),
    });
    let options =
        [format!("--fcm-service-account={service_account}"), format!("--fcm-url={}", vendor.uri())];
    let send_path = "/v1/projects/salbei/messages:send".to_owned();
    VendorFixture::new(pool, vendor, "android", &options, send_path).await
}

fn build_error_response(status: u16, error_code: &str) -> ResponseTemplate {
    ResponseTemplate::new(status)
        .set_body_json(json!({ "error": { "details": [{ "errorCode": error_code }] } }))
}

#[sqlx::test]
async fn request_has_the_access_token_and_the_documented_payload(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_push().await;

    let request = &fixture.get_requests().await[0];
    assert_eq!(request.headers["authorization"], "Bearer ya29");
    let expected = json!({ "message": {
        "token": DEVICE_TOKEN,
        "notification": { "title": "Salbei", "body": "Es gibt Neues zu deiner Rechnung." },
        "data": { "body": json!({ "type": "invoice_updated", "invoice_id": INVOICE_ID }).to_string() },
    }});
    assert_eq!(request.body_json::<Value>().unwrap(), expected);
}

#[sqlx::test]
async fn access_token_is_requested_with_a_signed_assertion(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_push().await;

    let token_request = &fixture.vendor.received_requests().await.unwrap()[0];
    let form: HashMap<_, _> = form_urlencoded::parse(&token_request.body).collect();
    let claims = RSA_KEY.verify_token(&form["assertion"]).claims;
    assert_eq!(claims["iss"], "push@salbei.example");
    assert_eq!(claims["scope"], "https://www.googleapis.com/auth/firebase.messaging");
}

#[sqlx::test]
async fn unregistered_device_token_is_dropped(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_failing_push(build_error_response(404, "UNREGISTERED")).await;

    assert!(!fixture.has_device_token().await);
}

#[sqlx::test]
async fn invalid_argument_keeps_the_device_token(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_failing_push(build_error_response(400, "INVALID_ARGUMENT")).await;

    assert!(fixture.has_device_token().await);
}

#[sqlx::test]
async fn unavailable_service_is_retried(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    fixture.send_failing_push(build_error_response(503, "UNAVAILABLE")).await;

    assert_eq!(fixture.get_requests().await.len(), 2);
}
