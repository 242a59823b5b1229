//! What may happen to an invoice in its current state.

use super::StoredInvoice;
use crate::{
    domain::{InvoiceStatus, SubmissionOutcome},
    http::ErrorCode,
};

fn check_not_sending(invoice: &StoredInvoice) -> Result<(), ErrorCode> {
    match invoice.latest_submission.map(|submission| submission.outcome) {
        Some(SubmissionOutcome::Sending) => Err(ErrorCode::SubmissionInProgress),
        _ => Ok(()),
    }
}

pub fn check_editable(invoice: &StoredInvoice) -> Result<(), ErrorCode> {
    use InvoiceStatus::*;
    check_not_sending(invoice)?;
    match invoice.status {
        Draft | Extracting | Review | Rejected => Ok(()),
        Submitted | Approved | Paid => Err(ErrorCode::InvoiceNotEditable),
    }
}

pub fn check_can_become_draft(invoice: &StoredInvoice) -> Result<(), ErrorCode> {
    match invoice.status {
        InvoiceStatus::Draft | InvoiceStatus::Review => Ok(()),
        InvoiceStatus::Extracting => Err(ErrorCode::ExtractionInProgress),
        _ => Err(ErrorCode::IllegalTransition),
    }
}

pub fn check_accepts_outcome(invoice: &StoredInvoice) -> Result<(), ErrorCode> {
    check_not_sending(invoice)?;
    if !invoice.was_sent {
        Err(ErrorCode::IllegalTransition)
    } else if invoice.status == InvoiceStatus::Extracting {
        Err(ErrorCode::ExtractionInProgress)
    } else {
        Ok(())
    }
}
