use std::sync::Arc;

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{create_app, process::ServerProcess};
use crate::support::{
    INVOICE_PDF, TestApp, TestUser,
    smtp::{FakeSmtpServer, SmtpBehavior},
};

/// The running binary, and an invoice in its database and storage that is ready to be submitted.
pub struct Fixture {
    smtp: Arc<FakeSmtpServer>,
    process: ServerProcess,
    patient: TestUser,
    invoice: Value,
}

impl Fixture {
    async fn new(app: &TestApp, behavior: SmtpBehavior) -> Self {
        let smtp = FakeSmtpServer::start(behavior).await;
        Self::with_process(app, ServerProcess::start(app, &smtp.url, |_| {}), smtp).await
    }

    pub async fn with_process(
        app: &TestApp,
        process: ServerProcess,
        smtp: Arc<FakeSmtpServer>,
    ) -> Self {
        let patient = app.create_insured_patient().await;
        let invoice = patient
            .create_invoice_with_file(json!({ "service_date": "2026-02-04" }), INVOICE_PDF)
            .await;
        Self { smtp, process, patient, invoice }
    }

    pub async fn submit_invoice(&self) -> TestResponse {
        self.process.connect_user(&self.patient).await.submit_invoice(&self.invoice).await
    }
}

#[sqlx::test]
async fn delivers_a_claim_over_smtp(pool: PgPool) {
    let app = create_app(pool);
    let fixture = Fixture::new(&app, SmtpBehavior::Accept).await;

    fixture.submit_invoice().await.assert_status_ok();

    assert_eq!(fixture.smtp.get_mails()[0].attachments, [INVOICE_PDF]);
}

#[sqlx::test]
async fn log_entries_carry_the_request_id(pool: PgPool) {
    let app = create_app(pool);
    let fixture = Fixture::new(&app, SmtpBehavior::Accept).await;

    let response = fixture.submit_invoice().await;

    let entry = fixture.process.wait_for_log_entry("submission ended").await;
    assert_eq!(entry["span"]["request_id"], response.header("x-request-id").to_str().unwrap());
}

#[sqlx::test]
async fn shutdown_waits_for_a_send_whose_client_has_gone(pool: PgPool) {
    let app = create_app(pool);
    let mut fixture = Fixture::new(&app, SmtpBehavior::StallAfterBody).await;
    tokio::select! {
        _ = fixture.submit_invoice() => panic!("the request ended before the relay stalled"),
        () = fixture.smtp.wait_until_stalled() => {}
    }

    fixture.process.send_sigterm().await;
    fixture.process.wait_for_log_entry("shutting down").await;
    fixture.smtp.resume_session();

    assert!(fixture.process.child.wait().await.unwrap().success());
    assert_eq!(fixture.patient.get_invoice(&fixture.invoice).await["status"], "submitted");
}
