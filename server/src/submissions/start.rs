//! Decides whether a request sends, and stores its submission.

use anyhow::Context;
use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Submission, SubmissionKey,
    claim::{Claim, Policyholder, Treatment},
    history::find_unacknowledged_outcome,
    repository,
};
use crate::{
    contracts,
    domain::{InvoiceStatus, SubmissionOutcome},
    http::{ApiResult, ErrorCode},
    infrastructure::mail::{Mail, format_message_id},
    insured_persons,
    invoices::{self, Invoice},
    live_updates::{self, Resource},
    profiles,
    rate_limit::RateLimit,
    sessions::begin_account_transaction,
    state::Services,
};

/// Longer than both SMTP timeouts together. Afterwards the send is presumed to have crashed.
const MAX_SEND_DURATION: TimeDelta = TimeDelta::minutes(11);

const DAILY_LIMIT: RateLimit = RateLimit {
    name: "submissions",
    max_count: 30,
    window: TimeDelta::days(1),
    error_code: ErrorCode::SubmissionLimitReached,
};

pub struct StartedSubmission {
    pub key: SubmissionKey,
    pub message_id: String,
    pub mail: Mail,
}

/// Returns `None` when the invoice has been sent already.
pub async fn start_submission(
    state: &Services,
    profile_id: Uuid,
    invoice_id: Uuid,
    previous_submission_id: Option<Uuid>,
) -> ApiResult<Option<StartedSubmission>> {
    let mut transaction = begin_account_transaction(state, profile_id).await?;
    let invoice = invoices::get_invoice(&mut transaction, state, profile_id, invoice_id).await?;
    match invoice.status {
        InvoiceStatus::Submitted | InvoiceStatus::Approved | InvoiceStatus::Paid => {
            return Ok(None);
        }
        InvoiceStatus::Extracting => return Err(ErrorCode::ExtractionInProgress.into()),
        InvoiceStatus::Draft | InvoiceStatus::Review | InvoiceStatus::Rejected => {}
    }
    let history = repository::list_submissions(&mut transaction, invoice_id).await?;
    match find_unacknowledged_outcome(&history, previous_submission_id) {
        Some(SubmissionOutcome::Sending) => return Err(ErrorCode::SubmissionInProgress.into()),
        Some(SubmissionOutcome::Unknown) => return Err(ErrorCode::SubmissionOutcomeUnknown.into()),
        Some(_) => return Ok(None),
        None => {}
    }

    profiles::require_consent(&mut transaction, profile_id).await?;
    let mail = build_claim_mail(&mut transaction, state, profile_id, &invoice, &history).await?;
    DAILY_LIMIT.consume_quota(&mut transaction, state, &profile_id.to_string()).await?;

    let key = SubmissionKey { id: Uuid::new_v4(), invoice_id, profile_id };
    let message_id = format_message_id(key.id, &state.settings.mail_from);
    let submission = StartedSubmission { key, message_id, mail };
    let now = state.clock.now();
    repository::insert_submission(&mut transaction, &submission, now, now + MAX_SEND_DURATION)
        .await?;
    repository::assign_contract(&mut transaction, &invoice).await?;
    live_updates::publish_change(&mut transaction, profile_id, &[Resource::Invoices]).await?;
    transaction.commit().await?;
    Ok(Some(submission))
}

async fn build_claim_mail(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    invoice: &Invoice,
    history: &[Submission],
) -> ApiResult<Mail> {
    let treatment = Treatment::try_from(invoice)?;
    let contract_id = invoice.require_contract_id()?;
    let contract = contracts::list_contract_terms(connection, state, profile_id)
        .await?
        .into_iter()
        .find(|contract| contract.id == contract_id)
        .context("the matching contract is missing")?;
    let insured_person = insured_persons::list_insured_persons(connection, profile_id)
        .await?
        .into_iter()
        .find(|person| Some(person.id) == invoice.insured_person_id);
    let policyholder =
        Policyholder::try_from(profiles::get_profile(connection, state, profile_id).await?)?;
    let is_resubmission = history.iter().any(|earlier| {
        earlier.outcome != SubmissionOutcome::Refused
            && earlier.recipient == contract.insurer_claims_email
    });
    let reference = invoice.reference.clone();
    let claim =
        Claim { reference, policyholder, insured_person, contract, treatment, is_resubmission };
    Ok(claim.into_mail()?)
}
