use salbei_extractor::{MAX_IMAGE_BYTES, MAX_PDF_BYTES};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{
    INVOICE_PDF, INVOICE_PHOTO, ProblemAssertions, TestApp, build_upload_query, get_id,
};

/// Uploads `body` with the size and the hash of `declared_file`.
async fn assert_body_refused(
    pool: PgPool,
    declared_file: &[u8],
    body: &[u8],
    status: u16,
    code: &str,
) {
    let app = TestApp::new(pool);
    let patient = app.create_patient().await;
    let id = patient.create_draft(1).await;

    let response = patient.build_upload(id, 1, &build_upload_query(declared_file), body).await;

    response.assert_problem(status, code);
    assert!(app.read_stored_files().await.is_empty());
}

async fn assert_file_refused(pool: PgPool, file: &[u8], status: u16, code: &str) {
    assert_body_refused(pool, file, file, status, code).await;
}

fn pad_file(file: &[u8], size_bytes: usize) -> Vec<u8> {
    let mut padded_file = file.to_vec();
    padded_file.resize(size_bytes, 0);
    padded_file
}

/// Poppler rebuilds the cross-reference table that this PDF lacks.
fn create_pdf(page_count: usize, trailer_entries: &str) -> Vec<u8> {
    let page_ids = 3..3 + page_count;
    let kids: String = page_ids.clone().map(|id| format!("{id} 0 R ")).collect();
    let pages: String =
        page_ids.map(|id| format!("{id} 0 obj <</Type/Page/Parent 2 0 R>> endobj\n")).collect();
    format!(
        "%PDF-1.4\n1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj\n\
        2 0 obj <</Type/Pages/Kids[{kids}]/Count {page_count}>> endobj\n\
        {pages}trailer <</Root 1 0 R {trailer_entries} >>\n%%EOF"
    )
    .into_bytes()
}

#[sqlx::test]
async fn missing_body_is_refused(pool: PgPool) {
    assert_body_refused(pool, INVOICE_PHOTO, &[], 400, "upload_incomplete").await;
}

#[sqlx::test]
async fn truncated_body_is_refused(pool: PgPool) {
    assert_body_refused(pool, INVOICE_PHOTO, &INVOICE_PHOTO[..5000], 400, "upload_incomplete")
        .await;
}

#[sqlx::test]
async fn body_with_another_hash_is_refused(pool: PgPool) {
    let mut body = INVOICE_PHOTO.to_vec();
    body[5000] ^= 1;
    assert_body_refused(pool, INVOICE_PHOTO, &body, 400, "upload_incomplete").await;
}

#[sqlx::test]
async fn empty_file_is_refused(pool: PgPool) {
    assert_file_refused(pool, &[], 422, "file_empty").await;
}

#[sqlx::test]
async fn truncated_photo_is_refused(pool: PgPool) {
    assert_file_refused(pool, &INVOICE_PHOTO[..50_000], 422, "image_undecodable").await;
}

#[sqlx::test]
async fn oversized_photo_is_refused(pool: PgPool) {
    let photo = pad_file(INVOICE_PHOTO, MAX_IMAGE_BYTES + 1);
    assert_file_refused(pool, &photo, 413, "file_too_large").await;
}

#[sqlx::test]
async fn photo_of_the_maximum_size_is_accepted(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(1).await;

    let response = patient.upload_page(id, 1, &pad_file(INVOICE_PHOTO, MAX_IMAGE_BYTES)).await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn header_with_too_many_pixels_is_refused(pool: PgPool) {
    let mut photo = INVOICE_PHOTO.to_vec();
    // In a JPEG's frame header, the height and the width follow 5 bytes after the marker.
    let marker_index =
        photo.windows(2).position(|bytes| matches!(bytes, [0xFF, 0xC0 | 0xC2])).unwrap();
    photo[marker_index + 5..][..4].copy_from_slice(&[10_000_u16.to_be_bytes(); 2].concat());
    assert_file_refused(pool, &photo, 413, "image_too_many_pixels").await;
}

#[sqlx::test]
async fn heif_photo_is_refused(pool: PgPool) {
    assert_file_refused(pool, b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", 415, "heif_not_supported")
        .await;
}

#[sqlx::test]
async fn other_file_type_is_refused(pool: PgPool) {
    assert_file_refused(pool, b"<svg></svg>", 415, "unsupported_file_type").await;
}

#[sqlx::test]
async fn oversized_pdf_is_refused(pool: PgPool) {
    assert_file_refused(pool, &pad_file(INVOICE_PDF, MAX_PDF_BYTES + 1), 413, "file_too_large")
        .await;
}

#[sqlx::test]
async fn damaged_pdf_is_refused(pool: PgPool) {
    assert_file_refused(pool, &INVOICE_PDF[..200], 422, "pdf_damaged").await;
}

#[sqlx::test]
async fn locked_pdf_is_refused(pool: PgPool) {
    let hash = "00".repeat(32);
    let entries =
        format!("/ID[<01><01>]/Encrypt<</Filter/Standard/V 1/R 2/P 0/O<{hash}>/U<{hash}> >>");
    assert_file_refused(pool, &create_pdf(1, &entries), 422, "pdf_locked").await;
}

#[sqlx::test]
async fn pdf_of_six_pages_is_refused(pool: PgPool) {
    assert_file_refused(pool, &create_pdf(6, ""), 422, "pdf_too_many_pages").await;
}

#[sqlx::test]
async fn page_of_a_submitted_invoice_cannot_be_replaced(pool: PgPool) {
    let patient = TestApp::new(pool).create_insured_patient().await;
    let invoice = patient.create_submitted_invoice(json!({})).await;

    let response = patient.upload_page(get_id(&invoice), 1, INVOICE_PHOTO).await;

    response.assert_problem(409, "invoice_not_editable");
}

#[sqlx::test]
async fn pdf_for_an_invoice_of_several_pages_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(2).await;

    patient.upload_page(id, 1, INVOICE_PDF).await.assert_problem(422, "pdf_with_other_pages");
}

#[sqlx::test]
async fn photo_after_a_pdf_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.upload_invoice(&[INVOICE_PDF]).await;

    patient.upload_page(id, 2, INVOICE_PHOTO).await.assert_problem(422, "too_many_pages");
}

#[sqlx::test]
async fn sixth_page_is_refused(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(5).await;

    patient.upload_page(id, 6, INVOICE_PHOTO).await.assert_problem(422, "too_many_pages");
}

#[sqlx::test]
async fn page_zero_does_not_exist(pool: PgPool) {
    let patient = TestApp::new(pool).create_patient().await;
    let id = patient.create_draft(1).await;

    patient.upload_page(id, 0, INVOICE_PHOTO).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn another_patient_cannot_repeat_an_upload(pool: PgPool) {
    let app = TestApp::new(pool);
    let owner = app.create_patient().await;
    let id = owner.create_draft(1).await;
    let query = build_upload_query(INVOICE_PHOTO);
    owner.build_upload(id, 1, &query, INVOICE_PHOTO).await;

    let response = app.create_patient().await.build_upload(id, 1, &query, INVOICE_PHOTO).await;

    response.assert_problem(404, "not_found");
}
