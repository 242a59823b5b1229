use axum::http::StatusCode;
use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::EMAIL;
use crate::support::{PASSWORD, ProblemAssertions, TestApp, TestUser};

const NEW_PASSWORD: &str = "a new password";

async fn create_account(pool: PgPool) -> (TestApp, TestUser) {
    let app = TestApp::new(pool);
    let user = app.sign_up(EMAIL, "patient").await;
    (app, user)
}

/// Sends the requests simultaneously and returns their statuses.
async fn send_wrong_passwords(app: &TestApp, email: &str, count: usize) -> Vec<StatusCode> {
    let responses = join_all((0..count).map(|_| app.sign_in_with_password(email, "wrong"))).await;
    let mut statuses: Vec<_> = responses.iter().map(|response| response.status_code()).collect();
    statuses.sort();
    statuses
}

async fn sign_in_by_mail(app: &TestApp, password: Option<&str>) -> TestUser {
    let mail = app.request_sign_in_mail(EMAIL, "patient").await;
    app.read_user(&app.sign_in_with_code(&mail, json!({ "password": password })).await)
}

#[sqlx::test]
async fn password_signs_in_to_the_same_account(pool: PgPool) {
    let (app, user) = create_account(pool).await;

    let response = app.sign_in_with_password(" LENA@gmail.com ", PASSWORD).await;

    assert_eq!(app.read_user(&response).id, user.id);
}

#[sqlx::test]
async fn refusal_does_not_show_whether_the_account_exists(pool: PgPool) {
    let (app, _) = create_account(pool).await;
    let user_without_password = app.create_patient().await;

    for email in [EMAIL, &user_without_password.email, "nobody@example.org"] {
        app.sign_in_with_password(email, "wrong").await.assert_problem(401, "invalid_credentials");
    }
}

#[sqlx::test]
async fn simultaneous_guesses_stop_at_five_with_and_without_an_account(pool: PgPool) {
    let (app, _) = create_account(pool).await;

    for email in [EMAIL, "nobody@example.org"] {
        assert_eq!(send_wrong_passwords(&app, email, 4).await, [401; 4]);

        let guesses = send_wrong_passwords(&app, email, 3);

        assert_eq!(app.force_race("rate_limit_events", guesses).await, [401, 429, 429]);
    }
}

#[sqlx::test]
async fn five_failures_block_the_correct_password_on_every_instance(pool: PgPool) {
    let (app, _) = create_account(pool).await;
    send_wrong_passwords(&app, "Lena@Gmail.com", 5).await;

    let response = app.start_instance(|_| {}).sign_in_with_password(EMAIL, PASSWORD).await;

    response.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn block_ends_after_ten_minutes(pool: PgPool) {
    let (app, _) = create_account(pool).await;
    send_wrong_passwords(&app, EMAIL, 5).await;

    app.fakes.clock.advance_time(TimeDelta::minutes(10));

    app.sign_in_with_password(EMAIL, PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn password_failures_do_not_block_codes(pool: PgPool) {
    let (app, user) = create_account(pool).await;

    send_wrong_passwords(&app, EMAIL, 5).await;

    assert_eq!(sign_in_by_mail(&app, None).await.id, user.id);
}

#[sqlx::test]
async fn reset_replaces_the_password(pool: PgPool) {
    let (app, _) = create_account(pool).await;

    sign_in_by_mail(&app, Some(NEW_PASSWORD)).await;

    app.sign_in_with_password(EMAIL, PASSWORD).await.assert_problem(401, "invalid_credentials");
    app.sign_in_with_password(EMAIL, NEW_PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn reset_ends_earlier_sessions(pool: PgPool) {
    let (app, earlier_session) = create_account(pool).await;

    let new_session = sign_in_by_mail(&app, Some(NEW_PASSWORD)).await;

    earlier_session.get("/me").await.assert_problem(401, "unauthenticated");
    new_session.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn code_without_a_password_keeps_the_password(pool: PgPool) {
    let (app, _) = create_account(pool).await;

    sign_in_by_mail(&app, None).await;

    app.sign_in_with_password(EMAIL, PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn sign_out_ends_only_its_own_session(pool: PgPool) {
    let (app, first_session) = create_account(pool).await;
    let second_session = sign_in_by_mail(&app, None).await;

    second_session.post("/auth/sign-out").await.assert_status(StatusCode::NO_CONTENT);

    second_session.get("/me").await.assert_problem(401, "unauthenticated");
    first_session.get("/me").await.assert_status_ok();
}
