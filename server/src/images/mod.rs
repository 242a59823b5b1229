//! The files of an invoice: upload, encrypted storage, previews and deletion.

mod deletion;
mod jpeg;
mod preview;
mod repository;
mod routes;
mod upload;
mod validation;

pub use deletion::delete_due_files;
use futures_util::future::try_join_all;
pub use jpeg::{Jpeg, convert_to_jpeg};
use object_store::ObjectStoreExt;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{http::ApiResult, state::Services};

const JPEG_CONTENT_TYPE: &str = "image/jpeg";
const PNG_CONTENT_TYPE: &str = "image/png";
pub const PDF_CONTENT_TYPE: &str = "application/pdf";

/// A decrypted page, or the invoice's one PDF.
pub struct InvoiceFile {
    pub content_type: String,
    pub bytes: Vec<u8>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct UploadParameters {
    /// Made by the client for one file. A repeated id counts as already done.
    upload_id: Uuid,
    size_bytes: i32,
    /// The SHA-256 of the body, in hexadecimal.
    sha256: String,
    /// Only for page 1. Starts a new scan of this many pages: once the file is accepted, all
    /// earlier pages are deleted, so that an invoice never mixes two scans.
    page_count: Option<i32>,
    /// The `upload_id` of this scan's page 1. If the invoice has another first page, or none, the
    /// answer is `pages_missing`.
    first_upload_id: Option<Uuid>,
}

impl UploadParameters {
    fn build_receipt(&self) -> UploadReceipt {
        UploadReceipt { size_bytes: self.size_bytes, sha256: self.sha256.to_lowercase() }
    }
}

/// Describes the stored file. A client keeps its copy until both values match it.
#[derive(Serialize, ToSchema)]
struct UploadReceipt {
    size_bytes: i32,
    sha256: String,
}

/// Returns the files in page order. The caller has checked who owns the invoice.
pub async fn read_files(state: &Services, invoice_id: Uuid) -> ApiResult<Vec<InvoiceFile>> {
    let images = repository::list_images(&state.pool, invoice_id).await?;
    try_join_all(images.into_iter().map(async |image| {
        let bytes = read_file(state, &image.storage_path).await?;
        Ok(InvoiceFile { content_type: image.content_type, bytes })
    }))
    .await
}

/// Returns the decrypted content.
pub async fn read_file(state: &Services, storage_path: &str) -> ApiResult<Vec<u8>> {
    let ciphertext = state.storage.get(&storage_path.into()).await?.bytes().await?;
    Ok(state.cipher.decrypt(&ciphertext)?)
}
