use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::EMAIL;
use crate::support::{ProblemAssertions, SignInMail, TestApp};

pub async fn start_sign_up(pool: PgPool) -> (TestApp, SignInMail) {
    let app = TestApp::new(pool);
    let mail = app.request_sign_in_mail(EMAIL, "patient").await;
    (app, mail)
}

pub async fn send_wrong_codes(app: &TestApp, mail: &SignInMail, count: usize) {
    for _ in 0..count {
        let response = app.sign_in_with_code(mail, json!({ "code": "wrong" })).await;
        response.assert_problem(401, "invalid_code");
    }
}

async fn count_rows(app: &TestApp, query: &'static str) -> i64 {
    sqlx::query_scalar(query).fetch_one(&app.state.pool).await.unwrap()
}

#[sqlx::test]
async fn code_creates_an_account_with_the_chosen_role(pool: PgPool) {
    let midwife = TestApp::new(pool).sign_up(EMAIL, "midwife").await;

    let expected = json!({ "email": EMAIL, "role": "midwife", "onboarding_complete": false });
    midwife.get("/me").await.assert_json_contains(&expected);
}

#[sqlx::test]
async fn no_account_exists_before_the_code_is_confirmed(pool: PgPool) {
    let (app, _) = start_sign_up(pool).await;

    assert_eq!(count_rows(&app, "SELECT count(*) FROM profiles").await, 0);
}

#[sqlx::test]
async fn returning_user_keeps_account_and_role(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;

    let user = app.sign_up(&patient.email, "midwife").await;

    user.get("/me").await.assert_json_contains(&json!({ "id": patient.id, "role": "patient" }));
}

#[sqlx::test]
async fn case_and_whitespace_are_ignored(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;
    let code = format!(" {}\u{A0}{}\n", &mail.code[..3], &mail.code[3..]);

    let response = app.post_verification(json!({ "email": " Lena@GMAIL.com", "code": code })).await;

    assert_eq!(app.read_user(&response).email, EMAIL);
}

#[sqlx::test]
async fn malformed_address_is_a_field_error(pool: PgPool) {
    let response = TestApp::new(pool).post_sign_in_mail("lena@", json!({})).await;

    response.assert_field_error("email", "invalid_email");
}

#[sqlx::test]
async fn missing_code_is_a_field_error(pool: PgPool) {
    let response = TestApp::new(pool).post_verification(json!({ "email": EMAIL })).await;

    response.assert_field_error("code", "required");
}

#[sqlx::test]
async fn mail_is_in_the_requested_language(pool: PgPool) {
    let app = TestApp::new(pool);

    app.post_sign_in_mail(EMAIL, json!({ "language": "en" })).await;

    assert_eq!(app.get_mails(EMAIL).await[0].subject, "Your Salbei code");
}

#[sqlx::test]
async fn code_works_once_under_simultaneous_requests(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;
    app.open_all_connections().await;

    let responses = join_all((0..4).map(|_| app.sign_in_with_code(&mail, json!({})))).await;

    assert_eq!(responses.iter().filter(|response| response.status_code() == 200).count(), 1);
}

#[sqlx::test]
async fn code_works_just_before_ten_minutes(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    app.advance_time(TimeDelta::seconds(599)).await;

    app.sign_in_with_code(&mail, json!({})).await.assert_status_ok();
}

#[sqlx::test]
async fn code_expires_after_ten_minutes(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    app.fakes.clock.advance_time(TimeDelta::minutes(10));

    app.sign_in_with_code(&mail, json!({})).await.assert_problem(401, "invalid_code");
}

#[sqlx::test]
async fn expired_code_is_deleted(pool: PgPool) {
    let (app, _) = start_sign_up(pool).await;

    app.advance_time(TimeDelta::minutes(10)).await;

    assert_eq!(count_rows(&app, "SELECT count(*) FROM sign_in_codes").await, 0);
}

#[sqlx::test]
async fn newer_code_does_not_cancel_a_delayed_one(pool: PgPool) {
    let (app, delayed_mail) = start_sign_up(pool).await;

    app.request_sign_in_mail(EMAIL, "patient").await;

    app.sign_in_with_code(&delayed_mail, json!({})).await.assert_status_ok();
}

#[sqlx::test]
async fn code_is_refused_for_another_address(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    let response = app.sign_in_with_code(&mail, json!({ "email": "other@example.org" })).await;

    response.assert_problem(401, "invalid_code");
}

#[sqlx::test]
async fn five_failures_block_the_correct_code(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    send_wrong_codes(&app, &mail, 5).await;

    app.sign_in_with_code(&mail, json!({})).await.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn sixth_mail_is_refused_with_and_without_an_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;

    for email in [patient.email.as_str(), EMAIL] {
        let mut statuses = Vec::new();
        for _ in 0..6 {
            statuses.push(app.post_sign_in_mail(email, json!({})).await.status_code());
        }
        assert_eq!(statuses, [202, 202, 202, 202, 202, 429]);
        assert_eq!(app.get_mails(email).await.len(), 5);
    }
}

#[sqlx::test]
async fn short_password_does_not_consume_the_code(pool: PgPool) {
    let (app, mail) = start_sign_up(pool).await;

    let response = app.sign_in_with_code(&mail, json!({ "password": "1234567" })).await;

    response.assert_field_error("password", "password_too_short");
    app.sign_in_with_code(&mail, json!({ "password": "12345678" })).await.assert_status_ok();
}
