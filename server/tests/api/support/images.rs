use std::{fmt::Display, io::Cursor};

use axum::body::Bytes;
use axum_test::{TestRequest, TestResponse};
use futures_util::TryStreamExt;
use image::{ImageFormat, Luma};
use object_store::ObjectStoreExt;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{TestApp, TestUser, merge_json};

/// An osteopath's invoice for 120.00 euros.
pub const INVOICE_PHOTO: &[u8] =
    include_bytes!("../../../extractor/tests/fixtures/osteopath-120.jpg");
/// The invoice of [`INVOICE_PHOTO`] with a text layer.
pub const INVOICE_PDF: &[u8] =
    include_bytes!("../../../extractor/tests/fixtures/osteopath-120.pdf");
pub const TWO_PAGE_PDF: &[u8] =
    include_bytes!("../../../extractor/tests/fixtures/dentist-1885.pdf");

/// Returns a small PNG of one shade of gray.
pub fn create_blank_page(gray_level: u8) -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    let image = image::GrayImage::from_pixel(60, 80, Luma([gray_level]));
    image.write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}

/// Returns the query that describes `bytes`, with a new upload id.
pub fn build_upload_query(bytes: &[u8]) -> Value {
    json!({
        "upload_id": Uuid::new_v4(),
        "size_bytes": bytes.len(),
        "sha256": hex::encode(Sha256::digest(bytes)),
    })
}

/// Returns the query for page 1 of a new scan that has `page_count` pages.
pub fn build_rescan_query(bytes: &[u8], page_count: u32) -> Value {
    merge_json(build_upload_query(bytes), json!({ "page_count": page_count }))
}

impl TestUser {
    pub fn build_upload(
        &self,
        invoice_id: impl Display,
        page: u32,
        query: &Value,
        bytes: &[u8],
    ) -> TestRequest {
        self.put(&format!("/invoices/{invoice_id}/images/{page}"))
            .add_query_params(query)
            .bytes(bytes.to_vec().into())
    }

    pub async fn upload_page(
        &self,
        invoice_id: impl Display,
        page: u32,
        bytes: &[u8],
    ) -> TestResponse {
        self.build_upload(invoice_id, page, &build_upload_query(bytes), bytes).await
    }

    /// Replaces the invoice's pages by a blank page 1 of a scan that has `page_count` pages.
    pub async fn start_rescan(&self, invoice_id: impl Display, page_count: u32) {
        let page = create_blank_page(255);
        let query = build_rescan_query(&page, page_count);
        self.build_upload(invoice_id, 1, &query, &page).await.assert_status_ok();
    }

    /// Creates a draft, uploads `files` as its pages, and returns its id.
    pub async fn upload_invoice(&self, files: &[&[u8]]) -> Uuid {
        let invoice_id = self.create_draft(files.len()).await;
        for (page, file) in (1..).zip(files) {
            self.upload_page(invoice_id, page, file).await.assert_status_ok();
        }
        invoice_id
    }

    /// Creates a draft without any uploaded page, and returns its id.
    pub async fn create_draft(&self, page_count: usize) -> Uuid {
        let id = Uuid::new_v4();
        let body = json!({ "id": id, "page_count": page_count });
        self.post("/invoices").json(&body).await.assert_status_success();
        id
    }

    pub fn get_preview(&self, invoice_id: impl Display, number: u32) -> TestRequest {
        self.get(&format!("/invoices/{invoice_id}/previews/{number}"))
    }
}

impl TestApp {
    /// Returns the bytes of every file in the storage, as they are stored.
    pub async fn read_stored_files(&self) -> Vec<Bytes> {
        let storage = &self.state.storage;
        let files = storage
            .list(None)
            .and_then(async |object| storage.get(&object.location).await?.bytes().await);
        files.try_collect().await.unwrap()
    }

    /// Runs `action` while every access to the storage directory fails.
    pub async fn run_during_storage_outage<T>(&self, action: impl IntoFuture<Output = T>) -> T {
        let directory = self.storage_directory.path();
        let moved_directory = directory.with_extension("unavailable");
        std::fs::rename(directory, &moved_directory).unwrap();
        std::fs::write(directory, "").unwrap();
        let result = action.await;
        std::fs::remove_file(directory).unwrap();
        std::fs::rename(moved_directory, directory).unwrap();
        result
    }
}
