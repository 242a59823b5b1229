//! The files of an invoice: upload, encrypted storage, previews and deletion.

mod deletion;
mod repository;
mod routes;
mod upload;
mod validation;

use anyhow::Context;
pub use deletion::delete_due_files;
use futures_util::future::try_join_all;
use object_store::ObjectStoreExt;
pub use routes::build_router;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    http::{ApiResult, ErrorCode},
    state::Services,
};

const JPEG_CONTENT_TYPE: &str = "image/jpeg";
const PNG_CONTENT_TYPE: &str = "image/png";
pub const PDF_CONTENT_TYPE: &str = "application/pdf";

/// A decrypted page, or the invoice's one PDF.
pub struct InvoiceFile {
    pub page: i32,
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
    try_join_all(images.into_iter().map(|image| read_file(state, image))).await
}

async fn read_file(state: &Services, image: repository::ImageRow) -> ApiResult<InvoiceFile> {
    let ciphertext = state.storage.get(&image.storage_path.into()).await?.bytes().await?;
    Ok(InvoiceFile {
        page: image.page,
        content_type: image.content_type,
        bytes: state.cipher.decrypt(&ciphertext)?,
    })
}

/// Returns the content type and the bytes of preview `number`, counted from 1.
async fn read_preview(
    state: &Services,
    profile_id: Uuid,
    invoice_id: Uuid,
    number: u16,
) -> ApiResult<(String, Vec<u8>)> {
    let image = repository::find_image(&state.pool, profile_id, invoice_id, number.into())
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let file = read_file(state, image).await?;
    if file.content_type != PDF_CONTENT_TYPE {
        return Ok((file.content_type, file.bytes));
    }
    let _permit = state.instance.decoding_limit.acquire_permit().await;
    let jpeg = salbei_extractor::render_pdf_page(&file.bytes, number.into())
        .await
        .context("cannot render the PDF page")?;
    Ok((JPEG_CONTENT_TYPE.to_owned(), jpeg))
}
