//! Sends a stored submission and records how it ended.

use std::time::Duration;

use anyhow::Context;
use lettre::{
    Message,
    message::{Attachment, Body, MultiPart, SinglePart, header::ContentTransferEncoding},
};
use tokio::time::{Instant, sleep};

use super::{SubmissionKey, attachment::build_attachment, repository, start::StartedSubmission};
use crate::{
    domain::{Actor, InvoiceStatus, SubmissionOutcome},
    http::{ApiResult, ErrorCode},
    images::{self, PDF_CONTENT_TYPE},
    infrastructure::mail::DeliveryOutcome,
    invoices,
    live_updates::{self, Resource},
    push::{self, PushEvent},
    sessions::begin_account_transaction,
    state::Services,
};

const ATTACHMENT_NAME: &str = "Rechnung.pdf";
const RECORD_RETRY_DELAY: Duration = Duration::from_secs(1);

/// `response_deadline` is when the user stops waiting; a later outcome is announced by push.
pub async fn deliver_submission(
    state: &Services,
    submission: StartedSubmission,
    response_deadline: Instant,
) -> ApiResult<()> {
    let key = submission.key;
    let (outcome, result) = match send_submission(state, submission).await {
        Ok(DeliveryOutcome::Accepted) => (SubmissionOutcome::Accepted, Ok(())),
        Ok(DeliveryOutcome::Refused) => {
            (SubmissionOutcome::Refused, Err(ErrorCode::MailRefused.into()))
        }
        Ok(DeliveryOutcome::Unknown) => {
            (SubmissionOutcome::Unknown, Err(ErrorCode::SubmissionOutcomeUnknown.into()))
        }
        Err(error) => (SubmissionOutcome::Refused, Err(error)),
    };
    tracing::info!(submission_id = %key.id, ?outcome, "submission ended");

    // Only this task knows the outcome, so it waits for the end of a database outage.
    while let Err(error) =
        record_submission_outcome(state, key, outcome, Instant::now() >= response_deadline).await
    {
        if error.code() != ErrorCode::ServiceUnavailable {
            return Err(error);
        }
        sleep(RECORD_RETRY_DELAY).await;
    }
    result
}

/// Ends the submissions whose server crashed during the send. They are never resent automatically.
pub async fn expire_overdue_submissions(state: &Services) -> ApiResult<()> {
    for key in repository::list_overdue_submissions(&state.pool, state.clock.now()).await? {
        match record_submission_outcome(state, key, SubmissionOutcome::Unknown, true).await {
            // The account can be deleted between the two queries.
            Err(error) if error.code() == ErrorCode::AccountDeleted => {}
            result => result?,
        }
    }
    Ok(())
}

/// An error means that SMTP was not contacted.
async fn send_submission(
    state: &Services,
    submission: StartedSubmission,
) -> ApiResult<DeliveryOutcome> {
    let key = submission.key;
    let files = images::read_files(state, key.invoice_id).await?;
    let pdf = {
        let _permit = state.instance.decoding_limit.acquire_permit().await;
        let task = tokio::task::spawn_blocking(move || build_attachment(&files));
        task.await.context("the attachment task panicked")??
    };
    let message = build_message(state, submission, pdf)?;
    let precondition = async { repository::is_sendable(&state.pool, key).await.unwrap_or(false) };
    Ok(state.mailer.send(&message, Box::pin(precondition)).await)
}

fn build_message(
    state: &Services,
    submission: StartedSubmission,
    pdf: Vec<u8>,
) -> anyhow::Result<Message> {
    let StartedSubmission { mail, message_id, .. } = submission;
    // lettre would send a PDF that is pure ASCII as text, whose line ends a relay may change.
    let body = Body::new_with_encoding(pdf, ContentTransferEncoding::Base64)
        .ok()
        .context("cannot encode the attachment")?;
    let attachment =
        Attachment::new(ATTACHMENT_NAME.to_owned()).body(body, PDF_CONTENT_TYPE.parse()?);
    let headers = mail.build_headers(&state.settings.mail_from, message_id)?;
    let parts = MultiPart::mixed().singlepart(SinglePart::plain(mail.body)).singlepart(attachment);
    Ok(headers.multipart(parts)?)
}

async fn record_submission_outcome(
    state: &Services,
    key: SubmissionKey,
    outcome: SubmissionOutcome,
    is_late: bool,
) -> ApiResult<()> {
    let SubmissionKey { invoice_id, profile_id, .. } = key;
    let mut transaction = begin_account_transaction(state, profile_id).await?;
    if !repository::finish_submission(&mut transaction, key.id, outcome).await? {
        return Ok(());
    }
    if outcome == SubmissionOutcome::Accepted {
        let status = InvoiceStatus::Submitted;
        invoices::set_status(
            &mut transaction,
            state,
            profile_id,
            invoice_id,
            status,
            Actor::System,
        )
        .await?;
    } else {
        live_updates::publish_change(&mut transaction, profile_id, &[Resource::Invoices]).await?;
    }
    if is_late {
        push::enqueue_push(
            &mut transaction,
            state,
            profile_id,
            PushEvent::InvoiceUpdated { invoice_id },
        )
        .await?;
    }
    Ok(transaction.commit().await?)
}
