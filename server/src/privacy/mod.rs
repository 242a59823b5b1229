//! Data export, account deletion and the retention of page images.

mod archive;
mod deletion;
mod export;
mod export_repository;
mod image_retention;
mod routes;

pub use deletion::erase_due_accounts;
pub use image_retention::delete_images_of_paid_invoices;
pub use routes::build_router;
