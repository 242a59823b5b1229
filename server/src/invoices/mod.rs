//! Invoices: their fields, matching contract, status and timeline.

mod detail;
mod duplicates;
mod edit;
mod matching;
mod model;
mod outcome;
mod repository;
mod routes;
mod status;
mod transitions;

pub use detail::{get_editable_invoice, get_invoice};
pub use edit::{MAX_AMOUNT, check_page_count};
pub use model::{
    Confidence, DuplicateInvoice, Invoice, InvoiceImage, InvoiceSummary, LatestSubmission,
    StoredInvoice, TimelineEvent,
};
pub use outcome::{OutcomeRequest, record_outcome};
pub use repository::list_invoices;
pub use routes::build_router;
pub use status::set_status;
