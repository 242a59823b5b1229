use axum::http::StatusCode;
use axum_test::TestResponse;
use salbei_dev::services::ADVISOR_EMAIL;
use salbei_server::infrastructure::mail::SmtpTimeouts;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ProblemAssertions, TestApp, TestUser, merge_json,
    smtp::{FakeSmtpServer, SmtpBehavior},
};

const MESSAGE: &str = "Ich suche einen Tarif für Osteopathie.\nAm liebsten ab März.";

async fn post_request(patient: &TestUser, overrides: Value) -> TestResponse {
    let defaults = json!({ "id": Uuid::new_v4(), "message": MESSAGE });
    patient.post("/advisor-requests").json(&merge_json(defaults, overrides)).await
}

#[sqlx::test]
async fn advisor_receives_the_message_and_contact_details(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;

    post_request(&patient, json!({ "phone": "+49 (40) 123-456" })).await;

    let mail = &app.get_mails(ADVISOR_EMAIL).await[0];
    for expected in [MESSAGE, "Lena Hoffmann", &patient.email, "+49 (40) 123-456"] {
        assert!(mail.body.contains(expected), "{expected:?} is missing from {:?}", mail.body);
    }
    assert_eq!(mail.reply_to, Some(patient.email));
}

#[sqlx::test]
async fn repeated_request_sends_one_mail(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let request: Value = post_request(&patient, json!({})).await.json();

    let response = post_request(&patient, json!({ "id": request["id"] })).await;

    assert_eq!(response.json::<Value>(), request);
    assert_eq!(app.get_mails(ADVISOR_EMAIL).await.len(), 1);
}

#[sqlx::test]
async fn account_deletion_drops_a_queued_mail(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let patient = app.create_patient().await;
    post_request(&patient, json!({})).await.assert_status(StatusCode::CREATED);

    patient.delete("/me").await;

    assert!(app.get_mails(ADVISOR_EMAIL).await.is_empty());
    assert!(sqlx::query("SELECT FROM outbox").fetch_all(&pool).await.unwrap().is_empty());
}

#[sqlx::test]
async fn account_deletion_stops_a_mail_before_its_body(pool: PgPool) {
    let smtp = FakeSmtpServer::start(SmtpBehavior::StallBeforeBody).await;
    let app = TestApp::with_services(pool, |services| {
        services.mailer = smtp.create_mailer(SmtpTimeouts::DEFAULT);
    });
    let patient = app.create_patient().await;
    post_request(&patient, json!({})).await;

    tokio::join!(app.run_jobs(), async {
        smtp.wait_until_stalled().await;
        patient.delete("/me").await;
        smtp.resume_session();
    });

    assert!(smtp.get_mails().is_empty());
}

#[sqlx::test]
async fn message_is_stored_encrypted(pool: PgPool) {
    let patient = TestApp::new(pool.clone()).create_patient().await;

    post_request(&patient, json!({})).await;

    let stored: Vec<u8> =
        sqlx::query_scalar("SELECT message FROM advisor_requests").fetch_one(&pool).await.unwrap();
    assert!(!String::from_utf8_lossy(&stored).contains("Osteopathie"));
}

#[sqlx::test]
async fn sixth_request_of_a_day_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    for _ in 0..5 {
        post_request(&patient, json!({})).await.assert_status(StatusCode::CREATED);
    }

    post_request(&patient, json!({})).await.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn blank_message_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = post_request(&patient, json!({ "message": " \n" })).await;

    response.assert_field_error("message", "required");
}

#[sqlx::test]
async fn phone_without_a_number_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;

    let response = post_request(&patient, json!({ "phone": "abends" })).await;

    response.assert_field_error("phone", "invalid_format");
}

#[sqlx::test]
async fn request_of_another_account_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool);
    let request: Value = post_request(&app.create_patient().await, json!({})).await.json();

    let response = post_request(&app.create_patient().await, json!({ "id": request["id"] })).await;

    response.assert_problem(404, "not_found");
}
