mod accounts;
mod app;
mod assertions;
mod auth;
mod contracts;
mod images;
mod invoices;
mod keys;
mod operations;
mod partners;
mod push;
mod races;
pub mod smtp;
mod submissions;
mod waiting;

pub use accounts::{IBAN, TestUser};
pub use app::TestApp;
pub use assertions::ProblemAssertions;
pub use auth::{PASSWORD, SignInMail};
pub use contracts::{CLAIMS_EMAIL, format_contract_path};
pub use images::{
    INVOICE_PDF, INVOICE_PHOTO, TWO_PAGE_PDF, build_rescan_query, build_upload_query,
    create_blank_page,
};
pub use invoices::format_invoice_path;
pub use keys::{P256_KEY, RSA_KEY, TestKey};
pub use operations::{Operation, list_operations};
pub use push::DEVICE_TOKEN;
use serde_json::Value;
pub use waiting::wait_until;

/// Returns the object `defaults` with the fields of the object `overrides`.
pub fn merge_json(mut defaults: Value, mut overrides: Value) -> Value {
    defaults.as_object_mut().unwrap().append(overrides.as_object_mut().unwrap());
    defaults
}

pub fn get_id(resource: &Value) -> &str {
    resource["id"].as_str().unwrap()
}
