//! The insurer's answer, as the patient or a staff user records or corrects it.

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    get_invoice, repository,
    status::{StatusChange, apply_status_change},
    transitions,
};
use crate::{
    domain::{
        Actor, InvoiceStatus, Money,
        input::{FieldErrorCode, FieldResult, parse_multiline_text},
    },
    http::{ApiResult, ErrorCode, FieldErrors},
    push::{self, PushEvent},
    state::Services,
};

const MAX_REJECT_REASON_LENGTH: usize = 500;

#[derive(Deserialize, ToSchema)]
pub struct OutcomeRequest {
    /// One of submitted, approved, rejected and paid.
    pub status: InvoiceStatus,
    /// Required for approved and paid, otherwise ignored. At most the invoice's amount.
    pub reimbursed_eur: Option<Money>,
    /// Required for rejected, otherwise ignored.
    pub reject_reason: Option<String>,
}

impl OutcomeRequest {
    /// Returns the request with only the fields that its status uses.
    fn validate(self, invoice_amount: Money) -> ApiResult<Self> {
        let mut errors = FieldErrors::default();
        let mut outcome = Self { status: self.status, reimbursed_eur: None, reject_reason: None };
        match self.status {
            InvoiceStatus::Draft | InvoiceStatus::Extracting | InvoiceStatus::Review => {
                return Err(ErrorCode::IllegalTransition.into());
            }
            InvoiceStatus::Submitted => {}
            InvoiceStatus::Approved | InvoiceStatus::Paid => {
                let result = check_reimbursement(self.reimbursed_eur, invoice_amount);
                outcome.reimbursed_eur = Some(errors.check("reimbursed_eur", result));
            }
            InvoiceStatus::Rejected => {
                let reason = self.reject_reason.unwrap_or_default();
                let result = parse_multiline_text(&reason, MAX_REJECT_REASON_LENGTH);
                outcome.reject_reason = Some(errors.check("reject_reason", result));
            }
        }
        errors.into_result(outcome)
    }
}

fn check_reimbursement(reimbursed: Option<Money>, invoice_amount: Money) -> FieldResult<Money> {
    match reimbursed {
        None => Err(FieldErrorCode::Required),
        Some(amount) if amount < Money::ZERO => Err(FieldErrorCode::AmountOutOfRange),
        Some(amount) if amount > invoice_amount => Err(FieldErrorCode::AmountAboveInvoice),
        Some(amount) => Ok(amount),
    }
}

/// Sends no mail. Recording the current outcome again changes nothing, so a retry is harmless.
pub async fn record_outcome(
    connection: &mut PgConnection,
    state: &Services,
    profile_id: Uuid,
    id: Uuid,
    request: OutcomeRequest,
    actor: Actor,
) -> ApiResult<()> {
    let mut invoice = repository::get_stored_invoice(connection, state, profile_id, id).await?;
    transitions::check_accepts_outcome(&invoice)?;
    let amount = invoice.fields.amount_eur.ok_or(ErrorCode::IllegalTransition)?;
    let OutcomeRequest { status, reimbursed_eur, reject_reason } = request.validate(amount)?;
    if status == invoice.status
        && reimbursed_eur == invoice.reimbursed_eur
        && reject_reason == invoice.reject_reason
    {
        return Ok(());
    }

    // An edit since the submission has moved the invoice out of the contract that it was sent to.
    if invoice.fields.contract_id.is_none() {
        let matched = get_invoice(connection, state, profile_id, id).await?;
        invoice.fields.contract_id = Some(matched.require_contract_id()?);
        repository::update_invoice(connection, state, &invoice).await?;
    }

    // Any answer from the insurer shows that the mail has arrived.
    repository::confirm_delivery(connection, id).await?;

    let sets_submitted_at = invoice.submitted_at.is_none();
    let change = StatusChange { status, actor, reimbursed_eur, reject_reason, sets_submitted_at };
    apply_status_change(connection, state, profile_id, id, change).await?;
    if actor != Actor::Patient {
        let event = PushEvent::InvoiceUpdated { invoice_id: id };
        push::enqueue_push(connection, state, profile_id, event).await?;
    }
    Ok(())
}
