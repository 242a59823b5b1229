use std::{process::Stdio, sync::Arc};

use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use tokio::{
    io::{AsyncBufReadExt, BufReader, Lines},
    process::{Child, ChildStdout, Command},
};

use super::build_serve_command;
use crate::support::{
    CLAIMS_EMAIL, IBAN, INVOICE_PDF, TestApp, TestUser, format_invoice_path,
    smtp::{FakeSmtpServer, SmtpBehavior},
};

/// The running binary, and an invoice in its database and storage that is ready to be submitted.
struct Fixture {
    process: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
    submit_url: String,
    smtp: Arc<FakeSmtpServer>,
    patient: TestUser,
    invoice: Value,
}

impl Fixture {
    async fn new(app: &TestApp, behavior: SmtpBehavior) -> Self {
        // The binary reads the system clock, by which the session must be valid.
        app.fakes.clock.pin_time(chrono::Utc::now());
        let patient = app.create_insured_patient().await;
        let invoice = patient
            .create_invoice_with_file(json!({ "service_date": "2026-02-04" }), INVOICE_PDF)
            .await;
        let smtp = FakeSmtpServer::start(behavior).await;
        let database_url = app.state.pool.connect_options().to_url_lossy();
        let mut command =
            build_serve_command(database_url.as_str(), app.storage_directory.path(), &smtp.url);
        let mut process = command.stdout(Stdio::piped()).spawn().unwrap();
        let mut log_lines = BufReader::new(process.stdout.take().unwrap()).lines();
        let entry = read_log_until(&mut log_lines, "listening").await.pop().unwrap();
        let address = entry["fields"]["address"].as_str().unwrap();
        let submit_url = format!("http://{address}{}/submit", format_invoice_path(&invoice));
        Self { process, log_lines, submit_url, smtp, patient, invoice }
    }

    fn build_submit_request(&self) -> reqwest::RequestBuilder {
        let client = reqwest::Client::builder().no_proxy().build().unwrap();
        client.post(&self.submit_url).bearer_auth(&self.patient.token).json(&json!({}))
    }
}

/// Returns the log entries up to and including the first one with `message`.
async fn read_log_until(lines: &mut Lines<BufReader<ChildStdout>>, message: &str) -> Vec<Value> {
    let mut entries: Vec<Value> = Vec::new();
    while entries.last().is_none_or(|entry| entry["fields"]["message"] != message) {
        entries.push(serde_json::from_str(&lines.next_line().await.unwrap().unwrap()).unwrap());
    }
    entries
}

#[sqlx::test]
async fn delivers_a_claim_over_smtp(pool: PgPool) {
    let app = TestApp::new(pool);
    let fixture = Fixture::new(&app, SmtpBehavior::Accept).await;

    let response = fixture.build_submit_request().send().await.unwrap();

    assert_eq!(response.status(), 200);
    assert_eq!(fixture.smtp.get_mails()[0].attachments, [INVOICE_PDF]);
}

#[sqlx::test]
async fn log_entries_carry_the_request_id(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut fixture = Fixture::new(&app, SmtpBehavior::Accept).await;

    let response = fixture.build_submit_request().send().await.unwrap();

    let entry = read_log_until(&mut fixture.log_lines, "submission ended").await.pop().unwrap();
    assert_eq!(entry["span"]["request_id"], response.headers()["x-request-id"].to_str().unwrap());
}

#[sqlx::test]
async fn log_of_a_failed_submission_holds_no_personal_data(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut fixture = Fixture::new(&app, SmtpBehavior::RefuseBody).await;

    fixture.build_submit_request().send().await.unwrap();

    let log = json!(read_log_until(&mut fixture.log_lines, "finished processing request").await)
        .to_string();
    let TestUser { email, token, .. } = &fixture.patient;
    for value in [IBAN, "AZ-4471", "Lindner", "Hoffmann", "%PDF", CLAIMS_EMAIL, email, token] {
        assert!(!log.contains(value), "{value} is in {log}");
    }
}

#[sqlx::test]
async fn shutdown_waits_for_a_send_whose_client_has_gone(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut fixture = Fixture::new(&app, SmtpBehavior::StallAfterBody).await;
    let request = tokio::spawn(fixture.build_submit_request().send());
    fixture.smtp.wait_until_stalled().await;
    request.abort();

    let kill_command = format!("kill -TERM {}", fixture.process.id().unwrap());
    Command::new("sh").args(["-c", &kill_command]).status().await.unwrap();
    read_log_until(&mut fixture.log_lines, "shutting down").await;
    fixture.smtp.resume_session();

    assert!(fixture.process.wait().await.unwrap().success());
    assert_eq!(fixture.patient.get_invoice(&fixture.invoice).await["status"], "submitted");
}
