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

pub use delivery::expire_overdue_submissions;
pub use routes::build_router;
use uuid::Uuid;

#[derive(Clone, Copy)]
struct SubmissionKey {
    id: Uuid,
    invoice_id: Uuid,
    profile_id: Uuid,
}
