//! Mails an invoice to its insurer, at most once per request of the user.
//!
//! A submission is committed as `sending` before SMTP is contacted. From then on the invoice is
//! read-only and no other submission can start, until the outcome is recorded.

mod attachment;
mod claim;
mod delivery;
mod history;
mod repository;
mod routes;
mod start;

use chrono::{DateTime, Utc};
pub use delivery::expire_overdue_submissions;
pub use repository::list_submissions;
pub use routes::build_router;
use serde::Serialize;
use uuid::Uuid;

use crate::domain::{Money, SubmissionOutcome};

#[derive(Serialize)]
pub struct Submission {
    pub id: Uuid,
    pub outcome: SubmissionOutcome,
    pub message_id: String,
    pub recipient: String,
    pub amount_eur: Money,
    pub started_at: DateTime<Utc>,
}

#[derive(Clone, Copy)]
struct SubmissionKey {
    id: Uuid,
    invoice_id: Uuid,
    profile_id: Uuid,
}
