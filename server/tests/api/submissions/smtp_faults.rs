use std::{sync::Arc, time::Duration};

use axum_test::TestResponse;
use chrono::TimeDelta;
use salbei_server::infrastructure::mail::SmtpTimeouts;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{
    ProblemAssertions, TestApp, TestUser, format_invoice_path,
    smtp::{FakeSmtpServer, SmtpBehavior},
};

const SHORT_TIMEOUT: Duration = Duration::from_millis(50);

/// An invoice that is ready to be submitted through a relay with a fault.
struct Fixture {
    app: TestApp,
    smtp: Arc<FakeSmtpServer>,
    patient: TestUser,
    invoice: Value,
}

impl Fixture {
    async fn new(pool: PgPool, behavior: SmtpBehavior) -> Self {
        Self::with_timeouts(pool, behavior, SmtpTimeouts::DEFAULT, None).await
    }

    async fn with_timeouts(
        pool: PgPool,
        behavior: SmtpBehavior,
        smtp_timeouts: SmtpTimeouts,
        response_timeout: Option<Duration>,
    ) -> Self {
        let smtp = FakeSmtpServer::start(behavior).await;
        let app = TestApp::with_services(pool, |services| {
            services.mailer = smtp.create_mailer(smtp_timeouts);
            if let Some(timeout) = response_timeout {
                services.settings.timeouts.submission_response = timeout;
            }
        });
        let patient = app.create_insured_patient().await;
        let invoice = patient.create_submittable_invoice(json!({})).await;
        Self { app, smtp, patient, invoice }
    }

    /// Submits, and returns once the request has timed out and the relay stalls.
    async fn with_stalled_send(pool: PgPool, behavior: SmtpBehavior) -> Self {
        let fixture =
            Self::with_timeouts(pool, behavior, SmtpTimeouts::DEFAULT, Some(SHORT_TIMEOUT)).await;
        fixture.submit_invoice().await.assert_problem(504, "mail_timeout");
        fixture.smtp.wait_until_stalled().await;
        // Further requests go to an instance with the default response timeout.
        let mailer = fixture.app.state.mailer.clone();
        let server = fixture.app.start_instance(|services| services.mailer = mailer).server;
        Self { patient: TestUser { server, ..fixture.patient }, ..fixture }
    }

    async fn submit_invoice(&self) -> TestResponse {
        self.patient.submit_invoice(&self.invoice).await
    }

    async fn get_invoice(&self) -> Value {
        self.patient.get_invoice(&self.invoice).await
    }

    async fn finish_send(&self) {
        self.smtp.resume_session();
        let tasks = &self.app.state.instance.tasks;
        tasks.close();
        tasks.wait().await;
    }
}

#[sqlx::test]
async fn refused_recipient_keeps_the_invoice_in_review(pool: PgPool) {
    let fixture = Fixture::new(pool, SmtpBehavior::RefuseRecipient).await;
    fixture.patient.post(&format!("{}/extract", format_invoice_path(&fixture.invoice))).await;

    fixture.submit_invoice().await.assert_problem(502, "mail_refused");

    let invoice = fixture.get_invoice().await;
    assert_eq!(invoice["status"], "review");
    assert_eq!(invoice["latest_submission"]["outcome"], "refused");
}

#[sqlx::test]
async fn plain_submit_sends_after_a_refused_body(pool: PgPool) {
    let fixture = Fixture::new(pool, SmtpBehavior::RefuseBody).await;
    fixture.submit_invoice().await.assert_problem(502, "mail_refused");
    fixture.smtp.set_behavior(SmtpBehavior::Accept);

    fixture.submit_invoice().await.assert_status_ok();

    assert_eq!(fixture.smtp.get_mails().len(), 1);
}

#[sqlx::test]
async fn timeout_before_the_body_is_a_refusal(pool: PgPool) {
    let timeouts = SmtpTimeouts { envelope: SHORT_TIMEOUT, ..SmtpTimeouts::DEFAULT };
    let fixture = Fixture::with_timeouts(pool, SmtpBehavior::StallBeforeBody, timeouts, None).await;

    fixture.submit_invoice().await.assert_problem(502, "mail_refused");
}

