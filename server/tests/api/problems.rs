use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ProblemAssertions, TestApp};

#[sqlx::test]
async fn unknown_path_is_a_problem(pool: PgPool) {
    TestApp::new(pool).server.get("/missing").await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn malformed_json_is_a_problem(pool: PgPool) {
    let request =
        TestApp::new(pool).server.post("/auth/email").text("{").content_type("application/json");

    request.await.assert_problem(400, "malformed_request");
}

#[sqlx::test]
async fn missing_json_field_is_named(pool: PgPool) {
    let request =
        TestApp::new(pool).server.post("/auth/email").json(&json!({ "email": "a@example.org" }));

    request.await.assert_field_error("password", "required");
}

#[sqlx::test]
async fn oversized_json_is_refused(pool: PgPool) {
    let request =
        TestApp::new(pool).server.post("/auth/email").json(&json!({ "email": "a".repeat(70_000) }));

    request.await.assert_problem(413, "request_too_large");
}

#[sqlx::test]
async fn expired_session_is_unauthenticated(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;

    app.fakes.clock.advance_time(TimeDelta::days(180));

    patient.get("/me").await.assert_problem(401, "unauthenticated");
}
