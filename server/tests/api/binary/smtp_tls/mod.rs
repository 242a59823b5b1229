mod relay;

use axum_test::TestResponse;
use relay::{FakeTlsRelay, TlsMode};
use sqlx::PgPool;

use super::{create_app, process::ServerProcess, serve::Fixture};
use crate::support::{
    ProblemAssertions,
    smtp::{FakeSmtpServer, SmtpBehavior},
};

const HOST: &str = "127.0.0.1";
const ENCODED_CREDENTIALS: &str = "post%40salbei.example:p%3A%C3%A4%2Fss";

async fn submit_through_relay(
    pool: PgPool,
    mode: TlsMode,
    certified_host: &str,
    credentials: &str,
) -> TestResponse {
    let app = create_app(pool);
    let smtp = FakeSmtpServer::start(SmtpBehavior::Accept).await;
    let relay = FakeTlsRelay::start(&smtp, mode, certified_host).await;
    let smtp_url = match mode {
        TlsMode::Implicit => format!("smtps://{credentials}@{HOST}:{}", relay.port),
        TlsMode::StartTls => format!("smtp://{credentials}@{HOST}:{}?tls=required", relay.port),
    };
    let process = ServerProcess::start(&app, &smtp_url, |command| {
        command.env("SSL_CERT_FILE", relay.certificate_file.path());
    });
    Fixture::with_process(&app, process, smtp).await.submit_invoice().await
}

#[sqlx::test]
async fn claim_is_accepted_over_implicit_tls(pool: PgPool) {
    submit_through_relay(pool, TlsMode::Implicit, HOST, ENCODED_CREDENTIALS)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn claim_is_accepted_over_starttls(pool: PgPool) {
    submit_through_relay(pool, TlsMode::StartTls, HOST, ENCODED_CREDENTIALS)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn certificate_of_another_host_is_a_refusal(pool: PgPool) {
    let response =
        submit_through_relay(pool, TlsMode::StartTls, "other.example", ENCODED_CREDENTIALS).await;

    response.assert_problem(502, "mail_refused");
}

#[sqlx::test]
async fn wrong_password_is_a_refusal(pool: PgPool) {
    let response = submit_through_relay(pool, TlsMode::Implicit, HOST, "post:wrong").await;

    response.assert_problem(502, "mail_refused");
}

#[sqlx::test]
async fn relay_without_starttls_receives_nothing(pool: PgPool) {
    let app = create_app(pool);
    let smtp = FakeSmtpServer::start(SmtpBehavior::Accept).await;
    let process = ServerProcess::start(&app, &format!("{}?tls=required", smtp.url), |_| {});
    let fixture = Fixture::with_process(&app, process, smtp.clone()).await;

    fixture.submit_invoice().await.assert_problem(502, "mail_refused");

    assert!(smtp.get_mails().is_empty());
}