#[sqlx::test]
async fn timeout_after_the_body_is_an_unknown_outcome(pool: PgPool) {
    let timeouts = SmtpTimeouts { body: SHORT_TIMEOUT, ..SmtpTimeouts::DEFAULT };
    let fixture = Fixture::with_timeouts(pool, SmtpBehavior::StallAfterBody, timeouts, None).await;

    fixture.submit_invoice().await.assert_problem(409, "submission_outcome_unknown");
}

#[sqlx::test]
async fn connection_lost_after_the_body_blocks_a_plain_submit(pool: PgPool) {
    let fixture = Fixture::new(pool, SmtpBehavior::CloseAfterBody).await;
    fixture.submit_invoice().await.assert_problem(409, "submission_outcome_unknown");
    fixture.smtp.set_behavior(SmtpBehavior::Accept);

    fixture.submit_invoice().await.assert_problem(409, "submission_outcome_unknown");

    assert_eq!(fixture.smtp.get_mails().len(), 1);
}

#[sqlx::test]
async fn naming_an_unknown_submission_sends_again(pool: PgPool) {
    let fixture = Fixture::new(pool, SmtpBehavior::CloseAfterBody).await;
    fixture.submit_invoice().await;
    fixture.smtp.set_behavior(SmtpBehavior::Accept);

    fixture.patient.resubmit_invoice(&fixture.get_invoice().await).await.assert_status_ok();

    assert_eq!(fixture.smtp.get_mails().len(), 2);
}

#[sqlx::test]
async fn second_submit_during_a_late_acceptance_sends_one_mail(pool: PgPool) {
    let fixture = Fixture::with_stalled_send(pool, SmtpBehavior::StallAfterBody).await;

    fixture.submit_invoice().await.assert_problem(409, "submission_in_progress");
    fixture.finish_send().await;

    assert_eq!(fixture.smtp.get_mails().len(), 1);
    assert_eq!(fixture.get_invoice().await["status"], "submitted");
}

#[sqlx::test]
async fn late_acceptance_is_announced_by_push(pool: PgPool) {
    let fixture = Fixture::with_stalled_send(pool, SmtpBehavior::StallAfterBody).await;
    fixture.patient.register_push_token("ios").await;

    fixture.finish_send().await;

    assert_eq!(fixture.app.get_pushes().await[0].message.data["invoice_id"], fixture.invoice["id"]);
}

#[sqlx::test]
async fn invoice_is_read_only_during_a_send(pool: PgPool) {
    let Fixture { patient, invoice, .. } =
        &Fixture::with_stalled_send(pool, SmtpBehavior::StallAfterBody).await;

    let edit = patient.update_invoice(invoice, json!({ "amount_eur": "1.00" })).await;
    let deletion = patient.delete(&format_invoice_path(invoice)).await;

    edit.assert_problem(409, "submission_in_progress");
    deletion.assert_problem(409, "submission_in_progress");
}

#[sqlx::test]
async fn job_ends_an_abandoned_send_as_unknown(pool: PgPool) {
    let fixture = Fixture::with_stalled_send(pool, SmtpBehavior::StallAfterBody).await;

    fixture.app.advance_time(TimeDelta::minutes(11)).await;

    assert_eq!(fixture.get_invoice().await["latest_submission"]["outcome"], "unknown");
}

#[sqlx::test]
async fn account_deletion_stops_a_send_before_its_body(pool: PgPool) {
    let fixture = Fixture::with_stalled_send(pool, SmtpBehavior::StallBeforeBody).await;

    fixture.patient.delete("/me").await.assert_status_no_content();
    fixture.finish_send().await;

    assert!(fixture.smtp.get_mails().is_empty());
}

#[sqlx::test]
async fn acceptance_after_the_deadline_replaces_the_unknown_outcome(pool: PgPool) {
    let fixture = Fixture::with_stalled_send(pool, SmtpBehavior::StallAfterBody).await;
    fixture.app.advance_time(TimeDelta::minutes(11)).await;

    fixture.finish_send().await;

    assert_eq!(fixture.get_invoice().await["status"], "submitted");
}

#[sqlx::test]
async fn ehlo_names_the_domain_of_the_sender(pool: PgPool) {
    let fixture = Fixture::new(pool, SmtpBehavior::Accept).await;

    fixture.submit_invoice().await.assert_status_ok();

    let domain = fixture.app.state.settings.mail_from.email.domain();
    assert_eq!(fixture.smtp.get_commands()[0], format!("EHLO {domain}"));
}
